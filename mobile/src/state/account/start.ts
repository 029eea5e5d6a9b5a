import { openOnTop } from "@/navigation/navigator";
import { tokenStore } from "@/services/token-store";
import { keepInSync } from "../sync/schedule";
import { addressAwaitingCode, stopAwaitingCode } from "./awaited-code";
import { loadOldTokens } from "./old-tokens";
import { holdsAccountData } from "./owner";
import { useToken } from "./store";

/** Waits for the keychain, never for the server. */
export async function startAccount(signal: AbortSignal) {
  if (addressAwaitingCode()) openOnTop("SignIn");
  else stopAwaitingCode();
  await loadOldTokens();
  keepInSync(signal);
  // An iPhone's keychain outlives the app, so a token with nothing else is from an earlier install.
  if (holdsAccountData()) useToken.setState({ token: await tokenStore.read() });
  else await tokenStore.erase();
}
