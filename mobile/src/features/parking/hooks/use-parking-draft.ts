import {
  aimAhead,
  arrivalOfStay,
  planParking,
  planReminder,
  visitFrom,
  visitGoesOn,
} from "@kvarter/core";
import type { Instant, Spot, Timeline } from "@kvarter/core";
import { useState } from "react";
import { usePreferences } from "@/services/preferences";
import { useParking } from "@/state/stay/store";

/** The arrival and reminder that "Park here" would start with. Null without a timeline. */
export function useParkingDraft(spot: Spot, timeline: Timeline | undefined, now: Instant) {
  const arrivals = useParking();
  const leadMinutes = usePreferences((preferences) => preferences.leadMinutes);
  const [wanted, setChoice] = useState({ leadMinutes, remindAtMoveBy: false });
  const [statedArrival, setArrival] = useState<Instant | null>(null);
  // The disc time that the driver has been shown must not move on while they set the disc.
  const [openedAt] = useState(now);
  if (!timeline) return null;

  const fresh = visitGoesOn(visitFrom(spot, openedAt), spot, timeline, now) ? openedAt : now;
  const arrival = statedArrival ?? arrivalOfStay(arrivals, spot, timeline, now) ?? fresh;
  const times = planParking(timeline, arrival);
  const choice = aimAhead(times, wanted, now);
  const planned = planReminder(times, choice);
  return {
    times,
    terms: timeline.termsAt(times.arrival),
    choice,
    planned: planned && planned.deadline > now ? planned : null,
    setArrival,
    setChoice,
  };
}
