import { requestSync } from "../sync/schedule";
import { callAsDriver } from "./call-as-driver";
import { forgetAccount } from "./forget";
import { retireToken } from "./old-tokens";
import { holdsAccountData } from "./owner";
import { useToken } from "./store";

/** Works offline too. The server is told as soon as it is in reach. */
export async function signOut() {
  const { token } = useToken.getState();
  await Promise.all([token && retireToken(token), forgetAccount()]);
}

/** Returns whether the server confirmed it. If not, the phone keeps everything. */
export async function deleteAccount(): Promise<boolean> {
  try {
    const { status } = await callAsDriver({ method: "DELETE", path: "/account" });
    if (status < 300) await forgetAccount();
    return status < 300;
  } catch {
    // Perhaps only the answer was lost. The next sync that gets through finds out.
    requestSync();
    // It, or a call beside it, may have been answered that the account is deleted already.
    return !holdsAccountData();
  }
}
