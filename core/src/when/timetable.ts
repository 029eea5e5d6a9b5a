import type { CalendarDay } from "../time/calendar.ts";
import { DAY_MINUTES } from "../time/instant.ts";
import { isValidOn } from "./dates.ts";
import { openingOn, windowOf, type Opening, type RuleWindow, type When } from "./when.ts";

/** How each rule stands at one minute. */
export interface Standing<Timed> {
  inForce: ReadonlySet<Timed>;
  /** Would be in force, had it not passed its `validUntil`. */
  ended: ReadonlySet<Timed>;
  /** The date is before its `validFrom` or after its `validUntil`, whatever the hour. */
  outOfDate: ReadonlySet<Timed>;
}

/** Part of a day between two window edges. */
interface DayPart<Timed, Outcome> extends Standing<Timed> {
  endMinute: number;
  /** What follows from that standing, for the caller to fill in once. */
  outcome: Outcome | null;
}

interface Entry<Timed> extends RuleWindow {
  rule: Timed;
}

const NONE: ReadonlySet<never> = new Set();

/** For rules that are read with no date and time in mind. */
export function allInForce<Timed>(rules: readonly Timed[]): Standing<Timed> {
  return { inForce: new Set(rules), ended: NONE, outOfDate: NONE };
}

function rulesOf<Timed>(entries: Entry<Timed>[]): ReadonlySet<Timed> {
  return entries.length > 0 ? new Set(entries.map(({ rule }) => rule)) : NONE;
}

function divideDay<Timed, Outcome>(
  open: Entry<Timed>[],
  ended: Entry<Timed>[],
  outOfDate: ReadonlySet<Timed>,
): DayPart<Timed, Outcome>[] {
  const edges = [...open, ...ended].flatMap(({ start, end }) => [start, end]);
  return [...new Set(edges.filter((edge) => edge > 0 && edge < DAY_MINUTES)), DAY_MINUTES]
    .sort((a, b) => a - b)
    .map((endMinute) => {
      const covers = ({ start, end }: RuleWindow) => start < endMinute && endMinute <= end;
      return {
        endMinute,
        inForce: rulesOf(open.filter(covers)),
        ended: rulesOf(ended.filter(covers)),
        outOfDate,
        outcome: null,
      };
    });
}

const DIGITS: Record<Opening, number> = { closed: 0, open: 1, ended: 2 };

/** Cuts each date into parts in which every rule stands the same. */
export class Timetable<Timed extends When, Outcome> {
  private readonly entries: Entry<Timed>[];
  private readonly byDate = new Map<CalendarDay, DayPart<Timed, Outcome>[]>();
  /** Dates share their parts if every rule stands the same on them, whatever the reason for that is. */
  private readonly byStanding = new Map<string, DayPart<Timed, Outcome>[]>();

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
    const openingToday = openingOn(day);
    const openingYesterday = openingOn(day - 1);
    const windows: Record<"open" | "ended", Entry<Timed>[]> = { open: [], ended: [] };
    const outOfDate: Entry<Timed>[] = [];
    let key = "";
    for (const entry of this.entries) {
      const { rule, end } = entry;
      const today = openingToday(rule);
      const lastNight = end > DAY_MINUTES ? openingYesterday(rule) : "closed";
      const valid = isValidOn(rule, day);
      if (today !== "closed") windows[today].push(entry);
      if (lastNight !== "closed")
        windows[lastNight].push({ rule, start: 0, end: end - DAY_MINUTES });
      if (!valid) outOfDate.push(entry);
      key += String.fromCharCode(DIGITS[today] + 3 * DIGITS[lastNight] + 9 * Number(valid));
    }
    let parts = this.byStanding.get(key);
    if (!parts) {
      parts = divideDay(windows.open, windows.ended, rulesOf(outOfDate));
      this.byStanding.set(key, parts);
    }
    return parts;
  }
}
