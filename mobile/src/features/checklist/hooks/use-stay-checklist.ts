import { arrivalOfStay, buildChecklist, stayFrom, visitFrom } from "@kvarter/core";
import type { ChecklistKind, Instant, Spot } from "@kvarter/core";
import { useEffect, useState } from "react";
import type { Place } from "@/shared/place/use-place";
import { useParking } from "@/state/stay/store";

/** The list for the stay that the driver is on, or for one that begins now. */
export function useStayChecklist(spot: Spot, { name, timeline }: Place, now: Instant) {
  const [visit, setVisit] = useState(() =>
    visitFrom(spot, arrivalOfStay(useParking.getState(), spot, timeline, now) ?? now),
  );
  useEffect(() => void useParking.setState({ visit }), [visit]);

  const { ticks, ...arrivals } = useParking();
  const stay = stayFrom(arrivals, spot, timeline, visit.arrival);
  const stayName = `${name} ${visit.arrival}`;
  const ticked = ticks?.stay === stayName ? ticks.kinds : [];

  return {
    stay,
    items: buildChecklist(timeline, stay),
    ticked,
    toggle(kind: ChecklistKind) {
      const kinds = ticked.includes(kind)
        ? ticked.filter((other) => other !== kind)
        : [...ticked, kind];
      useParking.setState({ ticks: { stay: stayName, kinds } });
    },
    setArrival: (arrival: Instant) => setVisit({ ...visitFrom(spot, now), arrival }),
  };
}
