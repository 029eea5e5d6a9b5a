import { tokenStore } from "@/services/token-store";
import { useWriteQueue } from "@/services/write-queue";
import { syncedStores } from "../sync/synced-stores";
import { callAsDriver } from "./call-as-driver";
import { useAccount, useToken } from "./store";

/** Leaves nothing on the phone about the driver. One part failing does not spare the others. */
export async function forgetAccount() {
  useToken.setState({ token: null });
  useAccount.setState(useAccount.getInitialState());
  useWriteQueue.setState(useWriteQueue.getInitialState());
  await Promise.allSettled([
    tokenStore.erase(),
    ...[...syncedStores].map(async (store) => store.forget()),
  ]);
}

/** Works offline too. The server is told if it is in reach; the token is gone either way. */
export function signOut() {
  callAsDriver({ method: "POST", path: "/auth/sign-out" }).catch(() => {});
  return forgetAccount();
}

/** Returns whether the server confirmed it. If not, the phone keeps everything. */
export async function deleteAccount(): Promise<boolean> {
  const reply = await callAsDriver({ method: "DELETE", path: "/account" }).catch(() => null);
  const confirmed = reply !== null && reply.status < 300;
  if (confirmed) await forgetAccount();
  return confirmed;
}
