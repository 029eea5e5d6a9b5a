import type { PriceStep, RuleContent, Source } from "../model/catalogue.ts";

export interface MeteredFee {
  kind: "metered";
  freeMinutes: number;
  /** The price until the first step. */
  pricePerHourDkk: number;
  steps: readonly PriceStep[];
  dailyMaxDkk: number | null;
  /** Each started block of so many minutes is paid in full. */
  billingMinutes: number;
}

/** What a rule says about payment. A price of 0 is `free`, which says more than `unstated`. */
export type Fee =
  { kind: "unstated" } | { kind: "free" } | { kind: "unknown"; freeMinutes: number } | MeteredFee;

const UNSTATED: Fee = { kind: "unstated" };
const FREE: Fee = { kind: "free" };

/** The one reading of a rule's six fields about payment. */
export function feeOf(rule: RuleContent | null): Fee {
  if (!rule) return UNSTATED;
  const freeMinutes = rule.freeMinutes ?? 0;
  if (rule.priceUnknown) return { kind: "unknown", freeMinutes };
  const steps = rule.priceSteps ?? [];
  // A price that starts at 0 and rises still has to be paid for.
  if (!rule.pricePerHourDkk && !steps.some((step) => step.pricePerHourDkk > 0)) {
    return rule.pricePerHourDkk === 0 ? FREE : UNSTATED;
  }
  return {
    kind: "metered",
    freeMinutes,
    pricePerHourDkk: rule.pricePerHourDkk ?? 0,
    steps,
    dailyMaxDkk: rule.dailyMaxDkk ?? null,
    billingMinutes: rule.billingMinutes ?? 1,
  };
}

/** Null if the rule names no price, or nothing tells its year. */
export function yearOfPrice(rule: RuleContent, source: Source | undefined): number | null {
  if (feeOf(rule).kind !== "metered") return null;
  return rule.validFrom ? Number(rule.validFrom.slice(0, 4)) : (source?.priceYear ?? null);
}

export const isDue = (fee: Fee) => fee.kind === "metered" || fee.kind === "unknown";

export const freeMinutesOf = (fee: Fee) => (isDue(fee) ? fee.freeMinutes : 0);

function rank(fee: Fee): number {
  if (fee.kind === "unknown") return Number.MAX_VALUE;
  return fee.kind === "metered" ? fee.pricePerHourDkk : 0;
}

/** Negative when `a` is the dearer. */
export function compareFees(a: Fee, b: Fee): number {
  return rank(b) - rank(a) || freeMinutesOf(a) - freeMinutesOf(b);
}
