import type { CalendarDay } from "./calendar.ts";
import { DAY_MS } from "./instant.ts";

// Every timeline asks for the same few days.
const texts = new Map<CalendarDay, string>();

/** YYYY-MM-DD, which sorts as the dates do. */
export function dateText(day: CalendarDay): string {
  let text = texts.get(day);
  if (!text) texts.set(day, (text = new Date(day * DAY_MS).toISOString().slice(0, 10)));
  return text;
}

export const dayOfText = (date: string): CalendarDay => Date.parse(date) / DAY_MS;

export const addDays = (date: string, days: number) => dateText(dayOfText(date) + days);

/** Some engines read 30 February as a day in March. */
export function isRealDate(date: string): boolean {
  const at = new Date(date);
  return !Number.isNaN(at.getTime()) && at.toISOString().slice(0, 10) === date;
}

/** MM-DD as a date in a year that has them all. */
export const inLeapYear = (dayOfYear: string) => `2000-${dayOfYear}`;

export const shiftDayOfYear = (dayOfYear: string, days: number) =>
  addDays(inLeapYear(dayOfYear), days).slice(5);
