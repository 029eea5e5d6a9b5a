import { aimAhead, planParking, planReminder, visitFrom, visitGoesOn } from "@kvarter/core";
import type { Instant, Spot, Timeline } from "@kvarter/core";
import { useState } from "react";
import { usePreferences } from "@/services/preferences";
import { useParking } from "../store";

/** The arrival and reminder that "Park here" would start with. Null without a timeline. */
export function useParkingDraft(spot: Spot, timeline: Timeline | undefined, now: Instant) {
  const remembered = useParking(({ visit }) => visit);
  const leadMinutes = usePreferences((preferences) => preferences.leadMinutes);
  const [wanted, setChoice] = useState({ leadMinutes, remindAtMoveBy: false });
  const [statedArrival, setArrival] = useState<Instant | null>(null);
  // The disc time that the driver has been shown must not move on while they set the disc.
  const [openedAt] = useState(now);
  if (!timeline) return null;

  const visit = [remembered, visitFrom(spot, openedAt)].find(
    (candidate) => candidate && visitGoesOn(candidate, spot, timeline, now),
  );
  const times = planParking(timeline, statedArrival ?? visit?.arrival ?? now);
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
