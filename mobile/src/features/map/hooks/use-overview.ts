import { OVERVIEW_METERS_PER_POINT, clustersOfCells, overviewDots } from "@kvarter/core";
import type { Cluster, MapView } from "@kvarter/core";
import { useEffect, useMemo, useState } from "react";
import { zoneCache } from "@/services/zone-cache/running-cache";
import { useCacheState } from "@/services/zone-cache/zone-cache";
import { circleAround, type Area } from "@/shared/map/canvas/drawing";
import { useCatalogueEdition } from "@/state/surroundings";
import { overviewPaint } from "@/theme/map-look";
import { usePalette } from "@/theme/use-palette";

const DOT_CORNERS = 16;
const NONE: Area[] = [];

/** From far out, a dot wherever there is data. No record is read for it. */
export function useOverview(view: MapView): Area[] {
  const palette = usePalette();
  const edition = useCatalogueEdition();
  const [counted, setCounted] = useState<{ edition: unknown; clusters: Cluster[] }>();
  // Dots for only the squares that came first would say that there is no data elsewhere.
  const whole = useCacheState(({ coverage }) => coverage.state === "complete");
  const far = whole && view.metersPerPoint > OVERVIEW_METERS_PER_POINT;
  const due = far && (!counted || counted.edition !== edition);

  useEffect(() => {
    if (!due) return;
    zoneCache()
      .countByCell()
      .then((counts) => setCounted({ edition, clusters: clustersOfCells(counts) }))
      // A cache that cannot be read is rebuilt, which makes a new edition.
      .catch(() => {});
  }, [due, edition]);

  return useMemo(() => {
    if (!far || !counted) return NONE;
    return overviewDots(counted.clusters, view).map((dot) => ({
      key: `overview/${dot.lat}/${dot.lng}`,
      rings: [circleAround(dot, dot.radiusMeters, DOT_CORNERS)],
      ...overviewPaint(palette),
    }));
  }, [far, counted, view, palette]);
}
