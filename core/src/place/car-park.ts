import type { PrivateCarPark } from "../model/catalogue.ts";
import { ruleContent } from "../model/rules.ts";
import type { RuleSet } from "../timeline/terms.ts";

/** A car park's own price holds at all hours, unless its rules name prices. No price is not free. */
export function carParkRuleSet({ id, rules, pricePerHourDkk }: PrivateCarPark): RuleSet {
  if (rules.some((rule) => rule.pricePerHourDkk !== null || rule.priceUnknown)) {
    return { kind: "private", rules };
  }
  if (pricePerHourDkk === null) return { kind: "private", rules, incomplete: true };
  const flatPrice = { ...ruleContent({ pricePerHourDkk }), id: `${id}:price`, zoneId: id };
  return { kind: "private", rules: [flatPrice, ...rules] };
}
