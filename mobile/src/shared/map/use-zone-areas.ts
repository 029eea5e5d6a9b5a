import { cellsInView, lookOf, mapReader, shapesInView } from "@kvarter/core";
import type { Instant, MapShape, MapView, Spot } from "@kvarter/core";
import { useMemo } from "react";
import { useSteady } from "@/hooks/use-steady";
import { useCells, useDownloadState } from "@/state/surroundings";
import { useActiveVehicle } from "@/state/vehicles/store";
import { accuracyPaint, emphasisPaint, zonePaint } from "@/theme/map-look";
import { size } from "@/theme/tokens";
import { usePalette } from "@/theme/use-palette";
import { circleAround, type Area } from "./canvas/drawing";

const NOTHING_TO_LABEL: MapShape[] = [];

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
  const cells = useMemo(() => cellsInView(view), [view]);
  const { placeIndex } = useCells(cells);
  const download = useDownloadState(() => cells);
  // A zone that has yet to come may put a price or a ban on ground that looks free without it.
  const whole = download === "complete";
  const shapes = useMemo(() => shapesInView(placeIndex, view), [placeIndex, view]);
  const read = useMemo(() => mapReader(at, until, vehicle), [at, until, vehicle]);
  const drawn = useMemo(
    () =>
      shapes
        .map((shape) => ({ ...shape, look: lookOf(shape, placeIndex, read) }))
        .filter(({ look }) => whole || look.color !== "free"),
    [shapes, placeIndex, read, whole],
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

  return {
    placeIndex,
    shapes: whole ? shapes : NOTHING_TO_LABEL,
    read,
    download,
    zones: useSteady(zones),
    highlights: useSteady(highlights),
  };
}
