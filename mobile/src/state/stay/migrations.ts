import * as v from "valibot";
import { orNull } from "@/services/stored-state";

const firstFormat = v.object({
  session: orNull(v.looseObject({ startedAt: v.string() })),
  visit: orNull(
    v.object({ spot: v.object({ lat: v.number(), lng: v.number() }), arrival: v.number() }),
  ),
  /** The stay is named by its place and arrival. */
  ticks: orNull(v.object({ stay: v.string(), kinds: v.unknown() })),
});

/** They are worked out once the zones have been read. */
const NO_FIGURES = {
  zoneId: null,
  placeLabel: null,
  discTime: null,
  expiresAt: null,
  moveBy: null,
  paidFrom: null,
};

/** Version 1 took a look at the checklist for an arrival. Only one with a tick is a stay. */
export function intoOneStay(stored: Record<string, unknown>) {
  const { session, visit, ticks } = v.parse(firstFormat, stored);
  const arrival = session ? Date.parse(session.startedAt) : visit?.arrival;
  const ticked = ticks?.stay.endsWith(` ${arrival}`) ? ticks.kinds : null;
  const visited = visit && { ...visit.spot, startedAt: new Date(visit.arrival).toISOString() };
  return {
    stay: session ?? (ticked && { ...visited, vehicleId: null, ...NO_FIGURES }),
    ticks: ticked,
    reminders: [stored.reminder],
  };
}
