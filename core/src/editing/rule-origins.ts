// Saving numbers the rules anew, so an edited rule is known by what it says and not by its id.
import { isSameValue } from "./differences.ts";
import type { RuleDraft } from "./drafts.ts";
import { dutyKey } from "./same-rules.ts";

/** Prices change more often than hours do, so the hours say more about which rule it is. */
const TRAITS: [weight: number, of: (rule: RuleDraft) => unknown][] = [
  [3, (rule) => rule.days],
  [3, (rule) => rule.start],
  [3, (rule) => rule.end],
  [1, (rule) => [rule.season, rule.allowedSizes, rule.noParking, rule.reservedFor]],
  [1, (rule) => rule.validFrom],
  [0.5, (rule) => rule.validUntil],
  [0.5, (rule) => rule.pricePerHourDkk],
  [0.5, (rule) => rule.maxMinutes],
  [0.5, dutyKey],
];

/** Any further apart, and one rule was removed and another added. */
const FURTHEST = 7;

const traitsOf = (rule: RuleDraft) => ({ rule, traits: TRAITS.map(([, of]) => of(rule)) });

/**
 * For each edited rule, the one in `start` that it was made from; the likest come first. A price
 * from a date makes two rules of one, and both count as made from it.
 */
export function ruleOrigins(start: readonly RuleDraft[], edited: readonly RuleDraft[]) {
  const candidates = start.map(traitsOf);
  const pairs = edited.map(traitsOf).flatMap(({ rule, traits }) =>
    candidates.map((candidate) => ({
      rule,
      origin: candidate.rule,
      distance: TRAITS.reduce(
        (sum, [weight], at) => (isSameValue(traits[at], candidate.traits[at]) ? sum : sum + weight),
        0,
      ),
    })),
  );
  const origins = new Map<RuleDraft, RuleDraft>();
  const likest = new Map<RuleDraft, RuleDraft>();
  for (const { rule, origin, distance } of pairs.sort((a, b) => a.distance - b.distance)) {
    if (distance > FURTHEST || origins.has(rule)) continue;
    const first = likest.get(origin);
    if (!first) likest.set(origin, rule);
    const takesOver = rule.validFrom && first?.validUntil !== origin.validUntil;
    if (!first || takesOver) origins.set(rule, origin);
  }
  return { origins, likest };
}
