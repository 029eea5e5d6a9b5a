import { boundsAround, cellsAround, zoneArea, type LatLng } from "@kvarter/core";
import { create } from "zustand";
import { combine, contentsOf } from "@/services/zone-cache/records";
import { useCacheState } from "@/services/zone-cache/zone-cache";
import { STREET_SCALE, type Camera } from "@/shared/map/canvas/drawing";

/** In metres for each screen point. */
const NEIGHBOURHOOD_SCALE = 7;
/** How wide a zone is shown, so that its neighbours are seen too. */
const ZONE_POINTS = 100;
const NEARBY_METERS = 200;

export const COPENHAGEN: Camera = {
  centre: { lat: 55.6786, lng: 12.5745 },
  metersPerPoint: NEIGHBOURHOOD_SCALE,
};

/** `aimed` is where the app last sent the map, and `settled` is where it last came to rest. */
export const useCamera = create(() => ({ aimed: COPENHAGEN, settled: COPENHAGEN }));

export function settleCamera(settled: Camera) {
  useCamera.setState({ settled });
}

/** Keeps the scale unless given another. */
export function aimCamera(
  { lat, lng }: LatLng,
  metersPerPoint = useCamera.getState().settled.metersPerPoint,
) {
  const aimed = { centre: { lat, lng }, metersPerPoint };
  // Drawing for where the map is heading has the zones there by the time that it arrives.
  useCamera.setState({ aimed, settled: aimed });
}

/** Centres on a point, at a scale that suits the zones there: a lot is shown closer than a district. */
export function showPoint(point: LatLng, widest = Infinity) {
  const { placeIndex } = combine(contentsOf(useCacheState.getState().cells, cellsAround(point)));
  const nearby = placeIndex.zonesWithin(boundsAround(point, NEARBY_METERS));
  const zone =
    placeIndex.zonesAt(point).at(-1) ?? nearby.sort((a, b) => zoneArea(b) - zoneArea(a))[0];
  const fitting = zone ? Math.max(Math.sqrt(zoneArea(zone)) / ZONE_POINTS, STREET_SCALE) : Infinity;
  aimCamera(point, Math.min(fitting, NEIGHBOURHOOD_SCALE, widest));
}
