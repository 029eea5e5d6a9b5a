import type { CodeAttempt, CodeRequest, ErrorBody, SignedIn } from "@kvarter/core";
import { services } from "@/services/services";
import { tokenStore } from "@/services/token-store";
import { awaitCode, stopAwaitingCode } from "./awaited-code";
import { forgetAccount } from "./forget";
import { holdsAccountData, ownerId } from "./owner";
import { useAccount, useToken } from "./store";

async function post(path: string, body: unknown) {
  const reply = await services()
    .api.send({ method: "POST", path, body })
    .catch(() => null);
  if (!reply) return "offline";
  if (reply.status === 429) return "rateLimited";
  return reply.status >= 500 ? "serverDown" : reply;
}

/** Resolves with what went wrong, or null once the mail is on its way. */
export async function askForCode(request: CodeRequest) {
  const reply = await post("/auth/code", request);
  if (typeof reply === "string") return reply;
  if (reply.status >= 300) return "refused";
  awaitCode(request.email);
  return null;
}

/** Resolves with what went wrong, or null once the driver is signed in. */
export async function signInWithCode(attempt: CodeAttempt) {
  const reply = await post("/auth/verify", attempt);
  if (typeof reply === "string") return reply;
  if (reply.status >= 300)
    return (reply.body as ErrorBody).code === "code_spent" ? "spent" : "wrong";
  await adopt(reply.body as SignedIn);
  return null;
}

async function adopt({ token, user }: SignedIn) {
  // An account that an older backup lacks is made anew, with another id.
  const isOwner = ownerId() === user.id || useAccount.getState().user?.email === user.email;
  // A stay that began before anyone signed in belongs to whoever now does.
  if (holdsAccountData() && !isOwner) await forgetAccount();
  stopAwaitingCode();
  // A keychain that fails costs a sign-in at the next launch. It should not cost this one too.
  await tokenStore.write(token).catch(() => {});
  // A returning driver's choice of vehicle may still be in the queue.
  const { activeVehicleId } = useAccount.getState().user ?? user;
  useAccount.setState({ user: { ...user, activeVehicleId } });
  useToken.setState({ token });
}
