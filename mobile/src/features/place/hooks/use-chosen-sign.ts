import { keptSignsNear, readSignpost, type KeptSign, type Spot } from "@kvarter/core";
import { uniqWith } from "es-toolkit/array";
import { isEqual } from "es-toolkit/predicate";
import { useMemo, useState } from "react";
import { useKeptSigns } from "@/state/kept-signs";
import { useSurroundings } from "@/state/surroundings";

/** The kept signs around a spot, and the rules of the chosen one as if it had just been read there. */
export function useChosenSign(spot: Spot) {
  const near = keptSignsNear(useKeptSigns().kept, spot);
  const [chosen, choose] = useState<KeptSign | null>(null);
  const { placeIndex } = useSurroundings(chosen && spot);
  // Back at the sign another day, the driver is asked again.
  if (chosen && !near.includes(chosen)) choose(null);
  const sign = useMemo(
    () => chosen && readSignpost(chosen.pole, placeIndex.zonesAt(spot)).ruleSet,
    [chosen, placeIndex, spot],
  );
  return { offered: uniqWith(near, (a, b) => isEqual(a.pole, b.pole)), sign, choose };
}

export type ChosenSign = ReturnType<typeof useChosenSign>;
