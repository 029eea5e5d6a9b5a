import type { Instant } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Pill } from "@/components/choice-pills";
import { toast } from "@/components/toast";
import { usePhrases } from "@/hooks/use-phrases";
import { copyText } from "@/services/share";
import type { Place } from "@/shared/place/use-place";
import { billFor } from "@/shared/stay/bill";
import { LineCard } from "./line-card";

/** A payment app asks for a number. A code such as "Rød" only names the zone. */
const isTyped = (code: string) => /\d/.test(code);

export function WaysToPay({ place, at }: { place: Place; at: Instant }) {
  const { t } = useTranslation(["parking", "checklist"]);
  const { wayToPay } = usePhrases();
  const { code, payee } = billFor(place, place.timeline.termsAt(at).priceRule);
  const ways = payee?.paymentMethods.map(wayToPay).join(", ");

  async function copy(text: string) {
    const copied = await copyText(text);
    toast({ tone: copied ? "good" : "bad", title: t(copied ? "copied" : "notCopied"), text });
  }

  return (
    <LineCard
      icon="wallet-outline"
      text={ways ? t("checklist:notes.payWith", { ways }) : t("checklist:notes.payBySign")}
    >
      {code && isTyped(code) ? (
        <Pill
          icon="copy-outline"
          label={code}
          aria-label={t("cost.copyCode", { code })}
          onPress={() => copy(code)}
        />
      ) : null}
    </LineCard>
  );
}
