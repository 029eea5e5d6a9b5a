import { RULE_DAYS, type RuleDay } from "../model/catalogue.ts";
import { weekdayAfter, type CalendarDay } from "../time/calendar.ts";
import { DAY_MINUTES } from "../time/instant.ts";
import { coversDates, datesMeet, hasEnded, isDated } from "./dates.ts";
import { windowOf, type RuleWindow, type When } from "./when.ts";

const isDaily = ({ days }: When) => RULE_DAYS.every((day) => days.includes(day));

export const isOvernight = (when: When) => windowOf(when).end > DAY_MINUTES;

/** Its mornings depend on which day came before, so no other rule can name just those. */
export const isOccasionalNight = (when: When) => isOvernight(when) && !isDaily(when);

/** Not even the tail of its last night reaches that day. */
export const isOver = (when: When, day: CalendarDay) =>
  hasEnded(when, isOvernight(when) ? day - 1 : day);

export function holdsAlways(when: When): boolean {
  const { start, end } = windowOf(when);
  return isDaily(when) && !isDated(when) && end - start === DAY_MINUTES;
}

export const hasSundayWithoutHolidays = ({ days }: When) => days.includes(7) && !days.includes(8);

interface DaysAndWindow extends RuleWindow {
  days: readonly RuleDay[];
}

/**
 * The hours before midnight and, for a night, those after it. Any day may come before or after a
 * holiday, so only a night that comes every day is taken to run into one or out of one.
 */
export function splitAtMidnight(when: When): DaysAndWindow[] {
  const { days } = when;
  const { start, end } = windowOf(when);
  if (end <= DAY_MINUTES) return [{ days, start, end }];
  const mornings = isDaily(when) ? days : days.flatMap((day) => weekdayAfter(day) ?? []);
  return [
    { days, start, end: DAY_MINUTES },
    { days: mornings, start: 0, end: end - DAY_MINUTES },
  ];
}

function anyParts(a: When, b: When, test: (x: DaysAndWindow, y: DaysAndWindow) => boolean) {
  const others = splitAtMidnight(b);
  return splitAtMidnight(a).some((part) => others.some((other) => test(part, other)));
}

export const windowsOverlap = (a: RuleWindow, b: RuleWindow) => a.start < b.end && b.start < a.end;

/** Whether some minute of the week, or of a holiday, is in both, on dates that meet. */
export function overlaps(a: When, b: When): boolean {
  if (!datesMeet(a, b)) return false;
  return anyParts(
    a,
    b,
    (x, y) => windowsOverlap(x, y) && x.days.some((day) => y.days.includes(day)),
  );
}

/** Whatever their days and dates, the windows overlap on the clock or meet at midnight. */
export function sameTimeOfDay(a: When, b: When): boolean {
  const runsInto = (evening: When, morning: When) =>
    windowOf(evening).end === DAY_MINUTES && windowOf(morning).start === 0;
  return anyParts(a, b, windowsOverlap) || runsInto(a, b) || runsInto(b, a);
}

/** A rule on the days on which one of `covers` takes in its window and dates, and on the others. */
export function splitByCover<Timed extends When>(rule: Timed, covers: readonly When[]) {
  const inner = windowOf(rule);
  const coveredDays = covers.flatMap((cover) => {
    const outer = windowOf(cover);
    const takesIn = outer.start <= inner.start && inner.end <= outer.end;
    return takesIn && coversDates(cover, rule) ? cover.days : [];
  });
  const part = (covered: boolean): Timed[] => {
    const days = rule.days.filter((day) => coveredDays.includes(day) === covered);
    return days.length > 0 ? [{ ...rule, days }] : [];
  };
  return { covered: part(true), uncovered: part(false) };
}
