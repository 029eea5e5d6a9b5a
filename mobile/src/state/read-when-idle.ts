import { chunk } from "es-toolkit/array";
import { zoneCache } from "@/services/zone-cache/running-cache";

/** Few enough that a tap never waits long behind them. */
const CELLS_AT_A_TIME = 60;

/** After a rest, names and reads cells that no card is waiting for. The returned function calls it off. */
export function readWhenIdle(
  nameCells: () => string[],
  restMs: number,
  onRead?: (names: string[]) => void,
) {
  let wanted = true;
  const timer = setTimeout(async () => {
    const names = nameCells();
    // The last round is for any that the cache has let go meanwhile.
    for (const cells of [...chunk(names, CELLS_AT_A_TIME), names]) {
      if (wanted) await zoneCache().load(cells);
    }
    if (wanted) onRead?.(names);
  }, restMs);
  return () => {
    wanted = false;
    clearTimeout(timer);
  };
}
