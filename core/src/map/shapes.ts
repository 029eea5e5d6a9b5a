import simplify from "simplify-js";
import {
  METERS_PER_DEGREE_LAT,
  boundsMeet,
  boundsOfRings,
  metersAcross,
  metersBetween,
  metersPerDegreeLng,
  partsOf,
} from "../geo/measure.ts";
import type { RuledZone } from "../model/catalogue.ts";
import type { OutlinePart, Position } from "../model/geometry.ts";
import { zoneArea, type PlaceIndex } from "../place/place-index.ts";
import { zoneWidth } from "../place/zone-width.ts";
import { centreOf, drawnBounds, type MapView } from "./view.ts";
import { KERB_METERS_PER_POINT, sizeOf, type ZoneSize } from "./zone-size.ts";

/** On a phone each shape is a native view, and a few hundred are all that stay smooth. */
export const MOST_SHAPES = 250;

const SMALLEST_SHAPE_POINTS = 3;
const NARROWEST_LOT_POINTS = 4;

/** One polygon of a zone, with no more corners than can be seen. */
export interface MapShape {
  key: string;
  zone: RuledZone;
  size: ZoneSize;
  /** As the zone has it. */
  part: OutlinePart;
  rings: OutlinePart;
}

export function simplifyRing(ring: Position[], toleranceMeters: number): Position[] {
  const lngScale = metersPerDegreeLng(ring[0]![1]);
  const points = ring.map((position) => {
    return { x: position[0] * lngScale, y: position[1] * METERS_PER_DEGREE_LAT, position };
  });
  return (simplify(points, toleranceMeters) as typeof points).map(({ position }) => position);
}

const lastSimplified = new WeakMap<OutlinePart, { tolerance: number; rings: OutlinePart }>();

/** The tolerance moves in steps, so that a drag leaves the rings as they are and redraws nothing. */
function simplified(part: OutlinePart, metersPerPoint: number): OutlinePart {
  const tolerance = 2 ** Math.floor(Math.log2(metersPerPoint));
  if (lastSimplified.get(part)?.tolerance !== tolerance) {
    const rings = part.map((ring) => simplifyRing(ring, tolerance));
    const visible = rings.filter((ring, index) => index === 0 || ring.length > 3);
    lastSimplified.set(part, { tolerance, rings: visible });
  }
  return lastSimplified.get(part)!.rings;
}

/** Largest zone first. If there are too many, those that are small and far from the centre go. */
export function shapesInView(placeIndex: PlaceIndex, view: MapView): MapShape[] {
  const { centre, metersPerPoint } = view;
  const bounds = drawnBounds(view);
  const candidates = placeIndex.zonesWithin(bounds).flatMap((zone) => {
    const size = sizeOf(zone);
    const widest = size === "kerb" ? KERB_METERS_PER_POINT : zoneWidth(zone) / NARROWEST_LOT_POINTS;
    if (size !== "district" && metersPerPoint > widest) return [];
    return partsOf(zone.polygon).flatMap((part, index) => {
      const box = boundsOfRings(part);
      const meters = metersAcross(box);
      if (!boundsMeet(box, bounds) || meters < SMALLEST_SHAPE_POINTS * metersPerPoint) return [];
      const distance = Math.max(0, metersBetween(centre, centreOf(box)) - meters / 2);
      const key = `${zone.id}/${zone.updatedAt}/${index}`;
      const remoteness = size === "kerb" ? distance : distance / meters;
      return { shape: { key, zone, size, part }, remoteness };
    });
  });
  return candidates
    .sort((a, b) => a.remoteness - b.remoteness)
    .slice(0, MOST_SHAPES)
    .map(({ shape }) => ({ ...shape, rings: simplified(shape.part, metersPerPoint) }))
    .sort((a, b) => zoneArea(b.zone) - zoneArea(a.zone) || (a.key < b.key ? -1 : 1));
}
