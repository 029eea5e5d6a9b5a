import { arrivalStillShown, timesOf, type Instant, type Place } from "@kvarter/core";
import { useState } from "react";

/** The stay's arrival or, with no stay there, that of a car that has just come. */
export function useArrival(place: Place | undefined, now: Instant): Instant {
  const [shown, setShown] = useState(now);
  if (place && shown !== now && !arrivalStillShown(shown, place.timeline, now)) setShown(now);
  return place?.stay ? timesOf(place.stay).arrival : shown;
}
