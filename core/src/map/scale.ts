import type { Zone } from "../model/catalogue.ts";
import { sizeOf } from "./zone-size.ts";

/** In metres for each screen point. */
export const MAP_SCALES = {
  kerb: 0.6,
  lot: 1.2,
  /** Street level: every street has its name. */
  district: 2.4,
  /** Takes in most of what Nearby lists. */
  nearby: 4.5,
};

/** The scale that suits the zone that gives the answer. */
export function scaleFor(zone: Zone | undefined): number {
  return MAP_SCALES[zone ? sizeOf(zone) : "district"];
}
