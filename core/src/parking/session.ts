import type { ParkingSession } from "../model/driver.ts";
import { MINUTE_MS, type Instant } from "../time/instant.ts";
import { timesOf, type ParkingTimes } from "./times.ts";

export type ParkingPhase =
  "open_ended" | "unsure" | "limit_ending" | "running" | "due_soon" | "overdue";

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

/** Where the rules are in doubt, counting down to a time far ahead would read as leave to stay. */
export function countdownOf(session: ParkingSession, now: Instant): Countdown {
  const times = timesOf(session);
  const countdown = countdownAt(times, session.leadMinutes, now);
  const underLimit = session.terms[0]?.maxMinutes && now < (times.expiresAt ?? 0);
  const calm = countdown.phase === "running" || countdown.phase === "open_ended";
  if (session.doubt !== "rules" || underLimit || !calm) return countdown;
  return { phase: "unsure", mark: Math.min(times.arrival, now), share: 1 };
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
