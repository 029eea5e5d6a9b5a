import {
  dearestFirst,
  ruleLines,
  rulesOwnedBy,
  type RuleContent,
  type RuleSet,
  type ZoneKind,
} from "@kvarter/core";
import type { Phrases, RuleWords } from "@kvarter/phrasebook";

/** Rules as the app lists them. */
export function wordsOfRules(
  phrases: Phrases,
  rules: readonly RuleContent[],
  kind: ZoneKind = "paid",
): RuleWords[] {
  return ruleLines({ kind, rules: rulesOwnedBy("draft", rules) }).map((line) =>
    phrases.ruleLine(line),
  );
}

/** Stands for all the rules in a table: their range of prices, or what the dearest asks. */
export function mainDuty(phrases: Phrases, { rules, kind }: RuleSet): string | undefined {
  const prices = rules
    .flatMap((rule) => [rule, ...(rule.priceSteps ?? [])])
    .flatMap(({ pricePerHourDkk }) => pricePerHourDkk ?? []);
  const [lowest, highest] = [Math.min(...prices), Math.max(...prices)];
  if (lowest < highest) return `${phrases.number(lowest)}–${phrases.hourlyPrice(highest)}`;
  return wordsOfRules(phrases, rules.toSorted(dearestFirst).slice(0, 1), kind)[0]?.duty;
}
