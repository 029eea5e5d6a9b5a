import { groupsOf } from "../groups.ts";
import type { Rule } from "../model/catalogue.ts";
import { dutyKey } from "../editing/same-rules.ts";
import type { Instant } from "../time/instant.ts";
import { combineTerms, type RuleSet, type Status } from "../timeline/terms.ts";
import type { Timeline } from "../timeline/timeline.ts";
import { hoursLines, inForceAt, inWeekOrder, type HoursLine } from "../when/index.ts";

/** Rules that ask the same, with their hours gathered. */
export interface RuleLine extends HoursLine<Rule> {
  /** Says what is asked. Its own days and window may be only a part of the line's. */
  rule: Rule;
  /** What the line alone would make of the place. */
  status: Status;
}

export function ruleLines({ kind, rules }: RuleSet): RuleLine[] {
  return groupsOf(rules, dutyKey)
    .flatMap(hoursLines)
    .map((hours) => {
      const rule = hours.pieces[0]!;
      const { status } = combineTerms([{ kind, rules: [rule] }], () => true, null);
      return { ...hours, rule, status };
    })
    .sort(inWeekOrder);
}

/** Whether the line holds at that time and binds the timeline's vehicle. A ban sets the rest aside. */
export function lineInForce({ pieces }: RuleLine, timeline: Timeline, at: Instant): boolean {
  const due = pieces.filter((piece) => inForceAt(piece, at));
  return timeline.termsAt(at).rules.some((rule) => due.some(({ id }) => id === rule.id));
}
