import type { LatLng } from "@kvarter/core";
import { Layer, Source } from "@vis.gl/react-maplibre";
import { useMemo } from "react";
import { featureCollection } from "./feature-collection";
import { mapColor } from "./map-colors";

export const DOT_LAYER = "dots";

export function Dots({ pins }: { pins?: { id: string; name: string; location: LatLng }[] }) {
  const data = useMemo(
    () =>
      featureCollection(pins ?? [], ({ id, name, location: { lat, lng } }) => ({
        geometry: { type: "Point", coordinates: [lng, lat] },
        properties: { id, name },
      })),
    [pins],
  );
  return (
    <Source id="dots" type="geojson" data={data}>
      <Layer
        id={DOT_LAYER}
        type="circle"
        paint={{
          "circle-radius": ["interpolate", ["linear"], ["zoom"], 8, 4, 14, 9],
          "circle-color": mapColor("primary"),
          "circle-stroke-color": mapColor("primary-foreground"),
          "circle-stroke-width": 1.5,
        }}
      />
    </Source>
  );
}
