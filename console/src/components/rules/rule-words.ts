import {
  dearestFirst,
  ruleLines,
  rulesOwnedBy,
  rulesToChange,
  type RuleContent,
  type RuleSet,
  type ZoneKind,
} from "@kvarter/core";
import type { Phrases, RuleWords } from "@kvarter/phrasebook";
import { today } from "@/i18n/time-text";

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

/** Today's rules or, where none has begun, those to come. */
export function currentRules<Rule extends RuleContent>(rules: readonly Rule[]): readonly Rule[] {
  const current = rulesToChange(rules, today());
  return current.length > 0 ? current : rules;
}

/** Stands for all the rules in a table: their range of prices, or what the dearest asks. */
export function mainDuty(phrases: Phrases, { rules: all, kind }: RuleSet): string | undefined {
  const rules = currentRules(all);
  const prices = rules
    .flatMap((rule) => [rule, ...(rule.priceSteps ?? [])])
    .flatMap(({ pricePerHourDkk }) => pricePerHourDkk ?? []);
  if (new Set(prices).size > 1) return phrases.hourlyRange(prices);
  return wordsOfRules(phrases, rules.toSorted(dearestFirst).slice(0, 1), kind)[0]?.duty;
}
