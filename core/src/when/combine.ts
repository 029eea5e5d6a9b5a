import { groupsOf } from "../groups.ts";
import { RULE_DAYS, type RuleDay } from "../model/catalogue.ts";
import { weekdayAfter } from "../time/calendar.ts";
import { DAY_MINUTES } from "../time/instant.ts";
import { isOccasionalNight, isOvernight, splitAtMidnight, splitByCover } from "./compare.ts";
import { coversDates, datesOf, spansBetween, withoutValidity } from "./dates.ts";
import { clockTimesOf, whenOf, windowOf, type RuleWindow, type When } from "./when.ts";

/** Unbroken hours that begin on one day. */
interface Stretch<Timed> extends RuleWindow {
  day: RuleDay;
  pieces: Timed[];
}

const onDay = (day: RuleDay, window: RuleWindow): When => ({
  days: [day],
  ...clockTimesOf(window),
});

/** In the order of the week. Windows of one day that touch or overlap become one. */
function stretchesOf<Timed extends When>(rules: readonly Timed[]): Stretch<Timed>[] {
  const windows = rules
    .flatMap((rule) =>
      rule.days.map((day) => ({ ...windowOf(rule), day, pieces: [{ ...rule, days: [day] }] })),
    )
    .sort((a, b) => a.day - b.day || a.start - b.start);
  const stretches: Stretch<Timed>[] = [];
  for (const next of windows) {
    const last = stretches.at(-1);
    // Two clock times cannot tell of more than 24 hours.
    if (last?.day === next.day && next.start <= last.end && next.end - last.start <= DAY_MINUTES) {
      last.end = Math.max(last.end, next.end);
      last.pieces.push(...next.pieces);
    } else stretches.push(next);
  }
  return stretches;
}

/** The same hours, with those that overlap or touch joined. Nights are left as they are. */
export function joinHours(whens: readonly When[]): When[] {
  const daytime = whens.filter((when) => !isOvernight(when));
  const joined = groupsOf(daytime, datesOf).flatMap((alike) =>
    stretchesOf(alike).map((stretch) => ({ ...onDay(stretch.day, stretch), ...datesOf(alike[0]) })),
  );
  return [...joined, ...whens.filter(isOvernight)];
}

/** Rules that differ only in their days become one. */
export function joinDays<Timed extends When>(rules: readonly Timed[]): Timed[] {
  return groupsOf(rules, (rule) => ({ ...rule, days: null })).map((alike) => ({
    ...alike[0],
    days: RULE_DAYS.filter((day) => alike.some(({ days }) => days.includes(day))),
  }));
}

/** "Øvrig tid": the hours that `taken` leaves. An occasional night's mornings are among them. */
export function otherTimes(taken: readonly When[]): When[] {
  return spansBetween(taken).flatMap((span) =>
    otherHours(taken.filter((when) => coversDates(when, span))).map((it) => ({ ...it, ...span })),
  );
}

function otherHours(taken: readonly When[]): When[] {
  const certain = taken
    .flatMap((when) => splitAtMidnight(when).slice(0, isOccasionalNight(when) ? 1 : 2))
    .sort((a, b) => a.start - b.start);
  return RULE_DAYS.flatMap((day) => {
    const gaps: RuleWindow[] = [];
    let reached = 0;
    for (const { start, end } of certain.filter(({ days }) => days.includes(day))) {
      gaps.push({ start: reached, end: start });
      reached = Math.max(reached, end);
    }
    gaps.push({ start: reached, end: DAY_MINUTES });
    return gaps.filter(({ start, end }) => start < end).map((gap) => onDay(day, gap));
  });
}

/** What `covers` leave of those hours, whatever the first and last days of either. */
export function withoutHours(hours: readonly When[], covers: readonly When[]): When[] {
  const yearly = (when: When) => withoutValidity(whenOf(when));
  const taken = covers.map(yearly);
  const left = hours.flatMap((when) => splitByCover(yearly(when), taken).uncovered);
  const divisible = left.filter((when) => !isOccasionalNight(when));
  const parts = divisible.length > 0 ? otherTimes([...taken, ...otherTimes(divisible)]) : [];
  return joinDays([...parts, ...left.filter(isOccasionalNight)]);
}

/** Holidays stay split at midnight: the morning after one belongs to whatever day that is. */
function joinNights<Timed>(stretches: readonly Stretch<Timed>[]): Stretch<Timed>[] {
  const joined = new Set(stretches);
  for (const evening of stretches) {
    if (evening.end !== DAY_MINUTES) continue;
    const nextDay = weekdayAfter(evening.day);
    const morning = stretches.find(
      ({ day, start, end }) => day === nextDay && start === 0 && end < evening.start,
    );
    if (!morning) continue;
    evening.end += morning.end;
    evening.pieces.push(...morning.pieces);
    joined.delete(morning);
  }
  return [...joined];
}

/** Hours gathered as a person would say them: "Mon–Fri 23:00–08:00". */
export interface HoursLine<Timed> {
  days: RuleDay[];
  windows: RuleWindow[];
  /** The rules that the line stands for, cut into one for each day. They have the same dates. */
  pieces: Timed[];
}

export function hoursLines<Timed extends When>(rules: readonly Timed[]): HoursLine<Timed>[] {
  return groupsOf(rules, datesOf).flatMap(linesOnSameDates);
}

function linesOnSameDates<Timed extends When>(rules: readonly Timed[]): HoursLine<Timed>[] {
  const stretches = joinNights(stretchesOf(rules));
  stretches.sort((a, b) => a.start - b.start || a.day - b.day);
  const byWindow = groupsOf(stretches, ({ start, end }) => [start, end]);
  const daysOf = (group: Stretch<Timed>[]) => group.map(({ day }) => day);
  return groupsOf(byWindow, daysOf).map((groups) => ({
    days: daysOf(groups[0]),
    windows: groups.map(([{ start, end }]) => ({ start, end })),
    pieces: groups.flat().flatMap(({ pieces }) => pieces),
  }));
}

export function inWeekOrder(a: HoursLine<When>, b: HoursLine<When>): number {
  return a.days[0]! - b.days[0]! || a.windows[0]!.start - b.windows[0]!.start;
}
