import { metersBetween } from "../geo/measure.ts";
import type { ParkingSession } from "../model/driver.ts";
import type { LatLng } from "../model/geometry.ts";
import { DAY_MS, HOUR_MS, type Instant } from "../time/instant.ts";
import type { Timeline } from "../timeline/timeline.ts";
import { isBannedAt } from "./checklist.ts";
import { timesOf } from "./session.ts";

/** How far back a driver can put the arrival. */
export const EARLIEST_ARRIVAL_MS = DAY_MS;

const REMEMBERED_MS = HOUR_MS;
/** Room for a position that drifts, and for the walk to the sign or the pay machine. */
const SAME_PLACE_METERS = 75;

/** An arrival that is remembered, so that a limit is not counted afresh at each look at the app. */
export interface Visit {
  spot: LatLng;
  arrival: Instant;
  lapsesAt: Instant;
}

export function visitFrom(spot: LatLng, arrival: Instant): Visit {
  return { spot, arrival, lapsesAt: arrival + REMEMBERED_MS };
}

/** Whether a driver who is at `spot` now is still on that visit. No stay begins in a ban. */
export function visitGoesOn(visit: Visit, spot: LatLng, timeline: Timeline, now: Instant): boolean {
  return (
    now >= visit.arrival &&
    now < visit.lapsesAt &&
    metersBetween(visit.spot, spot) <= SAME_PLACE_METERS &&
    !isBannedAt(timeline, visit.arrival)
  );
}

/**
 * When the driver at `spot` arrived, if that is known. A session counts only until it expires,
 * since drivers forget to say that they have left.
 */
export function arrivalOfStay(
  { visit, session }: { visit: Visit | null; session: ParkingSession | null },
  spot: LatLng,
  timeline: Timeline,
  now: Instant,
): Instant | null {
  if (visit && visitGoesOn(visit, spot, timeline, now)) return visit.arrival;
  if (!session) return null;
  const { arrival, expiresAt } = timesOf(session);
  const parked = { spot: session, arrival, lapsesAt: expiresAt ?? arrival + REMEMBERED_MS };
  return visitGoesOn(parked, spot, timeline, now) ? arrival : null;
}
