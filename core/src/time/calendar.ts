import { gregorianEaster } from "date-easter";
import type { RuleDay } from "../model/catalogue.ts";
import { DAY_MS } from "./instant.ts";

/** A date in the calendar, counted in days from 1 January 1970. */
export type CalendarDay = number;

export type Holiday = keyof typeof FIXED_HOLIDAYS | keyof typeof DAYS_FROM_EASTER;

const FIXED_HOLIDAYS = { new_year: [1, 1], christmas: [12, 25], boxing_day: [12, 26] } as const;

const DAYS_FROM_EASTER = {
  maundy_thursday: -3,
  good_friday: -2,
  easter_sunday: 0,
  easter_monday: 1,
  great_prayer_day: 26,
  ascension: 39,
  whit_sunday: 49,
  whit_monday: 50,
};

const LAST_YEAR_OF_GREAT_PRAYER_DAY = 2023;

export function calendarDay(year: number, month: number, dayOfMonth: number): CalendarDay {
  return Date.UTC(year, month - 1, dayOfMonth) / DAY_MS;
}

export function calendarDate(day: CalendarDay) {
  const date = new Date(day * DAY_MS);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    dayOfMonth: date.getUTCDate(),
  };
}

/** 1 for Monday to 7 for Sunday. */
export function weekdayOf(day: CalendarDay): RuleDay {
  return ((((day % 7) + 10) % 7) + 1) as RuleDay;
}

/** Null after a holiday, which any day may follow. */
export function weekdayAfter(day: RuleDay): RuleDay | null {
  return day === 8 ? null : (((day % 7) + 1) as RuleDay);
}

function holidayYear(year: number) {
  const easter = gregorianEaster(year);
  const holidays = new Map<CalendarDay, Holiday>();
  for (const [name, [month, dayOfMonth]] of Object.entries(FIXED_HOLIDAYS)) {
    holidays.set(calendarDay(year, month, dayOfMonth), name as Holiday);
  }
  for (const [name, offset] of Object.entries(DAYS_FROM_EASTER)) {
    if (name === "great_prayer_day" && year > LAST_YEAR_OF_GREAT_PRAYER_DAY) continue;
    holidays.set(calendarDay(year, easter.month, easter.day + offset), name as Holiday);
  }
  return { first: calendarDay(year, 1, 1), last: calendarDay(year, 12, 31), holidays };
}

let recentYear: ReturnType<typeof holidayYear> | undefined;

export function holidayOn(day: CalendarDay): Holiday | null {
  if (!recentYear || day < recentYear.first || day > recentYear.last) {
    recentYear = holidayYear(calendarDate(day).year);
  }
  return recentYear.holidays.get(day) ?? null;
}

export function ruleDayOf(day: CalendarDay): RuleDay {
  return holidayOn(day) ? 8 : weekdayOf(day);
}
