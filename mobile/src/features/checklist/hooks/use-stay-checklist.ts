import { buildChecklist, factsOf, isBannedAt, isStandingAt } from "@kvarter/core";
import { isAtStay, limitMayGoOn, planAt, stayAt } from "@kvarter/core";
import type { ChecklistKind, Instant, PlaceRef } from "@kvarter/core";
import { useState } from "react";
import { hasRules, type Place } from "@/shared/place/use-place";
import { useArrival } from "@/shared/stay/use-arrival";
import { useFocus } from "@/state/focus";
import { beginStay, changeStay, toggleTick } from "@/state/stay/actions";
import { useParking, useSession } from "@/state/stay/store";

export type StayChecklistState = NonNullable<ReturnType<typeof useStayChecklist>>;

/**
 * The list for the driver's stay or, until they say that they are parked there, for a car that
 * arrives now. Null where there is nothing to list.
 */
export function useStayChecklist(wanted: PlaceRef, place: Place | undefined, now: Instant) {
  const arrival = useArrival(place, now);
  const { ticks, left } = useParking();
  const session = useSession();
  /** What the driver did that would end a session somewhere else. */
  const [held, setHeld] = useState<{ arrival: Instant; tick?: ChecklistKind } | null>(null);
  if (!place || !hasRules(place) || isBannedAt(place.timeline, now)) return null;

  const plan = planAt(place, arrival);
  const elsewhere = place.stay ? null : session;

  const confirm = (arrivedAt: Instant, tick?: ChecklistKind) => {
    const stay = stayAt(place, arrivedAt, place.stay?.vehicleId ?? place.vehicle?.id ?? null, now);
    if (place.stay) changeStay(place.stay, factsOf(stay));
    else beginStay(stay);
    if (tick) toggleTick(tick);
    setHeld(null);
  };
  const say = (arrivedAt: Instant, tick?: ChecklistKind) =>
    elsewhere ? setHeld({ arrival: arrivedAt, tick }) : confirm(arrivedAt, tick);

  const backSoon = left && limitMayGoOn(left, now) && isAtStay(left.stay, wanted, place.placeIndex);
  return {
    place,
    plan,
    items: buildChecklist(place.timeline, plan),
    ticked: place.stay ? ticks : [],
    /** A stay that was left so lately that its limit may still run. */
    justLeft: backSoon ? left.stay : null,
    replacing: held &&
      elsewhere && {
        session: elsewhere,
        onConfirm: () => confirm(held.arrival, held.tick),
        onClose: () => setHeld(null),
      },
    toggle: (kind: ChecklistKind) => say(arrival, kind),
    setArrival: (arrivedAt: Instant) => say(arrivedAt),
    finish() {
      if (!elsewhere && isStandingAt(wanted.spot, useFocus.getState().fix)) confirm(arrival);
    },
  };
}
