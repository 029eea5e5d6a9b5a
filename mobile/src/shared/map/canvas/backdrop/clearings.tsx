import { LABEL } from "@kvarter/core";
import { Layer, Source, useMap } from "@vis.gl/react-maplibre";
import { useEffect } from "react";
import { riseOf, type Mark } from "../drawing";

const IMAGE_PREFIX = "clearing-";

/**
 * Keeps the map's names from under our labels. MapLibre does not know of those, so each gets a
 * blank icon of its size, which names give way to.
 */
export function Clearings({ marks }: { marks: Mark[] }) {
  const map = useMap().current!.getMap();
  useEffect(() => {
    map.setMissingStyleImageResolver((name) => {
      if (!name.startsWith(IMAGE_PREFIX) || map.hasImage(name)) return;
      const [width, height] = [Number(name.slice(IMAGE_PREFIX.length)), LABEL.height];
      map.addImage(name, { width, height, data: new Uint8Array(4 * width * height) });
    });
  }, [map]);

  const features = marks
    .filter(({ width }) => width)
    .map((mark) => ({
      type: "Feature" as const,
      geometry: { type: "Point" as const, coordinates: [mark.point.lng, mark.point.lat] },
      properties: { image: IMAGE_PREFIX + Math.round(mark.width!), offset: [0, -riseOf(mark)] },
    }));
  return (
    <Source id="clearings" type="geojson" data={{ type: "FeatureCollection", features }}>
      <Layer
        id="clearings"
        type="symbol"
        layout={{
          "icon-image": ["get", "image"],
          "icon-offset": ["get", "offset"],
          "icon-allow-overlap": true,
          "icon-padding": 0,
        }}
      />
    </Source>
  );
}
