import type { RuleContent, ZoneKind } from "../model/catalogue.ts";
import { sizesOf } from "../model/rules.ts";
import { isBan } from "../timeline/terms.ts";
import { hasSundayWithoutHolidays, overlaps } from "../when/index.ts";
import { unlikelyJumps } from "./price-jumps.ts";

/** Lawful, but often a slip. `rule` and `other` are places in the list, and `other` comes first. */
export type RuleWarning =
  | { code: "overlap"; rule: number; other: number }
  | { code: "sunday_without_holidays" | "no_duty" | "unlikely_price"; rule: number };

function holdTogether(a: RuleContent, b: RuleContent): boolean {
  return sizesOf(a).some((size) => sizesOf(b).includes(size)) && overlaps(a, b);
}

/** With no price, limit, disc, ban or condition, its hours read as free. A price of 0 says so on purpose. */
function lacksDuty(rule: RuleContent, kind: ZoneKind): boolean {
  if (kind === "free" || isBan(rule, kind) || rule.priceUnknown || rule.discRequired) return false;
  return rule.pricePerHourDkk === null && rule.maxMinutes === null && !rule.conditions?.length;
}

export function ruleWarnings(rules: readonly RuleContent[], kind: ZoneKind): RuleWarning[] {
  const warnings: RuleWarning[] = [];
  rules.forEach((content, rule) => {
    const other = rules.slice(0, rule).findIndex((earlier) => holdTogether(earlier, content));
    if (other !== -1) warnings.push({ code: "overlap", rule, other });
    if (hasSundayWithoutHolidays(content)) warnings.push({ code: "sunday_without_holidays", rule });
    if (lacksDuty(content, kind)) warnings.push({ code: "no_duty", rule });
    if (unlikelyJumps([], [content]).length > 0) warnings.push({ code: "unlikely_price", rule });
  });
  return warnings;
}
