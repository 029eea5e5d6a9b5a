import type { User } from "@kvarter/core";
import type { Services } from "../container/container.ts";
import type { Call } from "../controllers/controller.ts";
import { Refusal, deletedAccountRefusal } from "../errors.ts";
import type { Access, Endpoint } from "../routers/endpoint.ts";
import { requirePlan } from "../services/accounts.ts";
import { validate } from "../validators/validate.ts";

/** Asks the database every time, so that sign-out, deletion and removal from staff act at once. */
export async function authorize(services: Services, access: Access, token: string | undefined) {
  if (access === "public") return undefined;
  const user = token && (await services.accounts.userOfToken(token));
  if (!user && token && (await services.accounts.wasDeleted(token))) throw deletedAccountRefusal();
  if (!user) throw new Refusal("signed_out", "Sign in first.");
  if (access === "subscriber") requirePlan(user, services.now());
  if (access === "staff" && !(await services.accounts.isStaff(user))) {
    throw new Refusal("forbidden", "Only staff may do this.");
  }
  return user;
}

/** Checks the parts of an admitted request and runs its controller. */
export async function runController(
  services: Services,
  endpoint: Endpoint,
  request: Omit<Call, "user"> & { user: User | undefined },
) {
  if (endpoint.body && request.body === undefined) {
    throw new Refusal("invalid", "Send a JSON body, with Content-Type: application/json.");
  }
  const answer = await endpoint.handle(services, {
    ...request,
    user: request.user!,
    params: endpoint.params && validate(endpoint.params, request.params),
    query: endpoint.query && validate(endpoint.query, request.query),
    body: endpoint.body ? validate(endpoint.body, request.body) : request.body,
  });
  return { status: endpoint.status ?? (answer === undefined ? 204 : 200), answer };
}
