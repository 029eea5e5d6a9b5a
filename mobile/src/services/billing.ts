/** The store's side of the plan. The server decides what a receipt is worth. */
export interface Billing {
  getPlan(): Promise<{ priceText: string; status: "active" | "none" }>;
  /**
   * Resolves with a receipt, or null if the driver backed out. Rejects if the purchase failed.
   * The store keeps `buyerId` with the purchase, so no other account on the phone can restore it.
   */
  subscribe(buyerId?: string): Promise<string | null>;
  /** Resolves with the receipt of an earlier purchase, or null if there is none. */
  restore(): Promise<string | null>;
}
