import { isBannedAt, limitMayGoOn, remindersAhead } from "@kvarter/core";
import { stayAt, stillParked, timesOf } from "@kvarter/core";
import type { Instant, PlaceRef, ReminderChoice } from "@kvarter/core";
import { useState } from "react";
import { usePreferences } from "@/services/preferences";
import { usePlace, type Place } from "@/shared/place/use-place";
import { useArrival } from "@/shared/stay/use-arrival";
import { park } from "@/state/stay/actions";
import { useParking } from "@/state/stay/store";

/** The place that "Park here" means, and whether the car may have stood there all along. */
export function useParkingPlace(wanted: PlaceRef, now: Instant) {
  const { stay, left } = useParking();
  const [answer, onChange] = useState<boolean | null>(null);
  const orStay = left && limitMayGoOn(left, now) ? left.stay : null;
  const place = usePlace(wanted, { anew: answer === true, orStay });
  const earlier = answer ? (stay ?? orStay) : place?.stay;
  if (!earlier) return { place, hasCarLeft: null };

  const parked = earlier === orStay ? "unknown" : stillParked(earlier, now);
  const value = answer ?? (parked === "unknown" ? null : false);
  return { place, hasCarLeft: parked === "sure" ? null : { stay: earlier, value, onChange } };
}

/** The stay and reminder that "Park here" would start with. Null in a ban. */
export function useParkingDraft(place: Place | undefined, now: Instant) {
  const leadMinutes = usePreferences((preferences) => preferences.leadMinutes);
  const [choice, setChoice] = useState<ReminderChoice>({ leadMinutes, remindAtMoveBy: false });
  const [statedArrival, setArrival] = useState<Instant | null>(null);
  const arrival = useArrival(place, now);
  if (!place || isBannedAt(place.timeline, now)) return null;

  const stay = stayAt(place, statedArrival ?? arrival, place.vehicle?.id ?? null, now);
  const times = timesOf(stay);
  return {
    stay,
    times,
    terms: place.timeline.termsAt(times.arrival),
    choice,
    planned: remindersAhead(times, choice, now)[0] ?? null,
    setArrival,
    setChoice,
    start: (userId: string) => park(userId, stay, choice, place.stay),
  };
}
