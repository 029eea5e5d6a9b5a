import type { User } from "@kvarter/core";
import type { Cradle } from "../container/container.ts";
import { Refusal } from "../errors.ts";
import type { Access, Call, Endpoint } from "../routers/endpoint.ts";
import { demandPlan } from "../services/accounts.ts";
import { validate } from "../validators/validate.ts";

/** Asks the database every time, so that sign-out, deletion and removal from staff act at once. */
export async function admit(cradle: Cradle, access: Access, token: string | undefined) {
  if (access === "public") return undefined;
  const user = token && (await cradle.accounts.holderOf(token));
  if (!user) throw new Refusal("signed_out", "Sign in first.");
  if (access === "subscriber") demandPlan(user, cradle.now());
  if (access === "staff" && !(await cradle.staffRoster.has(user.email))) {
    throw new Refusal("forbidden", "Only staff may do this.");
  }
  return user;
}

/** Checks the parts of an admitted request and runs its controller. */
export async function perform(
  cradle: Cradle,
  endpoint: Endpoint,
  request: Omit<Call, "user"> & { user: User | undefined },
) {
  if (endpoint.body && request.body === undefined) {
    throw new Refusal("invalid", "Send a JSON body, with Content-Type: application/json.");
  }
  const answer = await endpoint.controller(cradle, {
    ...request,
    user: request.user!,
    params: endpoint.params && validate(endpoint.params, request.params),
    query: endpoint.query && validate(endpoint.query, request.query),
    body: endpoint.body ? validate(endpoint.body, request.body) : request.body,
  });
  return { status: endpoint.status ?? (answer === undefined ? 204 : 200), answer };
}
