import { groupsOf } from "../groups.ts";
import type { RuleContent } from "../model/catalogue.ts";
import { feeOf, type MeteredFee } from "../timeline/fee.ts";
import { overlaps, withoutValidity } from "../when/index.ts";

/** No Danish car park asks as much for an hour. */
const UNLIKELY_PRICE_DKK = 200;
const UNLIKELY_FACTOR = 2;

export interface PriceJump {
  /** Null for an amount that has none before it. */
  from: number | null;
  to: number;
}

const priceAfter = (fee: MeteredFee, minutes: number) =>
  (fee.steps.filter((step) => step.afterMinutes <= minutes).at(-1) ?? fee).pricePerHourDkk;

function jumpTo(to: number, earlier: number[], unlikely: number): PriceJump[] {
  const [from = null] = earlier.filter(Boolean);
  if (from === null) return to > unlikely ? [{ from, to }] : [];
  const isNear = (old: number) => to <= old * UNLIKELY_FACTOR && old <= to * UNLIKELY_FACTOR;
  return earlier.some(isNear) ? [] : [{ from, to }];
}

/** Amounts so far from those of the same hours before that they may be slips: 2950 for 29,50. */
export function unlikelyJumps(
  before: readonly RuleContent[],
  after: readonly RuleContent[],
): PriceJump[] {
  const jumps = after.flatMap((rule) => {
    const fee = feeOf(rule);
    const olds = before
      .filter((old) => overlaps(withoutValidity(old), withoutValidity(rule)))
      .map(feeOf)
      .filter((old) => old.kind === "metered");
    const hourly = (price: number, minutes: number) =>
      jumpTo(
        price,
        olds.map((old) => priceAfter(old, minutes)),
        UNLIKELY_PRICE_DKK,
      );
    if (fee.kind !== "metered") return fee.kind === "free" ? hourly(0, 0) : [];
    const caps = olds.flatMap((old) => old.dailyMaxDkk ?? []);
    return [
      ...hourly(fee.pricePerHourDkk, 0),
      ...fee.steps.flatMap((step) => hourly(step.pricePerHourDkk, step.afterMinutes)),
      ...(fee.dailyMaxDkk === null ? [] : jumpTo(fee.dailyMaxDkk, caps, Infinity)),
    ];
  });
  return groupsOf(jumps, (jump) => jump).map(([first]) => first);
}
