// The terms change only at the edge of a zone. So the nearest point with any given terms lies beside
// an edge, and only such points are looked up.
import { walkEdges, type EdgeStop } from "../geo/edge-walk.ts";
import { movedBy } from "../geo/measure.ts";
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

/** To about 10 cm, and before the point is looked up, so that it can be printed and typed again. */
const rounded = (degrees: number) => Math.round(degrees * 1e6) / 1e6;

function beside(from: LatLng, stop: EdgeStop, metersInwards: number): Site {
  const east = stop.east + stop.inwardEast * metersInwards;
  const north = stop.north + stop.inwardNorth * metersInwards;
  const { lat, lng } = movedBy(from, east, north);
  return {
    point: { lat: rounded(lat), lng: rounded(lng) },
    distanceMeters: Math.hypot(east, north),
  };
}

export const nearestFirst = (a: Site, b: Site) => a.distanceMeters - b.distanceMeters;

/** Whether there is room to stand well inside it. In any other zone, a site is in the middle. */
export const isWide = (zone: RuledZone) => zoneWidth(zone) >= 2 * INSET_METERS;

/** Points within reach along the zone's edges: inside them, and also outside if asked. */
export function sitesAlong(zone: RuledZone, from: LatLng, outsideToo: boolean): Site[] {
  const inset = Math.min(INSET_METERS + (zone.accuracyMeters ?? 0), zoneWidth(zone) / 2);
  const sites: Site[] = [];
  for (const stop of walkEdges(zone.polygon, from, NEARBY_METERS, inset)) {
    sites.push(beside(from, stop, inset));
    if (outsideToo) sites.push(beside(from, stop, -Math.max(inset, INSET_METERS)));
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
