import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Notice, NoticeLine } from "@/components/notice";
import { Column } from "@/components/stack";
import type { Billing } from "@/services/billing";
import { useAccount } from "@/state/account/store";
import { retrySync } from "@/state/sync/schedule";
import { space } from "@/theme/tokens";
import type { StoreOffer } from "../hooks/use-store-offer";
import { purchase, type PurchaseAction, type PurchaseProblem } from "../purchase";

interface CheckoutProps {
  billing: Billing;
  offer: StoreOffer;
  onSubscribed(): void;
}

/** Docked, with its notices, so that what went wrong is seen however far the page is scrolled. */
export function Checkout({ billing, offer, onSubscribed }: CheckoutProps) {
  const { t } = useTranslation(["plan", "common"]);
  const paid = useAccount(({ receipt }) => receipt !== null);
  const [running, setRunning] = useState<PurchaseAction | null>(null);
  const [trouble, setTrouble] = useState<PurchaseProblem | null>(null);
  const priced = typeof offer === "object";

  async function run(action: PurchaseAction) {
    if (running) return;
    setTrouble(null);
    setRunning(action);
    const outcome = await purchase(billing, action);
    setRunning(null);
    if (outcome === "accepted") onSubscribed();
    else if (outcome !== "backedOut" && outcome !== "receiptKept") setTrouble(outcome);
  }

  // Subscribe is withheld here, so that nobody pays twice.
  if (paid && !running) {
    return (
      <Column fill>
        <Notice tone="info" icon="receipt-outline" title={t("paid")} note={t("paidNote")} />
        <Button look="soft" icon="refresh-outline" label={t("common:retry")} onPress={retrySync} />
      </Column>
    );
  }
  return (
    <Column fill>
      {trouble ? (
        <Notice
          tone={trouble === "nothingToRestore" ? "caution" : "bad"}
          title={t(`trouble.${trouble}.title`)}
          note={t(`trouble.${trouble}.text`)}
        />
      ) : (
        priced &&
        offer.status === "active" && (
          <NoticeLine tone="info" icon="receipt-outline" text={t("alreadyBought")} />
        )
      )}
      <Column gap="xs">
        <Button
          look="emphatic"
          icon="sparkles-outline"
          label={t("subscribe")}
          disabled={!priced}
          busy={running === "subscribe"}
          onPress={() => run("subscribe")}
        />
        <Button
          look="plain"
          label={t("restore")}
          busy={running === "restore"}
          onPress={() => run("restore")}
          style={{ marginBottom: -space.sm }}
        />
      </Column>
    </Column>
  );
}
