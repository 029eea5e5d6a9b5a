import { MINUTE_MS, dropSeconds, roundUpToQuarter, type Instant } from "../time/instant.ts";
import { HORIZON_MS, type Timeline } from "../timeline/timeline.ts";

/** What the rules make of an arrival. */
export interface StayPlan {
  arrival: Instant;
  /** What to set the disc to, if one is needed before the car must move. */
  discTime: Instant | null;
  /** The first minute at which standing there is unlawful. The arrival itself during a ban. */
  moveBy: Instant | null;
  moveReason: "ban" | "limit" | null;
  /** When the limit in force on arrival stops applying, if that comes before `moveBy`. */
  limitEndsAt: Instant | null;
  /** `limitEndsAt` or else `moveBy`. Null when nothing lies ahead, and when arriving in a ban. */
  expiresAt: Instant | null;
}

/** The horizon moves on with the clock, for a car that stands for weeks. */
export const horizonOf = (arrival: Instant, now: Instant) =>
  dropSeconds(Math.max(arrival, now)) + HORIZON_MS;

export function planStay(timeline: Timeline, arrivedAt: Instant, now = arrivedAt): StayPlan {
  const arrival = dropSeconds(arrivedAt);
  const limitedOnArrival = timeline.termsAt(arrival).maxMinutes !== null;
  const rules = timeline.ruleSets.flatMap((ruleSet) => ruleSet.rules);
  const limits = new Set(rules.flatMap((rule) => rule.maxMinutes ?? []));
  // Each limit is counted over the unbroken stretch in which it, or a shorter one, is in force.
  const deadlines = new Map<number, Instant>();
  let discTime: Instant | null = null;
  let limitEndsAt: Instant | null = null;
  let move: Pick<StayPlan, "moveBy" | "moveReason"> = { moveBy: null, moveReason: null };

  for (const { start, end, terms } of timeline.periods(arrival, horizonOf(arrival, now))) {
    if (terms.status === "no_parking") {
      move = { moveBy: start, moveReason: "ban" };
      break;
    }
    const countedFrom = terms.discRequired ? roundUpToQuarter(start) : start;
    for (const limit of limits) {
      if (terms.maxMinutes === null || terms.maxMinutes > limit) deadlines.delete(limit);
      else if (!deadlines.has(limit)) deadlines.set(limit, countedFrom + limit * MINUTE_MS);
    }
    const deadline = Math.min(...deadlines.values());
    if (terms.discRequired && start < deadline) discTime ??= countedFrom;
    if (limitedOnArrival && terms.maxMinutes === null) limitEndsAt ??= start;
    if (deadline < end) {
      move = { moveBy: deadline, moveReason: "limit" };
      break;
    }
  }

  const expiresAt = move.moveBy === arrival ? null : (limitEndsAt ?? move.moveBy);
  return { arrival, discTime, ...move, limitEndsAt, expiresAt };
}
