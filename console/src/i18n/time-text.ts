import { calendarDate, clockText, dateText, wallClock, type CalendarDay } from "@kvarter/core";
import { currentPhrases } from "./language";

export const today = () => wallClock(Date.now()).day;
export const thisYear = () => calendarDate(today()).year;

/** "12 Jan 2027" */
export const dayText = (day: CalendarDay) => currentPhrases().fullDate(dateText(day));

/** "12 Jan 2027, 10:05", in Copenhagen. */
export function timeText(iso: string): string {
  const at = Date.parse(iso);
  return `${dayText(wallClock(at).day)}, ${clockText(at)}`;
}
