import type { RuleContent, ZoneKind } from "@kvarter/core";
import type { Phrases, RuleWords } from "@kvarter/phrasebook";
import { differenceWith, isEqual } from "es-toolkit";
import { BeforeAfter } from "@/components/before-after";
import { RuleHours } from "./rule-hours";
import { wordsOfRules } from "./rule-words";

interface Difference extends Pick<RuleWords, "days" | "windows"> {
  before?: string;
  after?: string;
}

/** Leaves out the details when they are the same on both sides. */
function duties(line: RuleWords, other?: RuleWords) {
  return isEqual(line.details, other?.details)
    ? line.duty
    : [line.duty, ...line.details].join(" · ");
}

/** The lines that a driver would see change, come or go. */
export function ruleDifferences(
  phrases: Phrases,
  from: RuleContent[],
  to: RuleContent[],
  kind?: ZoneKind,
): Difference[] {
  const [old, now] = [wordsOfRules(phrases, from, kind), wordsOfRules(phrases, to, kind)];
  const gone = new Set(differenceWith(old, now, isEqual));
  const come = differenceWith(now, old, isEqual).map((line) => {
    const atItsHours = ({ days, windows }: RuleWords) =>
      days === line.days && isEqual(windows, line.windows);
    const was = [...gone].find(atItsHours);
    if (was) gone.delete(was);
    // This year's price and last year's are told apart only by their details.
    const hasTwin = now.filter(atItsHours).length > 1;
    const after = duties(line, hasTwin ? undefined : was);
    return { ...line, before: was && duties(was, line), after };
  });
  return [...[...gone].map((line) => ({ ...line, before: duties(line) })), ...come];
}

export function RuleDifferences({ differences }: { differences: Difference[] }) {
  return (
    <ul className="flex flex-col gap-2">
      {differences.map(({ days, windows, before, after }, index) => (
        <li key={index} className="flex flex-wrap items-baseline gap-x-3">
          <RuleHours days={days} windows={windows} />
          <BeforeAfter before={before} after={after} />
        </li>
      ))}
    </ul>
  );
}
