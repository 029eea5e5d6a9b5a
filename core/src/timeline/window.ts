import type { RuleContent } from "../model/catalogue.ts";
import { minuteOfText } from "../time/clock-text.ts";
import { DAY_MINUTES } from "../time/instant.ts";

/** Minutes from the midnight that begins the rule's day. An overnight window ends past 1440. */
export interface RuleWindow {
  start: number;
  end: number;
}

function edgeMinute(text: string): number {
  return text === "23:59" ? DAY_MINUTES : minuteOfText(text);
}

export function windowOf(rule: Pick<RuleContent, "start" | "end">): RuleWindow {
  const start = edgeMinute(rule.start);
  const end = edgeMinute(rule.end);
  return { start, end: end > start ? end : end + DAY_MINUTES };
}
