import { groupsOf, hasBegun } from "@kvarter/core";
import type { CalendarDay, RuleLine, Timeline } from "@kvarter/core";
import type { Vocabulary } from "./english.ts";
import { rulePhrases, type RuleWords } from "./rules.ts";

interface RuleGroup {
  /** What holds for each of the rows, and is left out of their own details. */
  shared: string[];
  rows: (RuleWords & { line: RuleLine; priceYear: string | null })[];
}

export function ruleGroupPhrases(words: Vocabulary) {
  const { ruleLine } = rulePhrases(words);
  return {
    /** A rule list that says nothing twice. What has yet to begin comes last. */
    ruleGroups(
      lines: readonly RuleLine[],
      day: CalendarDay,
      { vehicle, holderOf }: Pick<Timeline, "vehicle" | "holderOf">,
    ): RuleGroup[] {
      const rows = lines.map((line) => {
        const begun = hasBegun(line.rule, day);
        const rule = begun ? { ...line.rule, validFrom: undefined } : line.rule;
        const said = ruleLine({ ...line, rule, pastPriceYear: null }, vehicle, holderOf);
        const priceYear = line.pastPriceYear ? words.rules.priceYear(line.pastPriceYear) : null;
        return { ...said, line, priceYear, begun };
      });
      return [true, false].flatMap((begun) => {
        const some = rows.filter((row) => row.begun === begun);
        const alike = groupsOf(some, ({ details }) => details).filter(
          (group) => group.length > 1 && group[0].details.length > 0,
        );
        const alone = some.filter((row) => !alike.some((group) => group.includes(row)));
        return [
          ...(alone.length > 0 ? [{ shared: [], rows: alone }] : []),
          ...alike.map((group) => ({
            shared: group[0].details,
            rows: group.map((row) => ({ ...row, details: [] })),
          })),
        ];
      });
    },
  };
}
