import { calendarDate, clockText, wallClock } from "@kvarter/core";
import { currentPhrases } from "./language";

export const thisYear = () => calendarDate(wallClock(Date.now()).day).year;

/** "12 Jan 2027, 10:05", in Copenhagen. */
export function timeText(iso: string): string {
  const at = Date.parse(iso);
  const { day } = wallClock(at);
  return `${currentPhrases().dayAndMonth(day)} ${calendarDate(day).year}, ${clockText(at)}`;
}
