import {
  DAY_MINUTES,
  DAY_MS,
  calendarDate,
  clockText,
  clockTimesOf,
  dayOfText,
  inLeapYear,
  textOfMinute,
  wallClock,
  weekdayOf,
} from "@kvarter/core";
import type { CalendarDay, Dates, Instant, RuleDay, RuleWindow } from "@kvarter/core";
import type { Day, Month } from "date-fns";
import type { Vocabulary } from "./english.ts";
import { capitalised, joinWithAnd, nonEmpty } from "./sentence.ts";

type Width = "abbreviated" | "wide";

/** [1, 2, 3, 5] gives [[1, 2, 3], [5]]. */
function runsOf(days: readonly RuleDay[]): RuleDay[][] {
  const runs: RuleDay[][] = [];
  for (const day of days) {
    if (runs.at(-1)?.at(-1) === day - 1) runs.at(-1)!.push(day);
    else runs.push([day]);
  }
  return runs;
}

export function timePhrases({ locale: { localize }, time, and }: Vocabulary) {
  const weekday = (day: RuleDay, width: Width = "abbreviated") =>
    localize.day((day % 7) as Day, { width });
  const month = (number: number, width: Width) => localize.month((number - 1) as Month, { width });

  /** "12 Jan" */
  function dayAndMonth(day: CalendarDay, width: Width = "abbreviated"): string {
    const date = calendarDate(day);
    return `${time.dayOfMonth(date.dayOfMonth)} ${month(date.month, width)}`;
  }

  /** "Tue 12 Jan", or wide: "Tuesday 12 January" */
  function date(day: CalendarDay, width: Width = "abbreviated"): string {
    return `${weekday(weekdayOf(day), width)} ${dayAndMonth(day, width)}`;
  }

  /** "2027-01-12" gives "12 Jan 2027". */
  const fullDate = (text: string) => `${dayAndMonth(dayOfText(text))} ${text.slice(0, 4)}`;

  function validity({ validFrom, validUntil }: Dates): string | undefined {
    if (!validFrom) return validUntil && time.through(fullDate(validUntil));
    if (!validUntil) return time.from(fullDate(validFrom));
    return [...new Set([validFrom, validUntil])].map(fullDate).join(" – ");
  }

  /** "From 1 Jan 2028", "1 May – 30 Sep every year". Null for a rule that holds on every date. */
  function dates({ season, ...range }: Dates): string | null {
    const ends = season && [season.from, season.until].map(inLeapYear).map(dayOfText);
    const yearly = ends && time.everyYear(ends.map((day) => dayAndMonth(day)).join(" – "));
    return capitalised(nonEmpty([yearly, validity(range)]).join(", ")) || null;
  }

  /**
   * The day of `at` as seen from `from`: null on the same day, then "Wed", and from a week away
   * "19 Jan". Never "tomorrow", which misleads in a preview and in a reminder that is read later.
   */
  function dayUnlessSame(at: Instant, from: Instant): string | null {
    const { day } = wallClock(at);
    const daysAway = Math.abs(day - wallClock(from).day);
    if (daysAway === 0) return null;
    return daysAway < 7 ? weekday(weekdayOf(day)) : dayAndMonth(day);
  }

  return {
    date,
    dates,
    fullDate,
    dayAndMonth,
    dayUnlessSame,
    /** "18:00", "midnight", "Wed 08:00" or "19 Jan 08:00", as seen from `from`. */
    moment(at: Instant, from: Instant): string {
      const { day, minute } = wallClock(at);
      if (minute === 0 && day === wallClock(from).day + 1) return time.midnight;
      return nonEmpty([dayUnlessSame(at, from), clockText(at)]).join(" ");
    },
    /** "23:00–08:00" or "Wed 08:00–09:00", as seen from `from`. */
    span(start: Instant, end: Instant, from: Instant): string {
      const first = nonEmpty([dayUnlessSame(start, from), clockText(start)]);
      const last = nonEmpty([end - start >= DAY_MS && dayUnlessSame(end, from), clockText(end)]);
      return `${first.join(" ")}–${last.join(" ")}`;
    },
    /** "Tue 10:05" */
    dayAndTime: (at: Instant) => `${weekday(weekdayOf(wallClock(at).day))} ${clockText(at)}`,
    /** "Tue 12 Jan 10:05" */
    dateAndTime: (at: Instant) => `${date(wallClock(at).day)} ${clockText(at)}`,
    /** "2026-06-27" gives "27 June 2026", and "2026-06" gives "June 2026". */
    sourceDate(text: string): string {
      const [, year, monthText, day] = /^(\d{4})-(0[1-9]|1[0-2])(?:-(\d\d))?$/.exec(text) ?? [];
      if (!year) return text;
      const dayOfMonth = day && time.dayOfMonth(Number(day));
      return nonEmpty([dayOfMonth, month(Number(monthText), "wide"), year]).join(" ");
    },
    /** "Mon" or "Holidays", to stand alone. */
    dayName: (day: RuleDay, width: Width = "abbreviated") =>
      capitalised(day === 8 ? time.holidays : weekday(day, width)),
    /** "Mon–Fri", "Sat, Sun and holidays", "Every day" */
    days(days: readonly RuleDay[]): string {
      const weekdays = [...new Set(days)].filter((day) => day !== 8).sort();
      if (weekdays.length === 7) return days.includes(8) ? time.everyDay : time.exceptHolidays;
      const runs = runsOf(weekdays).flatMap((run) => {
        const names = run.map((day) => weekday(day));
        return names.length > 2 ? `${names[0]}–${names.at(-1)}` : names;
      });
      return capitalised(joinWithAnd(nonEmpty([...runs, days.includes(8) && time.holidays]), and));
    },
    /** "23:00–08:00", "All day" */
    window(window: RuleWindow): string {
      if (window.start === 0 && window.end === DAY_MINUTES) return time.allDay;
      const { start, end } = clockTimesOf(window);
      return `${start}–${end}`;
    },
    /** "08" or "08:30", under the day bar. */
    tick: (minute: number) => textOfMinute(minute).replace(":00", ""),
  };
}
