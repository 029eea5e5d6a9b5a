import { calendarDate, calendarDay, weekdayOf, type CalendarDay } from "../time/calendar.ts";
import { clockText } from "../time/clock-text.ts";
import { instantAt, wallClock } from "../time/copenhagen.ts";
import { HOUR_MS, type Instant } from "../time/instant.ts";
import { HORIZON_MS } from "../timeline/timeline.ts";
import type { StaySpan } from "./outcome.ts";

export const QUICK_STAYS = ["three_hours", "overnight", "weekend"] as const;
export type QuickStay = (typeof QUICK_STAYS)[number];

/** Minutes after midnight. A car that arrives before dawn leaves that same morning. */
const [DAWN, MORNING, EVENING] = [5 * 60, 8 * 60, 17 * 60];
const FRIDAY = 5;

/** Each keeps its start, except that a weekend begins no earlier than on Friday. */
export function quickStay(kind: QuickStay, from: Instant): StaySpan {
  const { day, minute } = wallClock(from);
  if (kind === "three_hours") return { from, until: from + 3 * HOUR_MS };
  if (kind === "overnight")
    return { from, until: instantAt(day + Number(minute >= DAWN), MORNING) };
  const friday = day - weekdayOf(day) + FRIDAY;
  return {
    from: day < friday ? instantAt(friday, EVENING) : from,
    until: instantAt(friday + 3, MORNING),
  };
}

export type StayProblem = "unreadable" | "no_such_time" | "past" | "before_start" | "too_far";

/** "15/1 18:00", as `readStayChoice` reads it. */
export function dayAndTimeText(at: Instant): string {
  const { dayOfMonth, month } = calendarDate(wallClock(at).day);
  return `${dayOfMonth}/${month} ${clockText(at)}`;
}

const DATE = String.raw`(\d\d?)[./-](\d\d?)(?:[./-](\d{4}|\d\d))?\.?`;
const DAY_AND_TIME = new RegExp(String.raw`^(?:${DATE},? +)?(?:kl\.? *)?(\d\d?)(?:[:.]?(\d\d))?$`);
const ISO_DATE = /^(\d{4})-(\d\d)-(\d\d)[t ]/;

function dayOf([dayText, monthText, yearText]: string[], near: CalendarDay): CalendarDay | null {
  const [dayOfMonth, month] = [Number(dayText), Number(monthText)];
  const base = calendarDate(near);
  // With no year it is the nearest such date: "2/1" is next year's at Christmas.
  const year = yearText
    ? Number(yearText.padStart(4, "20"))
    : base.year + Math.round((base.month - month) / 12);
  const day = calendarDay(year, month, dayOfMonth);
  return calendarDate(day).month === month ? day : null;
}

/** A time with no date is on the day of `near`. */
function readDayAndTime(text: string, near: Instant): Instant | StayProblem {
  const match = DAY_AND_TIME.exec(text.toLowerCase().replace(ISO_DATE, "$3/$2/$1 "));
  if (!match) return "unreadable";
  const today = wallClock(near).day;
  const day = match[1] ? dayOf(match.slice(1), today) : today;
  const [hours, minutes] = [Number(match[4]), Number(match[5] ?? 0)];
  if (day === null || minutes > 59 || hours * 60 + minutes > 24 * 60) return "no_such_time";
  const at = instantAt(day, hours * 60 + minutes);
  // Spring skips an hour.
  return wallClock(at).minute === (hours % 24) * 60 + minutes ? at : "no_such_time";
}

export interface StayChoice {
  /** Now, if it is empty or cannot be read. */
  from: Instant;
  /** Null if it is empty or cannot be read. */
  until: Instant | null;
  problems: { from?: StayProblem; until?: StayProblem };
}

/** Reads the two fields of a stay. A start in the last hour is taken for now. */
export function readStayChoice(fields: { from: string; until: string }, now: Instant): StayChoice {
  const problems: StayChoice["problems"] = {};
  function read(field: keyof typeof fields, near: Instant): Instant | null {
    const text = fields[field].trim();
    const at = text ? readDayAndTime(text, near) : null;
    if (typeof at === "string") problems[field] = at;
    else if (at !== null && at > now + HORIZON_MS) problems[field] = "too_far";
    return typeof at === "number" ? at : null;
  }

  const start = read("from", now) ?? now;
  if (start < now - HOUR_MS) problems.from = "past";
  const from = Math.max(start, now);
  const until = read("until", from);
  if (until !== null && until <= from && !problems.from) problems.until = "before_start";
  return { from, until, problems };
}
