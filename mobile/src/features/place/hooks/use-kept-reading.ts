import { readSignpost, type Spot } from "@kvarter/core";
import { useMemo } from "react";
import { useKeptSignAt } from "@/state/kept-signs";
import { useSurroundings } from "@/state/surroundings";

/** The sign that is kept at a spot, with its rules as if it had just been read there. */
export function useKeptReading(spot: Spot) {
  const kept = useKeptSignAt(spot);
  const { placeIndex } = useSurroundings(spot);
  return useMemo(
    () => kept && { kept, sign: readSignpost(kept.pole, placeIndex.zonesAt(spot)).ruleSet },
    [kept, placeIndex, spot],
  );
}

export type KeptReading = ReturnType<typeof useKeptReading>;
