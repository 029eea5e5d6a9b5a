import { useMemo, useState } from "react";
import type { Size } from "@/hooks/use-size";
import type { Frame } from "@/shared/map/canvas/drawing";
import { LEAST_MAP_HEIGHT } from "./use-sheet-layout";

function useLargest(value: number): number {
  const [largest, setLargest] = useState(value);
  if (value > largest) setLargest(value);
  return largest;
}

/** A phone's map jumps when its padding changes, so it is padded for the most that has covered it. */
export function useFrame(
  { width, height }: Size,
  coveredTop: number,
  coveredBottom: number,
): Frame {
  const [mostTop, mostBottom] = [useLargest(coveredTop), useLargest(coveredBottom)];
  // A banner that has gone gives its room back first, or the middle would lie under the card.
  const top = Math.max(coveredTop, Math.min(mostTop, height - mostBottom - LEAST_MAP_HEIGHT));
  const bottom = Math.min(mostBottom, Math.max(0, height - top - LEAST_MAP_HEIGHT));
  return useMemo(() => ({ width, height, top, bottom }), [width, height, top, bottom]);
}
