import {
  PlaceIndex,
  ZoneIndex,
  areaOf,
  boundsAround,
  partsOf,
  deepestPointOf,
  zoneArea,
} from "@kvarter/core";
import type { LatLng, Outline, StaffZone, ZoneOutlines } from "@kvarter/core";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { maxBy } from "es-toolkit";
import { useMemo } from "react";
import { askStaffApi } from "@/services/http";
import { records } from "@/services/records";

/** Every zone that holds the point, with its rules. */
export async function zonesAt(point: LatLng, signal: AbortSignal): Promise<StaffZone[]> {
  const query = { bounds: boundsAround(point, 1) };
  const { zones } = await askStaffApi<ZoneOutlines>("/zone-outlines", { query, signal });
  return Promise.all(new ZoneIndex(zones).at(point).map(({ id }) => records.zone.read(id, signal)));
}

function middleOf(outline: Outline): LatLng {
  const parts = partsOf(outline);
  return deepestPointOf(maxBy(parts, (coordinates) => areaOf({ type: "Polygon", coordinates }))!);
}

/** The larger zones whose rules reach the middle of an outline, smallest first. */
export function useZonesAround(outline: Outline | null, exceptIds: readonly string[]) {
  const middle = useMemo(() => outline && middleOf(outline), [outline]);
  return useQuery({
    queryKey: ["zones at", middle],
    queryFn: ({ signal }) => (middle ? zonesAt(middle, signal) : []),
    placeholderData: keepPreviousData,
    select(zones) {
      if (!outline || !middle) return [];
      const area = areaOf(outline);
      const larger = zones.filter((zone) => !exceptIds.includes(zone.id) && zoneArea(zone) >= area);
      return new PlaceIndex(larger).zonesAt(middle);
    },
  });
}
