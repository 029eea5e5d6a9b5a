import { MAP_SCALES, cellsAround, scaleFor, type LatLng } from "@kvarter/core";
import { createState } from "@/services/app-state";
import { combine, contentsOf } from "@/services/zone-cache/records";
import { useCacheState } from "@/services/zone-cache/zone-cache";
import type { Camera } from "@/shared/map/canvas/drawing";

/** By the lakes, where two price zones meet. */
export const COPENHAGEN: Camera = {
  centre: { lat: 55.6815, lng: 12.5645 },
  metersPerPoint: MAP_SCALES.district,
};

/** `aimed` is where the app last sent the map, and `settled` is where it last came to rest. */
export const useCamera = createState(
  { aimed: COPENHAGEN, settled: COPENHAGEN },
  { belongsToPhone: true },
);

export function settleCamera(settled: Camera) {
  useCamera.setState({ settled });
}

export const presentScale = () => useCamera.getState().settled.metersPerPoint;

/** Keeps the scale unless given another. */
export function aimCamera({ lat, lng }: LatLng, metersPerPoint = presentScale()) {
  const aimed = { centre: { lat, lng }, metersPerPoint };
  // Drawing for where the map is heading has the zones there by the time that it arrives.
  useCamera.setState({ aimed, settled: aimed });
}

/** Street level, or closer where a kerb or a lot gives the answer. */
export function scaleAt(point: LatLng): number {
  const { placeIndex } = combine(contentsOf(useCacheState.getState().cells, cellsAround(point)));
  return scaleFor(placeIndex.zonesAt(point)[0]);
}

export function showPoint(point: LatLng, widest = Infinity) {
  aimCamera(point, Math.min(scaleAt(point), widest));
}
