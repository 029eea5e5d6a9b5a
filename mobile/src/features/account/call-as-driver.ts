import type { ApiCall, ApiReply } from "@/services/api";
import { services } from "@/services/services";
import { tokenStore } from "@/services/token-store";
import { interruptWith } from "./interrupt";
import { useToken } from "./store";

const isPassingTrouble = (status: number) => status === 408 || status === 429 || status >= 500;

/**
 * Resolves with the server's last word on a call, yes or no. Rejects if the call is worth making
 * again later, or if the answer is for a driver who has since left.
 */
export async function callAsDriver({ method, path, body }: ApiCall): Promise<ApiReply> {
  const { token } = useToken.getState();
  if (!token) throw new Error("Nobody is signed in.");
  const reply = await services().api.send({ method, path, body, token });
  if (token !== useToken.getState().token) throw new Error("The driver has signed out.");
  if (reply.status === 401) {
    useToken.setState({ token: null });
    interruptWith("SignIn");
    await tokenStore.erase();
    throw new Error("The driver must sign in again.");
  }
  if (isPassingTrouble(reply.status)) throw new Error(`The server answered ${reply.status}.`);
  return reply;
}
