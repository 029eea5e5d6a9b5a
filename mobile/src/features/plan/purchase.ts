import type { Billing } from "@/services/billing";
import { deliverReceipt } from "@/state/account/receipt";
import { useAccount } from "@/state/account/store";
import { requestSync } from "@/state/sync/schedule";

export type PurchaseAction = "subscribe" | "restore";
export type PurchaseProblem = `${PurchaseAction}Failed` | "nothingToRestore" | "refused";
type PurchaseOutcome = "accepted" | "backedOut" | "receiptKept" | PurchaseProblem;

/** Gets a receipt from the store and takes it to the server, which alone can start the plan. */
export async function purchase(billing: Billing, action: PurchaseAction): Promise<PurchaseOutcome> {
  let receipt: string | null;
  try {
    receipt = await billing[action]();
  } catch {
    return `${action}Failed`;
  }
  if (!receipt) return action === "restore" ? "nothingToRestore" : "backedOut";

  useAccount.setState({ receipt });
  try {
    return (await deliverReceipt()) === "refused" ? "refused" : "accepted";
  } catch {
    return "receiptKept";
  } finally {
    requestSync();
  }
}
