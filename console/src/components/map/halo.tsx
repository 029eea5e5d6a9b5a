import type { LatLng } from "@kvarter/core";
import { Marker } from "@vis.gl/react-maplibre";

/** Draws the eye to a point, and lets clicks through. */
export function Halo({ lat, lng }: LatLng) {
  return (
    <Marker latitude={lat} longitude={lng} style={{ pointerEvents: "none" }}>
      <span className="block size-7 rounded-full border-2 border-accent bg-primary/20" />
    </Marker>
  );
}
