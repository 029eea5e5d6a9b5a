import { cellsInView, lookOf, mapReader, shapesInView } from "@kvarter/core";
import type { Instant, MapView, Spot } from "@kvarter/core";
import { useMemo } from "react";
import { useSteady } from "@/hooks/use-steady";
import { useCells } from "@/state/surroundings";
import { useActiveVehicle } from "@/state/vehicles/store";
import { accuracyPaint, emphasisPaint, zonePaint } from "@/theme/map-look";
import { size } from "@/theme/tokens";
import { usePalette } from "@/theme/use-palette";
import { circleAround, type Area } from "./canvas/drawing";

interface Options {
  at: Instant;
  /** The end of a chosen stay. */
  until?: Instant | null;
  /** For a small map, whose streets matter more than its zones. */
  faint?: boolean;
}

/** The zones in view, and highlights for the zone at the spot and for the spot's accuracy. */
export function useZoneAreas(
  view: MapView,
  spot: Spot | null,
  { at, until = null, faint }: Options,
) {
  const palette = usePalette();
  const vehicle = useActiveVehicle();
  const { placeIndex } = useCells(useMemo(() => cellsInView(view), [view]));
  const shapes = useMemo(() => shapesInView(placeIndex, view), [placeIndex, view]);
  const read = useMemo(() => mapReader(at, until, vehicle), [at, until, vehicle]);
  const drawn = useMemo(
    () => shapes.map((shape) => ({ ...shape, look: lookOf(shape, placeIndex, read) })),
    [shapes, placeIndex, read],
  );
  const zones = useMemo(
    () => drawn.map(({ key, rings, look }) => ({ key, rings, ...zonePaint(palette, look, faint) })),
    [drawn, palette, faint],
  );

  const currentId = spot && placeIndex.zonesAt(spot)[0]?.id;
  const unsure = (spot?.accuracyMeters ?? 0) / view.metersPerPoint > size.tile / 2 ? spot : null;
  const highlights = useMemo(() => {
    const areas = drawn
      .filter(({ zone }) => zone.id === currentId)
      .map(({ key, rings, look }): Area => ({ key, rings, ...emphasisPaint(palette, look) }));
    if (!unsure?.accuracyMeters) return areas;
    const rings = [circleAround(unsure, unsure.accuracyMeters)];
    return [...areas, { key: "accuracy", rings, ...accuracyPaint(palette) }];
  }, [drawn, currentId, unsure, palette]);

  return { placeIndex, shapes, read, zones: useSteady(zones), highlights: useSteady(highlights) };
}
