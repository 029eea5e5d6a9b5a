import { boundsAround, movedBy } from "../geo/measure.ts";
import { nearestEdge } from "../geo/nearest-edge.ts";
import type { RuledZone } from "../model/catalogue.ts";
import type { LatLng } from "../model/geometry.ts";
import type { PlaceIndex } from "./place-index.ts";

const PIN_ERROR_METERS = 10;
const LEAST_GPS_ERROR_METERS = 20;
/** A metre in eight directions: one of them crosses any edge, and none oversteps a kerb zone. */
const STEPS = [0, 1, 2, 3, 4, 5, 6, 7].map((eighth) => (eighth * Math.PI) / 4);

/** A point on the map. A position from the device has an accuracy; a pin placed by hand has none. */
export interface Spot extends LatLng {
  accuracyMeters?: number;
}

export interface Border {
  zone: RuledZone;
  distanceMeters: number;
  /** A point just inside `zone`. */
  across: LatLng;
}

export const isPin = (spot: Spot) => spot.accuracyMeters === undefined;

/** How far from the spot the car may really be. */
export function positionErrorMeters({ accuracyMeters }: Spot): number {
  if (accuracyMeters === undefined) return PIN_ERROR_METERS;
  return Math.max(accuracyMeters, LEAST_GPS_ERROR_METERS);
}

/** Each zone that the car may really be in, though the spot is not. Nearest first. */
export function bordersNear(placeIndex: PlaceIndex, spot: Spot): Border[] {
  const zonesHere = placeIndex.zonesAt(spot);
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

  const seen = new Set(zonesHere.map(({ id }) => id));
  const borders: Border[] = [];
  for (const { point, distanceMeters } of edges) {
    for (const angle of STEPS) {
      const across = movedBy(point, Math.cos(angle), Math.sin(angle));
      const zone = placeIndex.zonesAt(across).find(({ id }) => !seen.has(id));
      if (!zone) continue;
      seen.add(zone.id);
      borders.push({ zone, distanceMeters, across });
    }
  }
  return borders;
}
