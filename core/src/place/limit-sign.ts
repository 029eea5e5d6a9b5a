import { ruleContent, rulesOwnedBy } from "../model/rules.ts";
import type { SourcedRuleSet } from "../timeline/terms.ts";

/** The limits that most Danish signs have. */
export const COMMON_LIMITS_MINUTES = [30, 60, 120, 180];

/** A sign of which only the limit is known. It is taken to hold always, and says nothing of fees. */
export function limitSign(maxMinutes: number): SourcedRuleSet {
  return {
    kind: "time_limited",
    rules: rulesOwnedBy("sign", [ruleContent({ maxMinutes, discRequired: true })]),
    incomplete: true,
    gaps: [{ reason: "fee_unknown" }],
  };
}
