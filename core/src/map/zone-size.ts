import type { Zone } from "../model/catalogue.ts";
import { zoneWidth } from "../place/zone-width.ts";

const WIDEST_METERS = { kerb: 8, lot: 80 };

/** At this scale a kerb is three points wide. Further out it is neither loaded nor drawn. */
export const KERB_METERS_PER_POINT = 1.7;

/** A kerb is no wider than one side of a street, and a district has streets in it. */
export type ZoneSize = "kerb" | "lot" | "district";

export function sizeOf(zone: Zone): ZoneSize {
  const width = zoneWidth(zone);
  if (width <= WIDEST_METERS.kerb) return "kerb";
  return width <= WIDEST_METERS.lot ? "lot" : "district";
}

export const isKerb = (zone: Zone) => sizeOf(zone) === "kerb";
