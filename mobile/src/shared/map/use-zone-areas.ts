import { cellsInView, movedBy, shapesInView } from "@kvarter/core";
import type { MapView, Position, Spot } from "@kvarter/core";
import { useMemo } from "react";
import { useCells } from "@/state/surroundings";
import { accuracyPaint, emphasisPaint, zonePaint } from "@/theme/map-look";
import { size } from "@/theme/tokens";
import { usePalette } from "@/theme/use-palette";
import type { Area } from "./canvas/drawing";

const CIRCLE_CORNERS = 64;

function circleAround(spot: Spot, meters: number): Position[] {
  return Array.from({ length: CIRCLE_CORNERS + 1 }, (_, corner) => {
    const angle = (2 * Math.PI * corner) / CIRCLE_CORNERS;
    const { lat, lng } = movedBy(spot, meters * Math.cos(angle), meters * Math.sin(angle));
    return [lng, lat];
  });
}

/** The zones in view, and highlights for the zone at the spot and for the spot's accuracy. */
export function useZoneAreas(view: MapView, spot: Spot | null) {
  const palette = usePalette();
  const { placeIndex } = useCells(useMemo(() => cellsInView(view), [view]));
  const shapes = useMemo(() => shapesInView(placeIndex, view), [placeIndex, view]);
  const zones = useMemo(
    () =>
      shapes.map(({ key, rings, zone, kerb }): Area => {
        return { key, rings, ...zonePaint(palette, zone.kind, kerb) };
      }),
    [shapes, palette],
  );

  const current = spot && placeIndex.zonesAt(spot)[0];
  const unsure = (spot?.accuracyMeters ?? 0) / view.metersPerPoint > size.tile / 2 ? spot : null;
  const highlights = useMemo(() => {
    const areas = shapes
      .filter(({ zone }) => zone === current)
      .map(({ key, rings, zone }): Area => ({ key, rings, ...emphasisPaint(palette, zone.kind) }));
    if (!unsure?.accuracyMeters) return areas;
    const rings = [circleAround(unsure, unsure.accuracyMeters)];
    return [...areas, { key: "accuracy", rings, ...accuracyPaint(palette) }];
  }, [shapes, current, unsure, palette]);

  return { placeIndex, shapes, zones, highlights };
}
