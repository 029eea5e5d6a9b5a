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
  const payment: Fact = {
    icon: "card-outline",
    label: t("facts.payment"),
    ...(terms.priceRule ? { value: price(terms), ink: "info" } : lacking(t("facts.noCharge"))),
  };
  const unlimited = moveBy === null && discTime === null && terms.maxMinutes === null;
  if (paidFrom === null) return <FactGrid facts={[...limits, payment]} />;
  if (!terms.priceRule && !unlimited) {
    const value = t("facts.dueFrom", when(paidFrom));
    return <FactGrid facts={[...limits, { ...payment, value, ink: "info" }]} />;
  }

  const periods = lawfulPeriods(timeline, times);
  const rise = priceRiseIn(periods);
  const change = periods.find((it) => price(it.terms) !== price(terms));
  const prices = [payment];
  // A rise matters more than a lower price on the way to it.
  if (change && !(rise && terms.priceRule)) {
    const [label, value] = [moment(change.start, now), mapLabel(change.terms)];
    prices.push({ icon: "arrow-forward-outline", label, value });
  }
  if (rise) {
    const [label, value] = [
      moment(rise.start, now),
      t("facts.rises", { price: price(rise.terms) }),
    ];
    prices.push({ icon: "trending-up-outline", label, value, ink: "caution" });
  }
  const details = priceDetails(timeline.termsAt(paidFrom).priceRule!);
  return (
    <>
      <FactGrid facts={unlimited ? prices : [...prices, ...limits]} />
      {details.length > 0 && <Remarks remarks={details.map((text) => ({ kind: "price", text }))} />}
    </>
  );
}
