import { calendarDate, feeOf, sameTimeOfDay, yearOfPrice } from "@kvarter/core";
import type { CalendarDay, RuleContent, Source } from "@kvarter/core";
import { groupBy, partition } from "es-toolkit";

/** One amount on the price list, however many rules repeat it. */
export interface PriceSlot {
  kind: "hourly" | "step" | "cap";
  amount: number;
  afterMinutes?: number;
  /** Each rule that has it, and where it stands in the form. */
  uses: { rule: RuleContent; field: string }[];
}

function amountsIn(rule: RuleContent, index: number) {
  const at = (field: string) => ({ rule, field: `rules.${index}.${field}` });
  return [
    { kind: "hourly" as const, amount: rule.pricePerHourDkk, use: at("pricePerHourDkk") },
    ...(rule.priceSteps ?? []).map(({ afterMinutes, pricePerHourDkk }, step) => ({
      kind: "step" as const,
      amount: pricePerHourDkk,
      afterMinutes,
      use: at(`priceSteps.${step}.pricePerHourDkk`),
    })),
    { kind: "cap" as const, amount: rule.dailyMaxDkk, use: at("dailyMaxDkk") },
  ].flatMap(({ amount, use, ...rest }): PriceSlot[] =>
    amount == null ? [] : [{ ...rest, amount, uses: [use] }],
  );
}

/** A day price and an evening price that happen to be equal stay apart, so each can change alone. */
function joinByTimeOfDay(equal: PriceSlot[]): PriceSlot[] {
  return equal.reduce<PriceSlot[]>((slots, slot) => {
    const belongs = ({ uses }: PriceSlot) =>
      slot.kind === "cap" || uses.some(({ rule }) => sameTimeOfDay(rule, slot.uses[0]!.rule));
    const [joined, apart] = partition(slots, belongs);
    return [...apart, { ...slot, uses: [...joined, slot].flatMap(({ uses }) => uses) }];
  }, []);
}

/** In the order in which the rules first name them. */
export function priceSlots(rules: readonly RuleContent[]): PriceSlot[] {
  const amounts = rules.flatMap(amountsIn);
  const place = (slot: PriceSlot) => amounts.findIndex(({ uses }) => uses[0] === slot.uses[0]);
  const equal = groupBy(amounts, ({ kind, amount, afterMinutes, uses }) =>
    JSON.stringify([kind, amount, afterMinutes, uses[0]!.rule.season]),
  );
  return Object.values(equal)
    .flatMap(joinByTimeOfDay)
    .sort((a, b) => place(a) - place(b));
}

/** Whether the rule has a price from before that day's year, or from no known year. */
export function isOfEarlierYear(rule: RuleContent, source: Source | undefined, day: CalendarDay) {
  return (
    feeOf(rule).kind === "metered" && (yearOfPrice(rule, source) ?? 0) < calendarDate(day).year
  );
}
