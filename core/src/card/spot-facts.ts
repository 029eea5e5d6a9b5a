import type { RuledZone } from "../model/catalogue.ts";
import type { VehicleTraits } from "../model/driver.ts";
import { planAt } from "../parking/figures.ts";
import type { PlaceIndex, NearbyCarPark } from "../place/place-index.ts";
import type { Spot } from "../place/border.ts";
import { weightiestNeighbour, type Neighbour } from "../place/neighbours.ts";
import { placeOf, type Place } from "../place/place.ts";
import { cardFactsForSign } from "../sign/verdict.ts";
import type { Instant } from "../time/instant.ts";
import type { Timeline } from "../timeline/timeline.ts";
import { dieselTownAt, type EnvironmentalTown } from "./environmental-zones.ts";
import { cardFactsDuring, type CardFacts } from "./card-facts.ts";

/** The card for a point on the map: its terms, and what lies around it. */
export interface SpotFacts extends CardFacts {
  /** Smallest first. The first names the place. */
  zones: RuledZone[];
  timeline: Timeline;
  /** Of the places that the car may really be in, the one that matters most. */
  neighbour: Neighbour | null;
  /** Those within reach, apart from `neighbour`. */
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
  const neighbour = weightiestNeighbour(place, placeIndex, at);
  return {
    ...cardFactsOf(place, at),
    zones,
    timeline,
    neighbour,
    carParks: placeIndex
      .carParksNear(spot)
      .filter(({ carPark }) => carPark !== neighbour?.place.carPark),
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
