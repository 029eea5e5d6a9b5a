import type { PrivateCarPark, RuledZone } from "../model/catalogue.ts";
import type { VehicleTraits } from "../model/driver.ts";
import { carParkRuleSet } from "../place/car-park.ts";
import { asksPayment, type RuleSet } from "../timeline/terms.ts";
import { Timeline } from "../timeline/timeline.ts";
import type { SourcedRuleSet } from "./caveats.ts";

export function carParkTimeline(carPark: PrivateCarPark, vehicle: VehicleTraits | null = null) {
  // The gap counts only if the car park is incomplete, which a missing price alone makes it.
  const ruleSet: SourcedRuleSet = {
    ...carParkRuleSet(carPark),
    source: carPark.source,
    gaps: [{ reason: "fee_unknown" }],
  };
  return new Timeline([ruleSet], vehicle);
}

/**
 * A sign on the spot overrides the zones around it. But a paid zone is signed only at its border,
 * so its price still holds under a sign that is silent about payment, except on private land.
 */
export function signTimeline(
  sign: RuleSet,
  zones: readonly RuledZone[],
  vehicle: VehicleTraits | null = null,
) {
  const tariffs = zones.flatMap(({ rules, source }): SourcedRuleSet[] => {
    const prices = rules
      .filter(asksPayment)
      .map((rule) => ({ ...rule, maxMinutes: null, discRequired: false }));
    return prices.length > 0 ? [{ kind: "paid", rules: prices, source }] : [];
  });
  return new Timeline(sign.kind === "private" ? [sign] : [sign, ...tariffs], vehicle);
}
