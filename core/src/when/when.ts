import type { InferOutput } from "valibot";
import { RULE_DAYS } from "../model/catalogue.ts";
import { ruleDayOf, type CalendarDay } from "../time/calendar.ts";
import { minuteOfText, textOfMinute } from "../time/clock-text.ts";
import { wallClock } from "../time/copenhagen.ts";
import { DAY_MINUTES, type Instant } from "../time/instant.ts";
import { datesOf, hasBegun, hasEnded, isInSeason } from "./dates.ts";
import type { whenSchema } from "./schema.ts";

/** When a rule holds. Only this folder reads these fields to decide anything. */
export type When = InferOutput<typeof whenSchema>;

/** Minutes from the midnight that begins the rule's day. An overnight window ends past 1440. */
export interface RuleWindow {
  start: number;
  end: number;
}

export const always = (): When => ({ days: [...RULE_DAYS], start: "00:00", end: "24:00" });

/** A rule without what it asks. */
export function whenOf(rule: When): When {
  return { days: rule.days, start: rule.start, end: rule.end, ...datesOf(rule) };
}

/** Equal for two that say the same. Databases store its hash, so an absent field adds nothing. */
export function whenKey(when: When): unknown[] {
  return [[...when.days].sort(), when.start, when.end, ...Object.entries(datesOf(when))];
}

const edgeMinute = (text: string) => (text === "23:59" ? DAY_MINUTES : minuteOfText(text));

export function windowOf(when: When): RuleWindow {
  const start = edgeMinute(when.start);
  const end = edgeMinute(when.end);
  return { start, end: end > start ? end : end + DAY_MINUTES };
}

/** The inverse of `windowOf`. */
export function clockTimesOf({ start, end }: RuleWindow): Pick<When, "start" | "end"> {
  return {
    start: textOfMinute(start),
    end: textOfMinute(end > DAY_MINUTES ? end - DAY_MINUTES : end),
  };
}

/** An `ended` window would have opened, had its rule not passed its `validUntil`. */
export type Opening = "open" | "closed" | "ended";

/** Tells whose windows open on a date. This is the only place where a window meets the calendar. */
export function openingOn(day: CalendarDay): (when: When) => Opening {
  const ruleDay = ruleDayOf(day);
  return (when) => {
    if (!when.days.includes(ruleDay) || !hasBegun(when, day) || !isInSeason(when, day)) {
      return "closed";
    }
    return hasEnded(when, day) ? "ended" : "open";
  };
}

export function inForceAt(when: When, at: Instant): boolean {
  const { day, minute } = wallClock(at);
  const { start, end } = windowOf(when);
  const daysAgo = minute >= start ? 0 : 1;
  return minute + daysAgo * DAY_MINUTES < end && openingOn(day - daysAgo)(when) === "open";
}
