import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import type { Billing } from "@/services/billing";
import { newId } from "@/services/new-id";

const RECEIPT_KEY = "kvarter.local-billing";

/** Lets the development control show what a refused purchase looks like. */
export const useLocalBillingOptions = create(() => ({ refusesPurchases: false }));

/** A store that takes no money. Only a development server accepts its receipts. */
export const localBilling: Billing = {
  async getPlan() {
    return { priceText: "29 kr", status: (await this.restore()) ? "active" : "none" };
  },
  async subscribe(buyerId) {
    if (useLocalBillingOptions.getState().refusesPurchases)
      throw new Error("The purchase was refused.");
    const receipt = ["local-receipt", newId(), buyerId].filter(Boolean).join(":");
    await AsyncStorage.setItem(RECEIPT_KEY, receipt);
    return receipt;
  },
  restore: () => AsyncStorage.getItem(RECEIPT_KEY),
};
