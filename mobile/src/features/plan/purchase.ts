import { useAccount } from "@/features/account/store";
import { requestSync } from "@/features/account/sync-schedule";
import type { Billing } from "@/services/billing";
import { deliverReceipt } from "./receipt";

export type Errand = "subscribe" | "restore";
export type PurchaseTrouble = `${Errand}Failed` | "nothingToRestore" | "refused";
type PurchaseOutcome = "accepted" | "backedOut" | "receiptKept" | PurchaseTrouble;

/** Gets a receipt from the store and takes it to the server, which alone can start the plan. */
export async function purchase(billing: Billing, errand: Errand): Promise<PurchaseOutcome> {
  let receipt: string | null;
  try {
    receipt = await billing[errand]();
  } catch {
    return `${errand}Failed`;
  }
  if (!receipt) return errand === "restore" ? "nothingToRestore" : "backedOut";

  useAccount.setState({ receipt });
  try {
    return (await deliverReceipt()) === "refused" ? "refused" : "accepted";
  } catch {
    return "receiptKept";
  } finally {
    requestSync();
  }
}
