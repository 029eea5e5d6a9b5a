import type { CalendarDay } from "../time/calendar.ts";
import { DAY_MINUTES } from "../time/instant.ts";
import { opensOn, windowOf, type RuleWindow, type When } from "./when.ts";

/** Part of a day between two window edges. */
interface DayPart<Timed, Outcome> {
  endMinute: number;
  inForce: ReadonlySet<Timed>;
  /** What follows from those rules, for the caller to fill in once. */
  outcome: Outcome | null;
}

interface Entry<Timed> extends RuleWindow {
  rule: Timed;
}

function divideDay<Timed, Outcome>(open: Entry<Timed>[]): DayPart<Timed, Outcome>[] {
  const edges = open.flatMap(({ start, end }) => [start, end]);
  return [...new Set(edges.filter((edge) => edge > 0 && edge < DAY_MINUTES)), DAY_MINUTES]
    .sort((a, b) => a - b)
    .map((endMinute) => {
      const covering = open.filter(({ start, end }) => start < endMinute && endMinute <= end);
      return { endMinute, inForce: new Set(covering.map(({ rule }) => rule)), outcome: null };
    });
}

/** Cuts each date into parts in which the same rules are in force. */
export class Timetable<Timed extends When, Outcome> {
  private readonly entries: Entry<Timed>[];
  private readonly byDate = new Map<CalendarDay, DayPart<Timed, Outcome>[]>();
  /** Dates share their parts if the same windows reach them, whatever the reason for that is. */
  private readonly byWindows = new Map<string, DayPart<Timed, Outcome>[]>();

  constructor(rules: readonly Timed[]) {
    this.entries = rules.map((rule) => {
      const { start, end } = windowOf(rule);
      return { rule, start, end };
    });
  }

  partAt(day: CalendarDay, minute: number): DayPart<Timed, Outcome> {
    let parts = this.byDate.get(day);
    if (!parts) this.byDate.set(day, (parts = this.partsOn(day)));
    return parts.find(({ endMinute }) => endMinute > minute)!;
  }

  private partsOn(day: CalendarDay): DayPart<Timed, Outcome>[] {
    const opensToday = opensOn(day);
    const openedYesterday = opensOn(day - 1);
    const open: Entry<Timed>[] = [];
    let key = "";
    for (const entry of this.entries) {
      const { rule, end } = entry;
      const today = opensToday(rule);
      const lastNight = end > DAY_MINUTES && openedYesterday(rule);
      if (today) open.push(entry);
      if (lastNight) open.push({ rule, start: 0, end: end - DAY_MINUTES });
      key += Number(today) + 2 * Number(lastNight);
    }
    let parts = this.byWindows.get(key);
    if (!parts) this.byWindows.set(key, (parts = divideDay(open)));
    return parts;
  }
}
