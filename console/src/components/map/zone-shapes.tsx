import { ZONE_SLOTS, type ZoneFilter } from "@kvarter/core";
import { useQuery } from "@tanstack/react-query";
import { Layer, Source, useMap } from "@vis.gl/react-maplibre";
import type { ExpressionSpecification, FilterSpecification } from "maplibre-gl";
import { useLayoutEffect, useMemo } from "react";
import { lists } from "@/services/lists";
import { useViewBounds } from "./backdrop-map";
import { featureCollection } from "./feature-collection";
import { colorByKind } from "./map-colors";

export const ZONE_LAYER = "zone-fills";

function ifMarked(marked: number, other: number): ExpressionSpecification {
  return ["case", ["boolean", ["feature-state", "marked"], false], marked, other];
}

export function useZonesInView(filter?: ZoneFilter) {
  return useQuery(lists.zoneOutlines(useViewBounds(), filter)).data;
}

interface Props {
  filter?: ZoneFilter;
  markedId?: string;
  hiddenId?: string;
  /** Only to show what lies around. */
  faint?: boolean;
}

export function ZoneShapes({ filter, markedId, hiddenId = "", faint }: Props) {
  const zones = useZonesInView(filter)?.zones;
  const data = useMemo(
    () =>
      featureCollection(zones ?? [], ({ polygon, ...properties }) => ({
        geometry: polygon,
        properties,
      })),
    [zones],
  );
  const map = useMap().current!;
  const color = colorByKind();
  const shown: FilterSpecification = ["!=", ["get", "id"], hiddenId];

  // A feature's state changes without the shapes being cut into tiles again, unlike a filter.
  useLayoutEffect(() => {
    if (!markedId || !map.getSource("zones")) return;
    const feature = { source: "zones", id: markedId };
    map.setFeatureState(feature, { marked: true });
    return () => void map.setFeatureState(feature, { marked: false });
  }, [map, markedId]);

  return (
    <Source id="zones" type="geojson" data={data} promoteId="id">
      <Layer
        id={ZONE_LAYER}
        type="fill"
        beforeId={ZONE_SLOTS.fills}
        filter={shown}
        paint={{ "fill-color": color, "fill-opacity": ifMarked(0.32, faint ? 0.04 : 0.12) }}
      />
      <Layer
        id="zone-lines"
        type="line"
        beforeId={ZONE_SLOTS.lines}
        filter={shown}
        paint={{
          "line-color": color,
          "line-opacity": faint ? 0.35 : 0.85,
          "line-width": ifMarked(2.5, 1),
        }}
      />
    </Source>
  );
}
