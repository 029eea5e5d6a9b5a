import type { Instant, User } from "@kvarter/core";
import { fieldRefusal } from "../errors.ts";
import type { DriverRecords } from "../repositories/driver-records.ts";
import { userAt } from "./accounts.ts";

export interface Purchase {
  /** The same for every receipt and renewal of one subscription. */
  id: string;
  paidUntil: Instant;
}

/** The server's side of Billing: asks the store what a receipt is worth. */
export interface ReceiptChecker {
  /** Resolves with null if the store does not know the receipt. */
  check(receipt: string): Promise<Purchase | null>;
}

export const refuseAllReceipts: ReceiptChecker = { check: async () => null };

interface Needs {
  driverRecords: DriverRecords;
  receiptChecker: ReceiptChecker;
  now(): Instant;
}

export function plans({ driverRecords, receiptChecker, now }: Needs) {
  return {
    async redeem(userId: string, receipt: string): Promise<User> {
      const purchase = await receiptChecker.check(receipt);
      if (!purchase) throw fieldRefusal("receipt", "The store did not confirm that purchase.");
      return driverRecords.change(userId, async (own, account) => {
        await own.claimPurchase(purchase.id);
        const paidUntil = new Date(purchase.paidUntil).toISOString();
        const isNews = !account.paidUntil || paidUntil > account.paidUntil;
        return userAt(isNews ? await own.amendAccount({ paidUntil }) : account, now());
      });
    },
  };
}
