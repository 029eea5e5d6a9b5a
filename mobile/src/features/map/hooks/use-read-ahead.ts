import { cellsForTaps, type MapView } from "@kvarter/core";
import { useEffect } from "react";
import { readWhenIdle } from "@/state/read-when-idle";
import { useDownloadState } from "@/state/surroundings";

const REST_MS = 300;

/** While the map rests, reads the kerbs in view, so that a tap need not wait for the disk. */
export function useReadAhead(view: MapView) {
  const zonesKnown = useDownloadState(() => cellsForTaps(view)) === "complete";
  useEffect(() => {
    if (zonesKnown) return readWhenIdle(() => cellsForTaps(view), REST_MS);
  }, [view, zonesKnown]);
}
