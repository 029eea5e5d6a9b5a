import { tokenStore } from "@/services/token-store";
import { keepInSync } from "../sync/schedule";
import { holdsAccountData } from "./owner";
import { useToken } from "./store";

/** Waits for the keychain, never for the server. */
export async function startAccount(signal: AbortSignal) {
  keepInSync(signal);
  // An iPhone's keychain outlives the app, so a token with nothing else is from an earlier install.
  if (holdsAccountData()) useToken.setState({ token: await tokenStore.read() });
  else await tokenStore.erase();
}
