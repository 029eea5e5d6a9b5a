import { METERS_PER_DEGREE_LAT, metersPerDegreeLng, partsOf } from "../geo/measure.ts";
import type { Zone } from "../model/catalogue.ts";
import { zoneArea } from "./place-index.ts";

function perimeterOf({ polygon }: Zone): number {
  let meters = 0;
  for (const ring of partsOf(polygon).flat()) {
    const lngScale = metersPerDegreeLng(ring[0]![1]);
    for (let i = 1; i < ring.length; i++) {
      const east = (ring[i]![0] - ring[i - 1]![0]) * lngScale;
      meters += Math.hypot(east, (ring[i]![1] - ring[i - 1]![1]) * METERS_PER_DEGREE_LAT);
    }
  }
  return meters;
}

const widths = new WeakMap<Zone["polygon"], number>();

/** In metres: the width of a long strip, and half the side of a square. */
export function zoneWidth(zone: Zone): number {
  let width = widths.get(zone.polygon);
  if (!width) widths.set(zone.polygon, (width = (2 * zoneArea(zone)) / perimeterOf(zone)));
  return width;
}
