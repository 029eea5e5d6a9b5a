import type { PrivateCarPark, RuledZone } from "../model/catalogue.ts";
import type { VehicleTraits } from "../model/driver.ts";
import { carParkRuleSet } from "../place/car-park.ts";
import type { RuleSet } from "../timeline/terms.ts";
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

/** The zones that a sign's ground belongs to. Private land is no part of the town's. */
export function zonesUnderSign(sign: RuleSet | null, zones: RuledZone[]): RuledZone[] {
  return sign?.kind === "private" ? zones.filter(({ kind }) => kind === "private") : zones;
}
