import { cellsForTaps, type MapView } from "@kvarter/core";
import { chunk } from "es-toolkit/array";
import { useEffect } from "react";
import { zoneCache } from "@/services/zone-cache/running-cache";
import { useCacheState } from "@/services/zone-cache/zone-cache";

/** Few enough that a tap never waits long behind them. */
const CELLS_AT_A_TIME = 60;
const REST_MS = 300;

/** While the map rests, reads the kerbs in view, so that a tap need not wait for the disk. */
export function useReadAhead(view: MapView) {
  const zonesKnown = useCacheState(({ coverage }) => coverage.state === "complete");
  useEffect(() => {
    if (!zonesKnown) return;
    let wanted = true;
    const timer = setTimeout(async () => {
      for (const cells of chunk(cellsForTaps(view), CELLS_AT_A_TIME)) {
        if (wanted) await zoneCache().load(cells);
      }
    }, REST_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [view, zonesKnown]);
}
