// The terms change only at the edge of a zone. So the nearest point with any given terms lies beside
// an edge, and only such points are looked up.
import { stepIn, walkEdges } from "../geo/edge-walk.ts";
import {
  METERS_PER_DEGREE_LAT,
  boundsAround,
  boundsOf,
  metersPerDegreeLng,
  movedBy,
} from "../geo/measure.ts";
import type { RuledZone } from "../model/catalogue.ts";
import type { LatLng } from "../model/geometry.ts";
import type { PlaceIndex } from "../place/place-index.ts";
import { zoneWidth } from "../place/zone-width.ts";

export const NEARBY_METERS = 1000;

/** A little more than a pin's error, so that the card there does not warn of the edge. */
const INSET_METERS = 12;
const CLEARANCE_METERS = 5;
const COMPASS = [
  [1, 1],
  [1, -1],
  [-1, 1],
  [-1, -1],
] as const;

export interface Site {
  point: LatLng;
  distanceMeters: number;
}

type Distant = Pick<Site, "distanceMeters">;

export const nearestFirst = (a: Distant, b: Distant) => a.distanceMeters - b.distanceMeters;

/** Whether there is room to stand well inside it. In any other zone, a site is in the middle. */
export const isWide = (zone: RuledZone) => zoneWidth(zone) >= 2 * INSET_METERS;

/** The narrow ones come nearest first, by their boxes. */
export function zonesInReach(placeIndex: PlaceIndex, { lat, lng }: LatLng) {
  const lngScale = metersPerDegreeLng(lat);
  const wide: RuledZone[] = [];
  const narrow: { zone: RuledZone; distanceMeters: number }[] = [];
  for (const zone of placeIndex.zonesWithin(boundsAround({ lat, lng }, NEARBY_METERS))) {
    const [west, south, east, north] = boundsOf(zone.polygon);
    const distanceMeters = Math.hypot(
      Math.max(west - lng, 0, lng - east) * lngScale,
      Math.max(south - lat, 0, lat - north) * METERS_PER_DEGREE_LAT,
    );
    if (distanceMeters > NEARBY_METERS) continue;
    // Most kerbs are told by their box, which is quicker than by their area.
    const side = Math.min((east - west) * lngScale, (north - south) * METERS_PER_DEGREE_LAT);
    if (side >= 2 * INSET_METERS && isWide(zone)) wide.push(zone);
    else narrow.push({ zone, distanceMeters });
  }
  return { wide, narrow: narrow.sort(nearestFirst).map(({ zone }) => zone) };
}

/** Points within reach along the zone's edges: inside them, and also outside if asked. */
export function sitesAlong(zone: RuledZone, from: LatLng, outsideToo: boolean): Site[] {
  const inset = Math.min(INSET_METERS + (zone.accuracyMeters ?? 0), zoneWidth(zone) / 2);
  const sites: Site[] = [];
  for (const stop of walkEdges(zone.polygon, from, NEARBY_METERS, inset)) {
    sites.push(stepIn(from, stop, inset));
    if (outsideToo) sites.push(stepIn(from, stop, -Math.max(inset, INSET_METERS)));
  }
  return sites.filter(({ distanceMeters }) => distanceMeters <= NEARBY_METERS);
}

export function sameZones(a: RuledZone[], b: RuledZone[]): boolean {
  return a.length === b.length && a.every(({ id }, index) => id === b[index]!.id);
}

/** Whether the same zones hold some metres to every side. */
export function isClearOfEdges(placeIndex: PlaceIndex, point: LatLng, zones: RuledZone[]) {
  return COMPASS.every(([east, north]) => {
    const there = placeIndex.zonesAt(
      movedBy(point, east * CLEARANCE_METERS, north * CLEARANCE_METERS),
    );
    return sameZones(there, zones);
  });
}
