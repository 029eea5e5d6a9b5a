// Copenhagen's offset follows the EU rule, worked out here because Intl is slow on phones and
// date-fns-tz is an hour out near clock changes on devices in other time zones.
import { calendarDay, weekdayOf, type CalendarDay } from "./calendar.ts";
import { DAY_MINUTES, DAY_MS, HOUR_MS, MINUTE_MS, type Instant } from "./instant.ts";

export interface WallClock {
  day: CalendarDay;
  /** Minutes after midnight, as a clock on the wall shows them. */
  minute: number;
}

/** The time between two clock changes. */
interface OffsetPeriod {
  start: Instant;
  end: Instant;
  offsetHours: 1 | 2;
}

/** Clocks change at 01:00 UTC on the last Sunday of March and of October. */
function clockChange(year: number, month: 3 | 10): Instant {
  const lastDay = calendarDay(year, month, 31);
  return (lastDay - (weekdayOf(lastDay) % 7)) * DAY_MS + HOUR_MS;
}

function findOffsetPeriod(at: Instant): OffsetPeriod {
  const year = new Date(at).getUTCFullYear();
  const spring = clockChange(year, 3);
  const autumn = clockChange(year, 10);
  if (at < spring) return { start: clockChange(year - 1, 10), end: spring, offsetHours: 1 };
  if (at < autumn) return { start: spring, end: autumn, offsetHours: 2 };
  return { start: autumn, end: clockChange(year + 1, 3), offsetHours: 1 };
}

let recentOffsetPeriod: OffsetPeriod = { start: 0, end: 0, offsetHours: 1 };

function offsetPeriodAt(at: Instant): OffsetPeriod {
  if (!(at >= recentOffsetPeriod.start && at < recentOffsetPeriod.end))
    recentOffsetPeriod = findOffsetPeriod(at);
  return recentOffsetPeriod;
}

export function nextClockChange(at: Instant): Instant {
  return offsetPeriodAt(at).end;
}

export function wallClock(at: Instant): WallClock {
  const minutes = Math.floor(at / MINUTE_MS) + offsetPeriodAt(at).offsetHours * 60;
  const day = Math.floor(minutes / DAY_MINUTES);
  return { day, minute: minutes - day * DAY_MINUTES };
}

/** The first instant at which Copenhagen's clocks show this time, or have jumped past it. */
export function instantAt(day: CalendarDay, minute: number): Instant {
  const ifSummer = day * DAY_MS + minute * MINUTE_MS - 2 * HOUR_MS;
  const period = offsetPeriodAt(ifSummer);
  return period.offsetHours === 2 ? ifSummer : Math.min(ifSummer + HOUR_MS, period.end);
}

/** For example 2027-01-12T18:00:00+01:00. */
export function copenhagenIso(at: Instant): string {
  const { offsetHours } = offsetPeriodAt(at);
  return `${new Date(at + offsetHours * HOUR_MS).toISOString().slice(0, 19)}+0${offsetHours}:00`;
}
