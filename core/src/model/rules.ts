import { always } from "../when/index.ts";
import type { Catalogue, Rule, RuleContent, RuledZone } from "./catalogue.ts";
import { VEHICLE_SIZES, type VehicleSize } from "./driver.ts";

/** A rule that holds always and for every vehicle, except where `given` says otherwise. */
export function ruleContent(given: Partial<RuleContent>): RuleContent {
  return {
    ...always(),
    maxMinutes: null,
    pricePerHourDkk: null,
    discRequired: false,
    exemptFuels: [],
    allowedSizes: [...VEHICLE_SIZES],
    note: null,
    ...given,
  };
}

export function sizesOf({ allowedSizes }: RuleContent): readonly VehicleSize[] {
  return allowedSizes.length > 0 ? allowedSizes : VEHICLE_SIZES;
}

/** Gives rules to a zone or car park, with ids that are the same every time. */
export function rulesOwnedBy(zoneId: string, contents: readonly RuleContent[]): Rule[] {
  return contents.map((content, index) => ({ ...content, id: `${zoneId}:${index}`, zoneId }));
}

export function attachRules({ zones, rules }: Pick<Catalogue, "zones" | "rules">): RuledZone[] {
  const byId = new Map<string, RuledZone>(zones.map((zone) => [zone.id, { ...zone, rules: [] }]));
  for (const rule of rules) byId.get(rule.zoneId)?.rules.push(rule);
  return [...byId.values()];
}
