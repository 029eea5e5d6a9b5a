import { ruleContent, rulesOwnedBy } from "../model/rules.ts";
import { bareSign, type Signpost } from "../sign/pole/signpost.ts";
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

/** The pole that a `limitSign` stands for. Null for any other sign, whose words are not known. */
export function poleOfLimit(sign: SourcedRuleSet | null): Signpost | null {
  const minutes =
    sign?.kind === "time_limited" && sign.rules.length === 1 && sign.rules[0]!.maxMinutes;
  if (!minutes) return null;
  const limit =
    minutes % 60 ? `${minutes} min.` : `${minutes / 60} ${minutes > 60 ? "timer" : "time"}`;
  return { signs: [{ ...bareSign("parking"), limit }], noPaymentSeen: false };
}
