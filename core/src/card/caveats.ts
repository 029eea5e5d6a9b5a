import { isKerb } from "../map/zone-size.ts";
import type { Gap, RuledZone, Source } from "../model/catalogue.ts";
import { openingAt, type OpenState } from "../place/opening.ts";
import { isUnconfirmed } from "../place/unconfirmed.ts";
import type { Instant } from "../time/instant.ts";
import { lacksRules, type RuleSet, type SourcedRuleSet } from "../timeline/terms.ts";
import type { Timeline } from "../timeline/timeline.ts";
import { priceYearsAt, type PriceYears } from "./price-years.ts";
import { unconfirmedDoubts } from "./unconfirmed-doubts.ts";

/** A reason to check the sign. */
export interface Doubt extends Pick<Gap, "text"> {
  reason:
    | Gap["reason"]
    | "unspecified"
    | "no_rules"
    | "size_not_covered"
    | "needs_update"
    | "lapsed"
    | "unconfirmed";
}

export interface Caveats extends PriceYears {
  doubts: Doubt[];
  approximateOutline: boolean;
  privateLand: boolean;
  /** Whom to credit, where part of the answer is not confirmed. */
  unconfirmedSource: Source | null;
  /** For a lot that has opening hours. */
  opening: OpenState | null;
  /** Set where the spot's own limit is not known, so that the one shown is a larger zone's. */
  borrowedLimit: { from: string; atKerb: boolean } | null;
}

function doubtsAbout({ kind, rules, incomplete, gaps, needsUpdate }: SourcedRuleSet): Doubt[] {
  const stated = (incomplete && gaps) || [];
  if (needsUpdate) return [{ reason: "needs_update" }, ...stated];
  if (stated.length > 0) return stated;
  if (lacksRules({ kind, rules })) return [{ reason: "no_rules" }];
  return incomplete ? [{ reason: "unspecified" }] : [];
}

const isZone = (ruleSet: RuleSet): ruleSet is RuledZone => "polygon" in ruleSet;

function borrowedLimit(ruleSets: readonly SourcedRuleSet[]): Caveats["borrowedLimit"] {
  const limited = ruleSets.findIndex(({ rules }) => rules.some((rule) => rule.maxMinutes !== null));
  const lender = ruleSets[limited];
  if (!lender || !isZone(lender)) return null;
  const own = ruleSets
    .slice(0, limited)
    .filter(isZone)
    .find((zone) => doubtsAbout(zone).some(({ reason }) => reason === "limit_unknown"));
  return own ? { from: lender.name, atKerb: isKerb(own) } : null;
}

export function caveatsAt(timeline: Timeline, at: Instant): Caveats {
  const ruleSets: readonly SourcedRuleSet[] = timeline.ruleSets;
  const terms = timeline.termsAt(at);
  const doubts: Doubt[] = ruleSets.flatMap((it) =>
    isUnconfirmed(it) && !it.needsUpdate ? unconfirmedDoubts(it, terms) : doubtsAbout(it),
  );
  const { lapsed, incomplete, status } = terms;
  if (lapsed) doubts.push({ reason: "lapsed" });
  // A car park outside the hours that its rules put a price on.
  if (doubts.length === 0 && incomplete) doubts.push({ reason: "fee_unknown" });
  // Where the data is whole, only the size of the vehicle can leave the terms unknown.
  if (doubts.length === 0 && status === "unknown") doubts.push({ reason: "size_not_covered" });
  return {
    doubts,
    ...priceYearsAt(timeline, at),
    borrowedLimit: borrowedLimit(ruleSets),
    privateLand: ruleSets.some(({ kind }) => kind === "private"),
    unconfirmedSource: ruleSets.find(isUnconfirmed)?.source ?? null,
    opening: openingAt(ruleSets.find(({ openHours }) => openHours)?.openHours, at),
    approximateOutline: ruleSets.some(({ accuracyMeters }) => accuracyMeters),
  };
}
