import type { PrivateCarPark } from "../model/catalogue.ts";
import type { VehicleTraits } from "../model/driver.ts";
import { ruleContent } from "../model/rules.ts";
import { feeOf, isDue } from "../timeline/fee.ts";
import { statesFee, type RuleSet, type SourcedRuleSet, type Terms } from "../timeline/terms.ts";
import { Timeline } from "../timeline/timeline.ts";

/** A car park's own price holds whenever no rule has one. No price is not free. */
export function carParkRuleSet(
  carPark: PrivateCarPark & Pick<RuleSet, "needsUpdate">,
): SourcedRuleSet {
  const { id, rules, pricePerHourDkk, needsUpdate, source, gaps } = carPark;
  const ruleSet: SourcedRuleSet = {
    kind: "private",
    rules,
    needsUpdate,
    source,
    // Words that were not understood could be a ban or a limit, however well the price is known.
    incomplete: gaps?.some(({ reason }) => reason === "unread_text"),
    // These count only while it is incomplete.
    gaps: gaps ?? [{ reason: "fee_unknown" }],
  };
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

/** A fee stands though other rules are missing. That there is none does not. */
export const isPriceKnown = ({ incomplete, rules }: RuleSet) =>
  !incomplete || rules.some((rule) => isDue(feeOf(rule)));

export function carParkTimeline(carPark: PrivateCarPark, vehicle: VehicleTraits | null = null) {
  return new Timeline([carParkRuleSet(carPark)], vehicle);
}

/** OpenStreetMap says that a car park or lot has no fee, and none is due just now. */
export const isSaidToHaveNoFee = ({ gaps = [] }: Pick<SourcedRuleSet, "gaps">, terms: Terms) =>
  !terms.priceRule && gaps.some(({ reason }) => reason === "no_fee_in_osm");
