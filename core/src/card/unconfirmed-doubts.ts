import type { SourcedRuleSet, Terms } from "../timeline/terms.ts";
import type { Doubt } from "./caveats.ts";

/** Why to check the sign at an unconfirmed place. Its fee is spoken of only while none is due. */
export function unconfirmedDoubts(ruleSet: SourcedRuleSet, terms: Terms): Doubt[] {
  const { rules, gaps = [], incomplete } = ruleSet;
  const feeInDoubt = terms.incomplete && terms.status !== "no_parking" && !terms.priceRule;
  const stated = gaps.filter(
    ({ reason, text }) =>
      text || feeInDoubt || (reason !== "no_fee_in_osm" && reason !== "fee_unknown"),
  );
  if (stated.length > 0) return stated;
  if (incomplete && feeInDoubt) return [{ reason: rules.length > 0 ? "fee_unknown" : "no_rules" }];
  return terms.rules.some((rule) => rules.includes(rule)) ? [{ reason: "unconfirmed" }] : [];
}
