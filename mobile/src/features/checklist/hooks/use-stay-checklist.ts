import { buildChecklist, visitFrom, visitGoesOn } from "@kvarter/core";
import type { ChecklistItem, Instant, Spot } from "@kvarter/core";
import { useEffect, useState } from "react";
import { useParking } from "@/features/parking/store";
import type { Place } from "@/features/place/hooks/use-place";

/** The list for the stay that the driver is on, or for one that begins now. */
export function useStayChecklist(spot: Spot, { name, timeline }: Place, now: Instant) {
  const [visit, setVisit] = useState(() => {
    const remembered = useParking.getState().visit;
    if (remembered && visitGoesOn(remembered, spot, timeline, now)) return remembered;
    return { ...visitFrom(spot, now), ticks: [] };
  });
  useEffect(() => void useParking.setState({ visit }), [visit]);

  // A tick is for one time at one place: it does not stand for another disc time or the next zone.
  const tickOf = ({ kind, at }: ChecklistItem) => `${name} ${kind} ${at}`;
  const isTicked = (item: ChecklistItem) => visit.ticks.includes(tickOf(item));

  return {
    arrival: visit.arrival,
    items: buildChecklist(timeline, visit.arrival),
    isTicked,
    toggle(item: ChecklistItem) {
      const others = visit.ticks.filter((tick) => tick !== tickOf(item));
      setVisit({ ...visit, ticks: isTicked(item) ? others : [...others, tickOf(item)] });
    },
    setArrival: (arrival: Instant) => setVisit({ ...visit, ...visitFrom(spot, now), arrival }),
  };
}
