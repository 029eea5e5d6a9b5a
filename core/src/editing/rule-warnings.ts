import type { RuleContent, ZoneKind } from "../model/catalogue.ts";
import { DAY_MINUTES } from "../time/instant.ts";
import { isBan } from "../timeline/terms.ts";
import { windowOf } from "../timeline/window.ts";
import { sizesOf } from "./same-rules.ts";

/** Lawful, but often a slip. `rule` and `other` are places in the list, and `other` comes first. */
export type RuleWarning =
  | { code: "overlap"; rule: number; other: number }
  | { code: "sunday_without_holidays" | "no_duty"; rule: number };

/** A night counts on both of its days. The day after a holiday could be any, so it is left out. */
function spansOf(rule: RuleContent) {
  const { start, end } = windowOf(rule);
  return rule.days.flatMap((day) => [
    { day, start, end },
    ...(day < 8 ? [{ day: (day % 7) + 1, start: 0, end: end - DAY_MINUTES }] : []),
  ]);
}

function overlap(a: RuleContent, b: RuleContent): boolean {
  if (!sizesOf(a).some((size) => sizesOf(b).includes(size))) return false;
  const others = spansOf(b);
  return spansOf(a).some(({ day, start, end }) =>
    others.some((other) => other.day === day && other.start < end && start < other.end),
  );
}

/** With no price, limit, disc or ban, its hours read as free. A price of 0 says so on purpose. */
function lacksDuty(rule: RuleContent, kind: ZoneKind): boolean {
  if (kind === "free" || isBan(rule, kind) || rule.priceUnknown || rule.discRequired) return false;
  return rule.pricePerHourDkk === null && rule.maxMinutes === null;
}

export function ruleWarnings(rules: readonly RuleContent[], kind: ZoneKind): RuleWarning[] {
  const warnings: RuleWarning[] = [];
  rules.forEach((content, rule) => {
    const other = rules.slice(0, rule).findIndex((earlier) => overlap(earlier, content));
    if (other !== -1) warnings.push({ code: "overlap", rule, other });
    if (content.days.includes(7) && !content.days.includes(8)) {
      warnings.push({ code: "sunday_without_holidays", rule });
    }
    if (lacksDuty(content, kind)) warnings.push({ code: "no_duty", rule });
  });
  return warnings;
}
