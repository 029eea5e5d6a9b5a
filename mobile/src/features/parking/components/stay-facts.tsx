import { clockText, isInDoubt } from "@kvarter/core";
import type { Instant, ParkingTimes, Terms } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { FactGrid, type Fact } from "@/components/facts";
import { usePhrases } from "@/hooks/use-phrases";

interface StayFactsProps {
  times: ParkingTimes;
  /** On arrival. */
  terms: Terms;
  now: Instant;
}

export function StayFacts({ times: { discTime, moveBy, paidFrom }, terms, now }: StayFactsProps) {
  const { t } = useTranslation("parking");
  const { duration, mapLabel, moment } = usePhrases();
  /** Where the rules are in doubt, the lack of one is no all-clear. */
  const lacking = (allClear: string) => ({
    value: isInDoubt(terms) ? t("facts.unknown") : allClear,
  });

  function payment(): Pick<Fact, "value" | "ink"> {
    if (paidFrom === null) return lacking(t("facts.noCharge"));
    const value = terms.priceRule
      ? mapLabel({ ...terms, status: "paid", maxMinutes: null })
      : t("facts.dueFrom", { time: moment(paidFrom, now) });
    return { value, ink: "info" };
  }

  return (
    <FactGrid
      facts={[
        {
          icon: "hourglass-outline",
          label: t("facts.limit"),
          ...(terms.maxMinutes === null
            ? lacking(t(moveBy === null ? "facts.none" : "facts.noneNow"))
            : { value: duration(terms.maxMinutes) }),
        },
        {
          icon: "flag-outline",
          label: t("facts.moveBy"),
          ...(moveBy === null
            ? lacking(t("facts.noDeadline"))
            : { value: moment(moveBy, now), ink: "caution" }),
        },
        {
          icon: "time-outline",
          label: t("facts.disc"),
          ...(discTime === null
            ? lacking(t("facts.noDisc"))
            : { value: t("facts.setTo", { time: clockText(discTime) }) }),
        },
        { icon: "card-outline", label: t("facts.payment"), ...payment() },
      ]}
    />
  );
}
