import type { ReceiptChecker } from "@kvarter/api/services/plans";
import { DAY_MS } from "@kvarter/core";

const LOCAL_RECEIPT = /^local-receipt:[\da-f-]{36}(?::([\da-f-]{36}))?$/;

/** Takes local Billing at its word, and gives a year for it. */
export const localReceipts: ReceiptChecker = {
  async check(receipt) {
    const [id, buyerId] = LOCAL_RECEIPT.exec(receipt) ?? [];
    return id ? { id, buyerId, paidUntil: Date.now() + 365 * DAY_MS } : null;
  },
};
