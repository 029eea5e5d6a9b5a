import { metersBetween } from "../geo/measure.ts";
import type { ParkingSession } from "../model/driver.ts";
import type { LatLng } from "../model/geometry.ts";
import { planStay, type Stay } from "../stay/stay.ts";
import { DAY_MS, HOUR_MS, type Instant } from "../time/instant.ts";
import type { Timeline } from "../timeline/timeline.ts";
import { isBannedAt } from "./checklist.ts";
import { timesOf } from "./session.ts";

/** How far back a driver can put the arrival. */
export const EARLIEST_ARRIVAL_MS = DAY_MS;

const REMEMBERED_MS = HOUR_MS;
/** Longer past its time, a session is taken for one that the driver forgot to end. */
const OVERDUE_MS = 12 * HOUR_MS;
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

/** What the phone remembers of where the driver has parked. */
export interface Arrivals {
  visit: Visit | null;
  session: ParkingSession | null;
}

export const NO_ARRIVALS: Arrivals = { visit: null, session: null };

/** When the driver at `spot` arrived, if that is known. */
export function arrivalOfStay(
  { visit, session }: Arrivals,
  spot: LatLng,
  timeline: Timeline,
  now: Instant,
): Instant | null {
  if (visit && visitGoesOn(visit, spot, timeline, now)) return visit.arrival;
  if (!session) return null;
  const { arrival, expiresAt, moveBy } = timesOf(session);
  const lapsesAt = moveBy === null ? (expiresAt ?? arrival + REMEMBERED_MS) : moveBy + OVERDUE_MS;
  return visitGoesOn({ spot: session, arrival, lapsesAt }, spot, timeline, now) ? arrival : null;
}

/** A stay that never outlasts its own session, which may come from a sign stricter than the zone. */
export function stayFrom(
  { session }: Arrivals,
  spot: LatLng,
  timeline: Timeline,
  arrivedAt: Instant,
): Stay {
  const stay = planStay(timeline, arrivedAt);
  if (!session || metersBetween(session, spot) > SAME_PLACE_METERS) return stay;
  const { arrival, discTime, expiresAt, moveBy } = timesOf(session);
  const stricter = moveBy !== null && moveBy < (stay.moveBy ?? Infinity);
  if (arrival !== stay.arrival || !stricter) return stay;
  const limitEndsAt = expiresAt === moveBy ? null : expiresAt;
  return { arrival, discTime, expiresAt, moveBy, moveReason: "limit", limitEndsAt };
}
