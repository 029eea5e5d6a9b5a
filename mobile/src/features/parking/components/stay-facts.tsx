import { clockText, isInDoubt, lawfulPeriods, priceRiseIn, timesOf } from "@kvarter/core";
import type { Instant, Stay, Terms, Timeline } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { FactGrid, type Fact } from "@/components/facts";
import { usePhrases } from "@/hooks/use-phrases";
import { Remarks } from "@/shared/place/verdict";

interface StayFactsProps {
  stay: Stay;
  timeline: Timeline;
  now: Instant;
}

export function StayFacts({ stay, timeline, now }: StayFactsProps) {
  const { t } = useTranslation("parking");
  const { duration, mapLabel, moment, priceDetails } = usePhrases();
  const times = timesOf(stay);
  const { arrival, discTime, moveBy, paidFrom } = times;
  const terms = timeline.termsAt(arrival);
  const when = (at: Instant) => ({ time: moment(at, now) });
  const price = (of: Terms) => mapLabel({ ...of, status: "paid", maxMinutes: null });
  /** Where the rules are in doubt, the lack of one is no all-clear. */
  const lacking = (allClear: string) => ({
    value: isInDoubt(terms) ? t("facts.unknown") : allClear,
  });

  const limits: Fact[] = [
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
        : {
            value: stay.doubt === "rules" ? t("facts.orSooner", when(moveBy)) : moment(moveBy, now),
            ink: "caution",
          }),
    },
    {
      icon: "time-outline",
      label: t("facts.disc"),
      ...(discTime === null
        ? lacking(t("facts.noDisc"))
        : { value: t("facts.setTo", { time: clockText(discTime) }) }),
    },
  ];
  const payment = { icon: "card-outline", label: t("facts.payment") } as const;

  if (!terms.priceRule) {
    const due = paidFrom !== null && {
      value: t("facts.dueFrom", when(paidFrom)),
      ink: "info" as const,
    };
    return (
      <FactGrid facts={[...limits, { ...payment, ...(due || lacking(t("facts.noCharge"))) }]} />
    );
  }

  const periods = lawfulPeriods(timeline, times);
  const rise = priceRiseIn(periods);
  const next = rise ?? periods.find((it) => it.terms.pricePerHourDkk !== terms.pricePerHourDkk);
  const prices: Fact[] = [{ ...payment, value: price(terms), ink: "info" }];
  if (next) {
    prices.push({
      icon: rise ? "trending-up-outline" : "swap-horizontal-outline",
      label: t("facts.dueFrom", when(next.start)),
      value: rise ? t("facts.rises", { price: price(rise.terms) }) : mapLabel(next.terms),
      ink: rise && "caution",
    });
  }
  const unlimited = moveBy === null && discTime === null && terms.maxMinutes === null;
  const remarks = priceDetails(terms.priceRule).map((text) => ({ kind: "price", text }) as const);
  return (
    <>
      <FactGrid facts={unlimited ? prices : [...prices, ...limits]} />
      {remarks.length > 0 && <Remarks remarks={remarks} />}
    </>
  );
}
