import type { User } from "@kvarter/core";
import { callAsDriver } from "./call-as-driver";
import { updateUser, useAccount } from "./store";

/** Shows the server the stored receipt, if any. Rejects, and keeps it, if there is no answer. */
export async function deliverReceipt(): Promise<"accepted" | "refused" | "none"> {
  const { receipt } = useAccount.getState();
  if (!receipt) return "none";
  const reply = await callAsDriver({ method: "POST", path: "/account/receipt", body: { receipt } });
  useAccount.setState({ receipt: null });
  if (reply.status >= 300) return "refused";
  updateUser({ planStatus: (reply.body as User).planStatus });
  return "accepted";
}
