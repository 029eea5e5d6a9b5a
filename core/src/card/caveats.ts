import type { Gap } from "../model/catalogue.ts";
import type { Instant } from "../time/instant.ts";
import type { SourcedRuleSet } from "../timeline/terms.ts";
import type { Timeline } from "../timeline/timeline.ts";
import { priceYearsAt, type PriceYears } from "./price-years.ts";

/** A reason to check the sign. */
export interface Doubt extends Pick<Gap, "text"> {
  reason:
    Gap["reason"] | "unspecified" | "no_rules" | "size_not_covered" | "needs_update" | "lapsed";
}

export interface Caveats extends PriceYears {
  doubts: Doubt[];
  approximateOutline: boolean;
  privateLand: boolean;
}

function doubtsAbout({ kind, rules, incomplete, gaps, needsUpdate }: SourcedRuleSet): Doubt[] {
  const stated = (incomplete && gaps) || [];
  if (needsUpdate) return [{ reason: "needs_update" }, ...stated];
  if (stated.length > 0) return stated;
  if (rules.length === 0 && kind !== "free" && kind !== "no_parking") {
    return [{ reason: "no_rules" }];
  }
  return incomplete ? [{ reason: "unspecified" }] : [];
}

export function caveatsAt(timeline: Timeline, at: Instant): Caveats {
  const ruleSets: readonly SourcedRuleSet[] = timeline.ruleSets;
  const doubts = ruleSets.flatMap(doubtsAbout);
  if (timeline.termsAt(at).lapsed) doubts.push({ reason: "lapsed" });
  // Where the data is whole, only the size of the vehicle can leave the terms unknown.
  if (doubts.length === 0 && timeline.termsAt(at).status === "unknown") {
    doubts.push({ reason: "size_not_covered" });
  }
  return {
    doubts,
    ...priceYearsAt(timeline, at),
    privateLand: ruleSets.some(({ kind }) => kind === "private"),
    approximateOutline: ruleSets.some(({ accuracyMeters }) => accuracyMeters),
  };
}
