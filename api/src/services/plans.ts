import type { Instant, User } from "@kvarter/core";
import { Refusal, fieldRefusal } from "../errors.ts";
import type { DriverRecords } from "../repositories/driver-records.ts";
import type { UserRecords } from "../repositories/users.ts";
import { userAt } from "./accounts.ts";

export interface Purchase {
  /** The same for every receipt and renewal of one subscription. */
  id: string;
  paidUntil: Instant;
  /** The account that the app named to the store, if it did. */
  buyerId?: string;
}

/** The server's side of Billing: asks the store what a receipt is worth. */
export interface ReceiptChecker {
  /** Resolves with null if the store does not know the receipt. */
  check(receipt: string): Promise<Purchase | null>;
}

export const refuseAllReceipts: ReceiptChecker = { check: async () => null };

const anothersPurchase = () => new Refusal("conflict", "That purchase belongs to another account.");

interface Needs {
  driverRecords: DriverRecords;
  userRecords: UserRecords;
  receiptChecker: ReceiptChecker;
  now(): Instant;
}

export function plans({ driverRecords, userRecords, receiptChecker, now }: Needs) {
  return {
    async redeem(userId: string, receipt: string): Promise<User> {
      const purchase = await receiptChecker.check(receipt);
      if (!purchase) throw fieldRefusal("receipt", "The store did not confirm that purchase.");
      const { buyerId = userId } = purchase;
      // A driver who deletes their account and opens another is still paying.
      if (buyerId !== userId && (await userRecords.exists(buyerId))) throw anothersPurchase();
      return driverRecords.change(userId, async (own, account) => {
        if (!(await own.claimPurchase(purchase.id))) throw anothersPurchase();
        const paidUntil = new Date(purchase.paidUntil).toISOString();
        const isNews = !account.paidUntil || paidUntil > account.paidUntil;
        return userAt(isNews ? await own.amendAccount({ paidUntil }) : account, now());
      });
    },
  };
}
