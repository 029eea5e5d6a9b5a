import type { ParkingSession } from "../model/driver.ts";
import { planStay, type Stay } from "../stay/stay.ts";
import { MINUTE_MS, type Instant } from "../time/instant.ts";
import type { Timeline } from "../timeline/timeline.ts";
import { lawfulPeriods } from "./checklist.ts";

/** All that a session keeps of the rules, so that it can be shown without them. */
export interface ParkingTimes extends Pick<Stay, "arrival" | "discTime" | "expiresAt" | "moveBy"> {
  /** The first minute of the stay at which payment is due. */
  paidFrom: Instant | null;
}

type StoredTimes = Pick<
  ParkingSession,
  "startedAt" | "discTime" | "expiresAt" | "moveBy" | "paidFrom"
>;

export function planParking(timeline: Timeline, arrivedAt: Instant): ParkingTimes {
  const stay = planStay(timeline, arrivedAt);
  const { arrival, discTime, expiresAt, moveBy } = stay;
  const paid = lawfulPeriods(timeline, stay).find(({ terms }) => terms.priceRule);
  return { arrival, discTime, expiresAt, moveBy, paidFrom: paid?.start ?? null };
}

export function storedTimes(times: ParkingTimes): StoredTimes {
  const write = (at: Instant | null) => (at === null ? null : new Date(at).toISOString());
  return {
    startedAt: new Date(times.arrival).toISOString(),
    discTime: write(times.discTime),
    expiresAt: write(times.expiresAt),
    moveBy: write(times.moveBy),
    paidFrom: write(times.paidFrom),
  };
}

export function timesOf(session: StoredTimes): ParkingTimes {
  const read = (text: string | null) => (text === null ? null : Date.parse(text));
  return {
    arrival: Date.parse(session.startedAt),
    discTime: read(session.discTime),
    expiresAt: read(session.expiresAt),
    moveBy: read(session.moveBy),
    paidFrom: read(session.paidFrom),
  };
}

export function paymentHasBegun({ paidFrom }: ParkingTimes, now: Instant): boolean {
  return paidFrom !== null && paidFrom <= now;
}

export type ParkingPhase = "open_ended" | "limit_ending" | "running" | "due_soon" | "overdue";

export interface Countdown {
  phase: ParkingPhase;
  /** What the clock counts down to, or up from once it has passed. */
  mark: Instant;
  /** How much of the time is left, from 0 to 1. */
  share: number;
}

/** Only passing `moveBy` is an offence. When the limit's hours end first, the stay goes on. */
export function countdownAt(times: ParkingTimes, leadMinutes: number, now: Instant): Countdown {
  const { arrival, expiresAt, moveBy } = times;
  const until = (mark: Instant) => ({ mark, share: Math.min(1, (mark - now) / (mark - arrival)) });
  if (expiresAt !== null && expiresAt !== moveBy && now < expiresAt) {
    return { phase: "limit_ending", ...until(expiresAt) };
  }
  if (moveBy === null) return { phase: "open_ended", mark: Math.min(arrival, now), share: 1 };
  if (now >= moveBy) return { phase: "overdue", mark: moveBy, share: 0 };
  const soon = moveBy - now <= leadMinutes * MINUTE_MS;
  return { phase: soon ? "due_soon" : "running", ...until(moveBy) };
}

/**
 * The session that a phone shows once it has the server's list. One that the server refused keeps
 * running until the driver starts a newer one, since the car is parked all the same.
 */
export function sessionAfterSync(
  onPhone: ParkingSession | null,
  onServer: readonly ParkingSession[],
): ParkingSession | null {
  const knowsBetter = (own: ParkingSession) =>
    onServer.some(
      ({ id, createdAt }) => id === own.id || Date.parse(createdAt) > Date.parse(own.createdAt),
    );
  if (onPhone && !knowsBetter(onPhone)) return onPhone;
  return onServer.find(({ state }) => state !== "ended") ?? null;
}
