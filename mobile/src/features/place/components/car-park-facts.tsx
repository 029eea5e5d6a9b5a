import { isSaidToHaveNoFee, priceYearsAt } from "@kvarter/core";
import type { Instant, Operator, PrivateCarPark, Timeline } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { FactGrid } from "@/components/facts";
import { RemarkLine } from "@/components/remark-line";
import { usePhrases } from "@/hooks/use-phrases";
import { OpeningHours } from "./opening-hours";

const ICONS = {
  price: "cash-outline",
  limit: "hourglass-outline",
  access: "bag-handle-outline",
  entry: "enter-outline",
  capacity: "car-outline",
} as const;

interface CarParkFactsProps {
  carPark: PrivateCarPark;
  operator: Operator | null;
  timeline: Timeline;
  at: Instant;
}

/** What is known about a car park and then, in one line, what is not. */
export function CarParkFacts({ carPark, operator, timeline, at }: CarParkFactsProps) {
  const { t } = useTranslation("place");
  const { names, number, charge, duration, list, priceYears } = usePhrases();
  const { entryMethod, openHours, capacity, access } = carPark;
  const terms = timeline.termsAt(at);
  const known = {
    price: charge(terms),
    limit: terms.maxMinutes !== null && duration(terms.maxMinutes),
    access: access === "customers" && names.access.customers,
    entry: entryMethod && names.entryMethod[entryMethod],
    capacity: capacity !== null && number(capacity),
    hours: openHours,
    operator,
  };
  const facts = (["price", "limit", "access", "entry", "capacity"] as const).flatMap((name) => {
    const value = known[name];
    return value ? { icon: ICONS[name], label: t(`carPark.${name}`), value } : [];
  });
  // The notice beneath says that there is no fee, and on whose word.
  const noFee = isSaidToHaveNoFee(carPark, terms);
  const missing = (["price", "hours", "entry", "operator"] as const)
    .filter((name) => !known[name] && !(name === "price" && noFee))
    .map((name) => t(`carPark.missing.${name}`));
  const oldPrices = priceYears(priceYearsAt(timeline, at));
  return (
    <>
      {facts.length > 0 && <FactGrid facts={facts} />}
      {oldPrices && <RemarkLine tone="neutral" icon="calendar-outline" text={oldPrices} />}
      {openHours && <OpeningHours hours={openHours} />}
      {missing.length > 0 && (
        <RemarkLine
          tone={known.price || noFee ? "neutral" : "caution"}
          icon="alert-circle-outline"
          text={t("carPark.notKnown", { facts: list(missing) })}
        />
      )}
    </>
  );
}
