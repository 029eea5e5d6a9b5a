import type { Billing } from "@/services/billing";
import { ownerId } from "@/state/account/owner";
import { deliverReceipt } from "@/state/account/receipt";
import { useAccount } from "@/state/account/store";
import { requestSync } from "@/state/sync/schedule";

export type PurchaseAction = "subscribe" | "restore";
export type PurchaseProblem = `${PurchaseAction}Failed` | "nothingToRestore" | "refused";
type PurchaseOutcome = "accepted" | "backedOut" | "receiptKept" | PurchaseProblem;

/** Gets a receipt from the store and takes it to the server, which alone can start the plan. */
export async function purchase(billing: Billing, action: PurchaseAction): Promise<PurchaseOutcome> {
  const buyerId = ownerId();
  let receipt: string | null;
  try {
    receipt = await billing[action](buyerId);
  } catch {
    return `${action}Failed`;
  }
  if (!receipt) return action === "restore" ? "nothingToRestore" : "backedOut";
  // The buyer left while the store worked. It gives them the receipt again when they restore.
  if (ownerId() !== buyerId) return "backedOut";

  useAccount.setState({ receipt });
  try {
    return (await deliverReceipt()) === "refused" ? "refused" : "accepted";
  } catch {
    return "receiptKept";
  } finally {
    requestSync();
  }
}
