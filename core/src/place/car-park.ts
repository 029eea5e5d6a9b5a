import type { PrivateCarPark } from "../model/catalogue.ts";
import type { VehicleTraits } from "../model/driver.ts";
import { ruleContent } from "../model/rules.ts";
import { statesFee, type RuleSet, type SourcedRuleSet } from "../timeline/terms.ts";
import { Timeline } from "../timeline/timeline.ts";

/** A car park's own price holds whenever no rule has one. No price is not free. */
export function carParkRuleSet(carPark: PrivateCarPark & Pick<RuleSet, "needsUpdate">): RuleSet {
  const { id, rules, pricePerHourDkk, needsUpdate } = carPark;
  const ruleSet: RuleSet = { kind: "private", rules, needsUpdate };
  const pricedByRules = rules.some(statesFee);
  if (pricePerHourDkk === null) {
    return pricedByRules ? { ...ruleSet, otherHours: null } : { ...ruleSet, incomplete: true };
  }
  const flatPrice = { ...ruleContent({ pricePerHourDkk }), id: `${id}:price`, zoneId: id };
  return {
    ...ruleSet,
    rules: [flatPrice, ...rules],
    ...(pricedByRules && { otherHours: flatPrice }),
  };
}

export function carParkTimeline(carPark: PrivateCarPark, vehicle: VehicleTraits | null = null) {
  // Words that were not understood could be a ban or a limit, however well the price is known.
  const isPartlyRead = carPark.gaps?.some(({ reason }) => reason === "unread_text");
  const ruleSet: SourcedRuleSet = {
    ...carParkRuleSet(carPark),
    ...(isPartlyRead && { incomplete: true }),
    source: carPark.source,
    // These count only while it is incomplete.
    gaps: carPark.gaps ?? [{ reason: "fee_unknown" }],
  };
  return new Timeline([ruleSet], vehicle);
}
