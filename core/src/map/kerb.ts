import { metersBetween, partsOf } from "../geo/measure.ts";
import type { Zone } from "../model/catalogue.ts";
import type { LatLng, Position } from "../model/geometry.ts";
import { zoneArea } from "../place/place-index.ts";

const WIDEST_KERB_METERS = 6;

/** At this scale a kerb is three points wide. Further out it is neither loaded nor drawn. */
export const KERB_METERS_PER_POINT = 1.7;

const pointOf = ([lng, lat]: Position): LatLng => ({ lat, lng });

function meanWidthMeters(zone: Zone): number {
  let perimeter = 0;
  for (const ring of partsOf(zone.polygon).flat()) {
    for (let i = 1; i < ring.length; i++) {
      perimeter += metersBetween(pointOf(ring[i - 1]!), pointOf(ring[i]!));
    }
  }
  return (2 * zoneArea(zone)) / perimeter;
}

const verdicts = new WeakMap<Zone, boolean>();

/** Whether the zone is no wider than a row of parked cars. */
export function isKerb(zone: Zone): boolean {
  if (!verdicts.has(zone)) verdicts.set(zone, meanWidthMeters(zone) <= WIDEST_KERB_METERS);
  return verdicts.get(zone)!;
}
