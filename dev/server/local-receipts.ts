import type { ReceiptChecker } from "@kvarter/api/services/plans";
import { DAY_MS } from "@kvarter/core";

const LOCAL_RECEIPT = /^local-receipt:[\da-f-]{36}$/;

/** Takes local Billing at its word, and gives a year for it. */
export const localReceipts: ReceiptChecker = {
  check: async (receipt) =>
    LOCAL_RECEIPT.test(receipt) ? { id: receipt, paidUntil: Date.now() + 365 * DAY_MS } : null,
};
