import type { RuleContent } from "../model/catalogue.ts";
import { sizesOf } from "../model/rules.ts";
import { ruleContentSchema } from "../schemas/rule.ts";
import { whenKey } from "../when/index.ts";
import { whenSchema } from "../when/schema.ts";

const DUTY_FIELDS = Object.keys(ruleContentSchema.entries).filter(
  (field) => !(field in whenSchema.entries),
) as (keyof RuleContent)[];

/** Equal for two rules that ask the same, whenever they ask it. */
export function dutyKey(rule: RuleContent): unknown[] {
  const byPosition = {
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
  const tidy: RuleContent = {
    ...rule,
    billingMinutes: rule.billingMinutes === 1 ? undefined : rule.billingMinutes,
    conditions: rule.conditions?.length ? [...rule.conditions].sort() : undefined,
  };
  // Any other field counts only where it is set, so that adding one leaves stored hashes valid.
  const others = DUTY_FIELDS.filter((field) => !(field in byPosition) && tidy[field] !== undefined);
  return [...Object.values(byPosition), ...others.map((field) => [field, tidy[field]])];
}

/** Equal for two lists that say the same, whatever their ids and order. Databases store its hash. */
export function rulesFingerprint(rules: readonly RuleContent[]): string {
  return rules
    .map((rule) => JSON.stringify([...whenKey(rule), ...dutyKey(rule)]))
    .sort()
    .join();
}
