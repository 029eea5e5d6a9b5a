import { placeOfStay, type Stay } from "@kvarter/core";
import { useMemo } from "react";
import { hasRules, usePlace, type Place } from "@/shared/place/use-place";

/** The rules behind a stay's figures. Null while the figures are all that the phone has. */
export function useStayPlace(stay: Stay): Place | null {
  const place = usePlace(useMemo(() => placeOfStay(stay), [stay]));
  return place && hasRules(place) && stay.followsRules ? place : null;
}
