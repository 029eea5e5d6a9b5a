import type { PrivateCarPark } from "../model/catalogue.ts";
import type { VehicleTraits } from "../model/driver.ts";
import { carParkRuleSet } from "../place/car-park.ts";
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
