import type { LatLng } from "@kvarter/core";
import { create } from "zustand";
import type { Camera } from "./canvas/drawing";

/** In metres for each screen point. */
export const STREET_SCALE = 1.2;
const NEIGHBOURHOOD_SCALE = 7;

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

/** Centres on a point, and zooms in if the map is too far out to tell its zone. */
export function showPoint(point: LatLng) {
  aimCamera(point, Math.min(useCamera.getState().settled.metersPerPoint, NEIGHBOURHOOD_SCALE));
}
