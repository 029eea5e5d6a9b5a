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

export function RuleWordsList({ label, lines }: { label: string; lines: RuleWords[] }) {
  return (
    <ul aria-label={label} className="divide-y rounded-row border bg-muted">
      {lines.map(({ days, windows, duty, details }, index) => (
        <li key={index} className="px-4 py-2.5">
          <p className="flex flex-wrap items-baseline gap-x-3">
            <span className="font-semibold">{days}</span>
            <span className="font-mono text-[13px] text-muted-foreground">
              {windows.join(", ")}
            </span>
            <span className="ml-auto font-semibold">{duty}</span>
          </p>
          <p className="text-[13px] text-muted-foreground">{details.join(" · ")}</p>
        </li>
      ))}
    </ul>
  );
}
