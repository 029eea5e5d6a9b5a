import { boundsAround, movedBy } from "../geo/measure.ts";
import { nearestEdge } from "../geo/nearest-edge.ts";
import type { RuledZone } from "../model/catalogue.ts";
import type { VehicleTraits } from "../model/driver.ts";
import type { LatLng } from "../model/geometry.ts";
import type { Instant } from "../time/instant.ts";
import { dearestFirst, type Terms } from "../timeline/terms.ts";
import { Timeline } from "../timeline/timeline.ts";
import type { PlaceIndex } from "./place-index.ts";

const PIN_ERROR_METERS = 10;
const LEAST_GPS_ERROR_METERS = 20;
/** A metre in eight directions: one of them crosses any edge, and none oversteps a kerb zone. */
const STEPS = [0, 1, 2, 3, 4, 5, 6, 7].map((eighth) => (eighth * Math.PI) / 4);

/** A point on the map. A position from the device has an accuracy; a pin placed by hand has none. */
export interface Spot extends LatLng {
  accuracyMeters?: number;
}

export interface NearbyBorder {
  zone: RuledZone;
  terms: Terms;
  distanceMeters: number;
  /** A point just across the border, at which `zone` and `terms` hold. */
  across: LatLng;
}

/** Whether `there` asks anything of a driver that `here` does not. */
function isStricter(there: Terms, here: Terms): boolean {
  if (here.status === "no_parking") return false;
  if (there.status === "no_parking") return true;
  return (
    (there.status === "unknown" && here.status !== "unknown") ||
    (there.priceRule !== null &&
      (here.priceRule === null || dearestFirst(there.priceRule, here.priceRule) < 0)) ||
    (there.maxMinutes ?? Infinity) < (here.maxMinutes ?? Infinity) ||
    (there.discRequired && !here.discRequired)
  );
}

/** How far from the spot the car may really be. */
export function positionErrorMeters({ accuracyMeters }: Spot): number {
  if (accuracyMeters === undefined) return PIN_ERROR_METERS;
  return Math.max(accuracyMeters, LEAST_GPS_ERROR_METERS);
}

/** The nearest zone that the car may really be in, if it is stricter or has another operator. */
export function nearbyBorder(
  placeIndex: PlaceIndex,
  spot: Spot,
  at: Instant,
  vehicle: VehicleTraits | null = null,
): NearbyBorder | null {
  const zonesHere = placeIndex.zonesAt(spot);
  const termsHere = new Timeline(zonesHere, vehicle).termsAt(at);
  const positionError = positionErrorMeters(spot);
  const outlineError = Math.max(0, ...zonesHere.map((zone) => zone.accuracyMeters ?? 0));
  // The edges of the zones here count too: a hidden zone begins where the one that hides it ends.
  const edges = placeIndex
    .zonesWithin(boundsAround(spot, positionError + placeIndex.worstAccuracyMeters))
    .flatMap(({ polygon, accuracyMeters = 0 }) => {
      return (
        nearestEdge(polygon, spot, positionError + Math.max(accuracyMeters, outlineError)) ?? []
      );
    })
    .sort((a, b) => a.distanceMeters - b.distanceMeters);

  for (const { point, distanceMeters } of edges) {
    for (const angle of STEPS) {
      const across = movedBy(point, Math.cos(angle), Math.sin(angle));
      const zonesThere = placeIndex.zonesAt(across);
      const zone = zonesThere.find((candidate) => !zonesHere.includes(candidate));
      if (!zone) continue;
      const terms = new Timeline(zonesThere, vehicle).termsAt(at);
      if (zone.operatorId !== zonesHere[0]?.operatorId || isStricter(terms, termsHere)) {
        return { zone, terms, distanceMeters, across };
      }
    }
  }
  return null;
}
