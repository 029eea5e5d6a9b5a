import { tokenStore } from "@/services/token-store";
import { keepInSync } from "../sync/schedule";
import { useAccount, useToken } from "./store";

/** Waits for the keychain, never for the server. */
export async function startAccount(signal: AbortSignal) {
  keepInSync(signal);
  // An iPhone's keychain outlives the app, so a token without a user is from an earlier install.
  if (useAccount.getState().user) useToken.setState({ token: await tokenStore.read() });
  else await tokenStore.erase();
}
