import type { ErrorBody } from "@kvarter/core";
import { toast } from "@/components/toast";
import { i18n } from "@/i18n/language";
import { openOnTop } from "@/navigation/navigator";
import type { ApiCall, ApiReply } from "@/services/api";
import { services } from "@/services/services";
import { tokenStore } from "@/services/token-store";
import { forgetAccount } from "./forget";
import { onUserChange, useToken } from "./store";

export class ServerFault extends Error {}

export class ServerBusy extends Error {
  readonly waitMs: number;

  constructor({ body }: ApiReply) {
    super("The server is busy.");
    this.waitMs = (Number(Object(body).retryAfterSeconds) || 0) * 1000;
  }
}

/**
 * Resolves with the server's last word on a call, yes or no. Rejects if the call is worth making
 * again later, or if the answer is for a driver who has since left.
 */
export async function callAsDriver({ method, path, body }: ApiCall): Promise<ApiReply> {
  const { token } = useToken.getState();
  if (!token) throw new Error("Nobody is signed in.");
  const reply = await services().api.send({ method, path, body, token });
  if (token !== useToken.getState().token) throw new Error("The driver has signed out.");
  if (reply.status === 401 && (reply.body as ErrorBody | null)?.accountDeleted) {
    await forgetAccount();
    const [title, text] = [i18n.t("account:deletion.done"), i18n.t("account:deletion.cleared")];
    const takeBack = toast({ tone: "info", title, text, lasting: true });
    onUserChange(takeBack);
    throw new Error("The account has been deleted.");
  }
  if (reply.status === 401) {
    useToken.setState({ token: null });
    openOnTop("SignIn");
    await tokenStore.erase();
    throw new Error("The driver must sign in again.");
  }
  if (reply.status >= 500) throw new ServerFault(`The server answered ${reply.status}.`);
  if (reply.status === 408 || reply.status === 429) throw new ServerBusy(reply);
  return reply;
}
