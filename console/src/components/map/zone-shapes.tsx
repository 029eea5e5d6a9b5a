import type { ZoneFilter } from "@kvarter/core";
import { useQuery } from "@tanstack/react-query";
import { Layer, Source, useMap } from "@vis.gl/react-maplibre";
import type { FilterSpecification } from "maplibre-gl";
import { useMemo } from "react";
import { lists } from "@/services/lists";
import { useViewBounds } from "./backdrop-map";
import { collectionOf } from "./features";
import { colorByKind } from "./map-colors";

export const ZONE_LAYER = "zone-fills";

export function useZonesInView(filter?: ZoneFilter) {
  return useQuery(lists.zoneOutlines(useViewBounds(), filter)).data;
}

interface Props {
  filter?: ZoneFilter;
  markedId?: string;
  hiddenId?: string;
  /** Only for bearings. */
  faint?: boolean;
}

export function ZoneShapes({ filter, markedId = "", hiddenId = "", faint }: Props) {
  const zones = useZonesInView(filter)?.zones;
  const data = useMemo(
    () =>
      collectionOf(zones ?? [], ({ polygon, ...properties }) => ({
        geometry: polygon,
        properties,
      })),
    [zones],
  );
  const map = useMap().current!;
  const labels = map.getLayersOrder().find((id) => map.getLayer(id)?.type === "symbol");
  const color = colorByKind();
  const shown: FilterSpecification = ["!=", ["get", "id"], hiddenId];
  const marked: FilterSpecification = ["==", ["get", "id"], markedId];
  return (
    <Source id="zones" type="geojson" data={data}>
      <Layer
        beforeId={labels}
        id={ZONE_LAYER}
        type="fill"
        filter={shown}
        paint={{ "fill-color": color, "fill-opacity": faint ? 0.04 : 0.12 }}
      />
      <Layer
        beforeId={labels}
        id="zone-lines"
        type="line"
        filter={shown}
        paint={{ "line-color": color, "line-opacity": faint ? 0.35 : 0.8 }}
      />
      <Layer
        beforeId={labels}
        id="marked-fill"
        type="fill"
        filter={marked}
        paint={{ "fill-color": color, "fill-opacity": 0.22 }}
      />
      <Layer
        beforeId={labels}
        id="marked-line"
        type="line"
        filter={marked}
        paint={{ "line-color": color, "line-width": 2.5 }}
      />
    </Source>
  );
}
