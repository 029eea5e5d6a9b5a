import type { CodeAttempt, CodeRequest, SignedIn } from "@kvarter/core";
import { send } from "./http";
import { queryClient } from "./query-client";
import { useSignIn } from "./sign-in-store";

export async function mailCode(body: CodeRequest) {
  await send("/auth/code", { method: "POST", body });
}

/** The token is forgotten here whether or not the server hears of it. */
function revoke(token: string) {
  send("/auth/sign-out", { method: "POST", token }).catch(() => {});
}

/** Refused with 403 if the address is not a staff member's. */
export async function signIn(body: CodeAttempt) {
  const answer = await send("/auth/verify", { method: "POST", body });
  const { token, user }: SignedIn = await answer.json();
  try {
    await send("/staff/me", { token });
  } catch (error) {
    revoke(token);
    throw error;
  }
  useSignIn.setState({ token, email: user.email });
}

export function signOut() {
  const { token } = useSignIn.getState();
  if (token) revoke(token);
  useSignIn.setState({ token: null, email: null });
  queryClient.clear();
}
