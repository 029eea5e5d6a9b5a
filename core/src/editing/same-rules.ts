import { whenKey, type When } from "../when/index.ts";
import type { RuleContent } from "../model/catalogue.ts";
import { sizesOf } from "../model/rules.ts";

/** Equal for two rules that ask the same, whenever they ask it. */
export function dutyKey(rule: RuleContent): unknown[] {
  const duty: Record<Exclude<keyof RuleContent, keyof When>, unknown> = {
    maxMinutes: rule.maxMinutes,
    pricePerHourDkk: rule.pricePerHourDkk,
    discRequired: rule.discRequired,
    exemptFuels: [...rule.exemptFuels].sort(),
    allowedSizes: [...sizesOf(rule)].sort(),
    note: rule.note,
    noParking: Boolean(rule.noParking || rule.reservedFor),
    reservedFor: rule.reservedFor,
    priceUnknown: rule.priceUnknown ?? false,
    freeMinutes: rule.freeMinutes ?? 0,
    priceSteps: (rule.priceSteps ?? []).map((step) => [step.afterMinutes, step.pricePerHourDkk]),
    dailyMaxDkk: rule.dailyMaxDkk,
  };
  return Object.values(duty);
}

/** Equal for two lists that say the same, whatever their ids and order. Databases store its hash. */
export function rulesFingerprint(rules: readonly RuleContent[]): string {
  return rules
    .map((rule) => JSON.stringify([...whenKey(rule), ...dutyKey(rule)]))
    .sort()
    .join();
}
