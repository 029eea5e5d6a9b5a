import type { Zone } from "../model/catalogue.ts";
import { zoneWidth } from "../place/zone-width.ts";

const WIDEST_KERB_METERS = 8;
const WIDEST_LOT_METERS = 80;

/** At this scale a kerb is three points wide. Further out it is neither loaded nor drawn. */
export const KERB_METERS_PER_POINT = 1.7;

/** Whether the zone is no wider than one side of a street. */
export const isKerb = (zone: Zone) => zoneWidth(zone) <= WIDEST_KERB_METERS;

/** Whether the zone is a part of a town, with streets in it, rather than a lot or a kerb. */
export const isDistrict = (zone: Zone) => zoneWidth(zone) > WIDEST_LOT_METERS;
