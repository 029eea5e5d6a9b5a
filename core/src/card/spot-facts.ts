import type { RuledZone } from "../model/catalogue.ts";
import type { VehicleTraits } from "../model/driver.ts";
import { planAt } from "../parking/figures.ts";
import type { PlaceIndex, NearbyCarPark } from "../place/place-index.ts";
import { nearbyBorder, type NearbyBorder, type Spot } from "../place/border.ts";
import { placeOf, type Place } from "../place/place.ts";
import { cardFactsForSign } from "../sign/verdict.ts";
import type { Instant } from "../time/instant.ts";
import { asksPayment } from "../timeline/terms.ts";
import type { Timeline } from "../timeline/timeline.ts";
import { dieselTownAt, type EnvironmentalTown } from "./environmental-zones.ts";
import { cardFactsDuring, type CardFacts } from "./card-facts.ts";

/** The card for a point on the map: its terms, and what lies around it. */
export interface SpotFacts extends CardFacts {
  /** Smallest first. The first names the place. */
  zones: RuledZone[];
  timeline: Timeline;
  border: NearbyBorder | null;
  carParks: NearbyCarPark[];
  dieselTown: EnvironmentalTown | null;
}

/** For the car that stands there if there is one, and else for one that arrives at `at`. */
export function cardFactsOf(place: Place, at: Instant): CardFacts {
  const plan = planAt(place, at);
  return place.sign
    ? cardFactsForSign(place.timeline, at, plan.arrival)
    : cardFactsDuring(plan, place.timeline, at);
}

export function spotFactsOf(place: Place, placeIndex: PlaceIndex, at: Instant): SpotFacts {
  const { spot, zones, timeline } = place;
  return {
    ...cardFactsOf(place, at),
    zones,
    timeline,
    border: nearbyBorder(placeIndex, spot, at, timeline.vehicle),
    carParks: placeIndex.carParksNear(spot),
    dieselTown: dieselTownAt(spot, timeline.vehicle),
  };
}

/** For a car that arrives at `at`, by the map alone. */
export function cardFactsAtSpot(
  placeIndex: PlaceIndex,
  spot: Spot,
  at: Instant,
  vehicle: VehicleTraits | null = null,
): SpotFacts {
  return spotFactsOf(placeOf(placeIndex, { spot }, vehicle), placeIndex, at);
}

/** On a kerb inside a paid zone, it is the larger zone that a payment app asks for. */
export function paymentZone(zones: readonly RuledZone[]): RuledZone | undefined {
  return zones.find(({ kind, rules }) => kind === "paid" || rules.some(asksPayment));
}
