import type { Outline, ZoneKind } from "@kvarter/core";
import { Layer, Source, useMap } from "@vis.gl/react-maplibre";
import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef } from "react";
import { featureCollection } from "@/components/map/feature-collection";
import { kindColor } from "@/components/map/map-colors";
import { startDrawing } from "./drawing";
import { ringsOf, type Ring } from "./rings";

/** Unseen, with one shape for each ring, so that a click can pick a hole too. */
export const RING_LAYER = "rings";

export function OutlineShape({ outline, kind }: { outline: Outline | null; kind: ZoneKind }) {
  const [whole, rings] = useMemo(
    () => [
      featureCollection(outline ? [outline] : [], (geometry) => ({ geometry, properties: {} })),
      featureCollection(ringsOf(outline), ({ corners, ...properties }) => ({
        geometry: { type: "Polygon", coordinates: [corners] },
        properties,
      })),
    ],
    [outline],
  );
  const color = kindColor(kind);
  return (
    <>
      <Source id="outline" type="geojson" data={whole}>
        <Layer
          id="outline-fill"
          type="fill"
          paint={{ "fill-color": color, "fill-opacity": 0.22 }}
        />
        <Layer
          id="outline-line"
          type="line"
          layout={{ "line-join": "round" }}
          paint={{ "line-color": color, "line-width": 2 }}
        />
      </Source>
      <Source id="rings" type="geojson" data={rings}>
        <Layer id={RING_LAYER} type="fill" paint={{ "fill-opacity": 0 }} />
      </Source>
    </>
  );
}

/** Reshapes `ring`, or draws a new one if there is none. */
export function RingEditor({ ring, onRing }: { ring?: Ring; onRing(ring: Ring): void }) {
  const map = useMap().current!.getMap();
  const drawing = useRef<ReturnType<typeof startDrawing>>(null);
  const report = useEffectEvent(onRing);
  // A layout effect, so that it lets go of the map before the map is taken down.
  useLayoutEffect(() => {
    drawing.current = startDrawing(map, report);
    return drawing.current.stop;
  }, [map]);
  useEffect(() => ring && drawing.current?.reshape(ring), [ring]);
  return null;
}
