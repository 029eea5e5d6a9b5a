import { calendarDate, dateText, wallClock, type KeptSign } from "@kvarter/core";
import { usePhrases } from "@/hooks/use-phrases";
import { services } from "@/services/services";

/** "12 Jan", with the year once it is another. */
export function useReadDate() {
  const { dayAndMonth, fullDate } = usePhrases();
  return ({ readAt }: KeptSign) => {
    const { day } = wallClock(Date.parse(readAt));
    const today = wallClock(services().clock.now()).day;
    return calendarDate(day).year === calendarDate(today).year
      ? dayAndMonth(day)
      : fullDate(dateText(day));
  };
}
