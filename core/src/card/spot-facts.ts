import type { RuledZone } from "../model/catalogue.ts";
import type { VehicleTraits } from "../model/driver.ts";
import { NO_ARRIVALS } from "../parking/visit.ts";
import type { PlaceIndex, NearbyCarPark } from "../place/place-index.ts";
import { nearbyBorder, type NearbyBorder, type Spot } from "../place/border.ts";
import type { Instant } from "../time/instant.ts";
import { asksPayment } from "../timeline/terms.ts";
import { Timeline } from "../timeline/timeline.ts";
import { dieselTownAt, type EnvironmentalTown } from "./environmental-zones.ts";
import { cardFactsForDriver, type CardFacts } from "./card-facts.ts";

/** The card for a point on the map: its terms, and what lies around it. */
export interface SpotFacts extends CardFacts {
  /** Smallest first. The first names the place. */
  zones: RuledZone[];
  timeline: Timeline;
  border: NearbyBorder | null;
  carParks: NearbyCarPark[];
  dieselTown: EnvironmentalTown | null;
}

export function cardFactsAtSpot(
  placeIndex: PlaceIndex,
  spot: Spot,
  at: Instant,
  vehicle: VehicleTraits | null = null,
  arrivals = NO_ARRIVALS,
): SpotFacts {
  const zones = placeIndex.zonesAt(spot);
  const timeline = new Timeline(zones, vehicle);
  return {
    ...cardFactsForDriver(arrivals, spot, timeline, at),
    zones,
    timeline,
    border: nearbyBorder(placeIndex, spot, at, vehicle),
    carParks: placeIndex.carParksNear(spot),
    dieselTown: dieselTownAt(spot, vehicle),
  };
}

/** On a kerb inside a paid zone, it is the larger zone that a payment app asks for. */
export function paymentZone(zones: readonly RuledZone[]): RuledZone | undefined {
  return zones.find(({ kind, rules }) => kind === "paid" || rules.some(asksPayment));
}
