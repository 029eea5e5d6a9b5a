import { cardFactsAt, type Instant, type Timeline } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Outcome } from "@/components/states";
import { usePhrases } from "@/hooks/use-phrases";

export function BanStop({ timeline, now }: { timeline: Timeline; now: Instant }) {
  const { t } = useTranslation("parking");
  const { headline } = usePhrases().card(cardFactsAt(timeline, now));
  return (
    <Outcome
      tone="bad"
      icon="ban-outline"
      title={t("ban.title")}
      text={t("ban.text", { headline })}
    />
  );
}
