import { NATIONAL_CELL, PlaceIndex, cellsAround, type Operator, type Spot } from "@kvarter/core";
import { useEffect, useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { combine, contentsOf } from "@/services/zone-cache/records";
import { zoneCache } from "@/services/zone-cache/running-cache";
import { coverageOf, storedCoverage, useCacheState } from "@/services/zone-cache/zone-cache";
import type { Coverage } from "@/services/zone-cache/zone-cache";

export interface Surroundings {
  /** Empty unless the coverage is complete. */
  placeIndex: PlaceIndex;
  operators: ReadonlyMap<string, Operator>;
  coverage: Coverage;
  retry(): void;
}

const NOWHERE = new PlaceIndex([]);

const retry = () => void zoneCache().sync();

/** What has been read so far of the named cells. It stays the same object while they do. */
export function useCells(names: string[]) {
  useEffect(() => zoneCache().hold(names), [names]);
  const contents = useCacheState(useShallow(({ cells }) => contentsOf(cells, names)));
  return useMemo(() => combine(contents), [contents]);
}

/** "complete" once the cells are whole on the phone, and until then why they are not. */
export function useDownloadState(names: () => string[]): Coverage["state"] {
  return useCacheState((state) => storedCoverage(state, names).state);
}

export function useSpotDownload(spot: Spot | null): Coverage["state"] {
  return useDownloadState(() => (spot ? cellsAround(spot) : []));
}

/** Changes with every sync that brings anything, since that reads all cells anew. */
export function useCatalogueEdition(): unknown {
  return useCacheState(({ cells }) => cells.get(NATIONAL_CELL));
}

/** All that the phone knows at and near a spot. Without one, nothing is read. */
export function useSurroundings(spot: Spot | null): Surroundings {
  const { lat, lng, accuracyMeters } = spot ?? {};
  const names = useMemo(
    () => (lat === undefined || lng === undefined ? [] : cellsAround({ lat, lng, accuracyMeters })),
    [lat, lng, accuracyMeters],
  );
  const { placeIndex, operators } = useCells(names);
  const coverage = useCacheState((state) => coverageOf(state, names));
  return {
    placeIndex: coverage.state === "complete" ? placeIndex : NOWHERE,
    operators,
    coverage,
    retry,
  };
}
