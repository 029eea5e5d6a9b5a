import { ruleContent } from "@kvarter/core";
import type { Operator, RuleContent, RuleDay } from "@kvarter/core";

/** No publisher's file holds a price, so importers join outlines to these terms by zone code. */
export interface Town {
  municipality: string;
  operator: Operator;
  /** The rules of each zone code. */
  tariffs: Record<string, RuleContent[]>;
  /** The year of the prices that have no `validFrom`. */
  priceYear?: number;
}

export function rule(days: RuleDay[], start: string, end: string, terms: Partial<RuleContent>) {
  return ruleContent({ days, start, end, ...terms });
}
