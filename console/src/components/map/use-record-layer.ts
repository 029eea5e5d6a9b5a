import { useNavigate } from "@tanstack/react-router";
import type { MapLayerMouseEvent, MapProps } from "@vis.gl/react-maplibre";
import { useState } from "react";

/** What is drawn last, such as the smallest zone, comes first. */
const recordUnder = ({ features }: MapLayerMouseEvent) =>
  features?.[0]?.properties as { id: string; name: string } | undefined;

/** Makes the records that a layer draws act as links to their pages. */
export function useRecordLayer(
  layerId: string,
  to: "/zones/$id" | "/car-parks/$id" | "/reports/$id",
) {
  const navigate = useNavigate();
  const [hovered, setHovered] = useState<ReturnType<typeof recordUnder>>();
  const mapProps: MapProps = {
    interactiveLayerIds: [layerId],
    cursor: hovered && "pointer",
    onMouseOut: () => setHovered(undefined),
    onMouseMove(event) {
      const record = recordUnder(event);
      if (record?.id !== hovered?.id) setHovered(record);
    },
    onClick(event) {
      const id = recordUnder(event)?.id;
      if (id) void navigate({ to, params: { id } });
    },
  };
  return { hovered, mapProps };
}
