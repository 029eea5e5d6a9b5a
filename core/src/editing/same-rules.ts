import type { RuleContent } from "../model/catalogue.ts";
import { VEHICLE_SIZES, type VehicleSize } from "../model/driver.ts";

export function sizesOf({ allowedSizes }: RuleContent): readonly VehicleSize[] {
  return allowedSizes.length > 0 ? allowedSizes : VEHICLE_SIZES;
}

function meaningOf(rule: RuleContent): string {
  const meaning: Record<keyof RuleContent, unknown> = {
    days: [...rule.days].sort(),
    start: rule.start,
    end: rule.end,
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
  return JSON.stringify(Object.values(meaning));
}

/** Equal for two lists that say the same, whatever their ids and order. */
export function rulesFingerprint(rules: readonly RuleContent[]): string {
  return rules.map(meaningOf).sort().join();
}
