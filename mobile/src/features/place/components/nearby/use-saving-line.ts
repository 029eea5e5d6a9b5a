import { MINUTE_MS, USUAL_STAY_MINUTES, adviceFor, placeHere } from "@kvarter/core";
import { useMemo } from "react";
import { usePhrases } from "@/hooks/use-phrases";
import type { CardLine, CardSubject } from "@/shared/place/card-line";
import { placePin } from "@/state/focus";
import { useNearby } from "./use-nearby";

/** A line for when the next two hours are clearly cheaper nearby, or allowed there and not here. */
export function useSavingLine({ place, facts }: CardSubject): CardLine | null {
  const phrases = usePhrases();
  const { spot, stay, sign, mayUseBay } = place;
  const { at, terms } = facts;
  const until = at + USUAL_STAY_MINUTES * MINUTE_MS;
  // The driver has settled on this spot, or there is nothing to compare with.
  const pointless = Boolean(stay ?? sign ?? mayUseBay) || terms.status === "no_data";
  const { question, places } = useNearby(spot, { from: at, until }, !pointless);
  const advice = useMemo(
    () => places && adviceFor(placeHere(place, question), places),
    [place, question, places],
  );
  if (pointless || !advice || (advice.kind === "cheaper" && !advice.clear)) return null;
  return { rank: "saving", ...phrases.advice(advice), onPress: () => placePin(advice.place.point) };
}
