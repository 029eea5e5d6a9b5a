import { groupsOf } from "../groups.ts";
import type { Rule } from "../model/catalogue.ts";
import { isSuperseded } from "../editing/price-schedule.ts";
import { dutyKey } from "../editing/same-rules.ts";
import type { CalendarDay } from "../time/calendar.ts";
import type { Instant } from "../time/instant.ts";
import { combineTerms } from "../timeline/terms.ts";
import type { RuleSet, SourcedRuleSet, Status } from "../timeline/terms.ts";
import type { Timeline } from "../timeline/timeline.ts";
import { allInForce, hoursLines, inForceAt } from "../when/index.ts";
import { inWeekOrder, isOver, type HoursLine } from "../when/index.ts";
import { pastYearOfPrice } from "./price-years.ts";

/** Rules that ask the same, with their hours gathered. */
export interface RuleLine extends HoursLine<Rule> {
  /** Says what is asked. Its own days and window may be only a part of the line's. */
  rule: Rule;
  /** What the line alone would make of the place. */
  status: Status;
  /** Set by `ruleLinesOn`: its last day is past, and no rule has taken its place. */
  lapsed?: boolean;
  /** Set by `ruleLinesOn`: the year of its price, if that year is past. */
  pastPriceYear?: number | null;
}

export function ruleLines({ kind, rules }: RuleSet): RuleLine[] {
  return groupsOf(rules, dutyKey)
    .flatMap(hoursLines)
    .map((hours) => {
      const rule = hours.pieces[0]!;
      const { status } = combineTerms([{ kind, rules: [rule] }], allInForce([rule]));
      return { ...hours, rule, status };
    })
    .sort(inWeekOrder);
}

/** The lines for a driver on that day: without last year's price, if this year has its own. */
export function ruleLinesOn({ kind, rules, source }: SourcedRuleSet, day: CalendarDay): RuleLine[] {
  const shown = rules.filter((rule) => !isOver(rule, day) || !isSuperseded(rule, rules, day));
  return ruleLines({ kind, rules: shown }).map((line) => ({
    ...line,
    lapsed: isOver(line.rule, day),
    pastPriceYear: pastYearOfPrice(line.rule, source, day),
  }));
}

/** Whether the line holds at that time and binds the timeline's vehicle. A ban sets the rest aside. */
export function lineInForce({ pieces }: RuleLine, timeline: Timeline, at: Instant): boolean {
  const due = pieces.filter((piece) => inForceAt(piece, at));
  return timeline.termsAt(at).rules.some((rule) => due.some(({ id }) => id === rule.id));
}
