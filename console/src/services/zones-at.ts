import { ZoneIndex, boundsAround } from "@kvarter/core";
import type { LatLng, StaffZone, ZoneOutlines } from "@kvarter/core";
import { askStaffApi } from "./http";
import { records } from "./records";

/** Every zone that holds the point, with its rules. */
export async function zonesAt(point: LatLng, signal: AbortSignal): Promise<StaffZone[]> {
  const query = { bounds: boundsAround(point, 1) };
  const { zones } = await askStaffApi<ZoneOutlines>("/zone-outlines", { query, signal });
  return Promise.all(new ZoneIndex(zones).at(point).map(({ id }) => records.zone.read(id, signal)));
}
