import { useEffect, useState } from "react";
import type { Billing } from "@/services/billing";
import { services } from "@/services/services";

export type StoreOffer = Awaited<ReturnType<Billing["getPlan"]>> | "loading" | "failed";

/** What the store asks for the plan, and a way to ask it again. */
export function useStoreOffer() {
  const [offer, setOffer] = useState<StoreOffer>("loading");
  useEffect(() => {
    if (offer !== "loading") return;
    services()
      .billing?.getPlan()
      .then(setOffer, () => setOffer("failed"));
  }, [offer]);
  return { offer, askAgain: () => setOffer("loading") };
}
