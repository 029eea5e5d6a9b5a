import type { InferOutput } from "valibot";
import { RULE_DAYS } from "../model/catalogue.ts";
import { ruleDayOf, type CalendarDay } from "../time/calendar.ts";
import { minuteOfText, textOfMinute } from "../time/clock-text.ts";
import { wallClock } from "../time/copenhagen.ts";
import { DAY_MINUTES, type Instant } from "../time/instant.ts";
import { whenSchema } from "./schema.ts";

/** When a rule holds. Only this folder reads these fields to decide anything. */
export type When = InferOutput<typeof whenSchema>;

const WHEN_FIELDS = Object.keys(whenSchema.entries) as (keyof When)[];

/** Minutes from the midnight that begins the rule's day. An overnight window ends past 1440. */
export interface RuleWindow {
  start: number;
  end: number;
}

export const always = (): When => ({ days: [...RULE_DAYS], start: "00:00", end: "24:00" });

/** A rule without what it asks. */
export function whenOf(rule: When): When {
  const given = WHEN_FIELDS.filter((field) => rule[field] !== undefined);
  return Object.fromEntries(given.map((field) => [field, rule[field]])) as When;
}

/** Equal for two that say the same. Databases store its hash, so an absent field adds nothing. */
export function whenKey(when: When): unknown[] {
  const { days, start, end, ...others } = whenOf(when);
  return [[...days].sort(), start, end, ...Object.entries(others)];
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

/** Tells whose windows open on a date. This is the only place where a rule meets the calendar. */
export function opensOn(day: CalendarDay): (when: When) => boolean {
  const ruleDay = ruleDayOf(day);
  return ({ days }) => days.includes(ruleDay);
}

export function inForceAt(when: When, at: Instant): boolean {
  const { day, minute } = wallClock(at);
  const { start, end } = windowOf(when);
  return minute >= start
    ? minute < end && opensOn(day)(when)
    : minute + DAY_MINUTES < end && opensOn(day - 1)(when);
}
