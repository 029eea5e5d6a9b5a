import { LEAD_MINUTES, type LeadMinutes, type ParkingSession } from "../model/driver.ts";
import { MINUTE_MS, type Instant } from "../time/instant.ts";
import { timeOf, type ParkingTimes } from "./times.ts";

export type ReminderChoice = Pick<ParkingSession, "leadMinutes" | "remindAtMoveBy"> &
  Partial<Pick<ParkingSession, "paidUntil" | "paymentStartsAt">>;

export interface PlannedReminder {
  about: "move" | "limit_ends" | "paid_time_ends" | "payment_starts";
  deadline: Instant;
  /** If this has passed, the reminder fires at once. */
  fireAt: Instant;
}

/** Each time that a session's reminder sounds, soonest first. None with no limit or ban ahead. */
export function planReminders(
  { expiresAt, moveBy }: Pick<ParkingTimes, "expiresAt" | "moveBy">,
  { leadMinutes, remindAtMoveBy, paidUntil = null, paymentStartsAt = null }: ReminderChoice,
): PlannedReminder[] {
  const planned: PlannedReminder[] = [];
  function add(about: PlannedReminder["about"], deadline: Instant | null) {
    // Nothing is said about a time at which the car must be gone.
    if (deadline === null || deadline > (moveBy ?? Infinity)) return;
    if (planned.some((other) => other.deadline === deadline)) return;
    planned.push({ about, deadline, fireAt: deadline - leadMinutes * MINUTE_MS });
  }
  if (expiresAt !== null) add("move", moveBy);
  if (!remindAtMoveBy || moveBy === null) add("limit_ends", expiresAt);
  add("paid_time_ends", timeOf(paidUntil));
  add("payment_starts", timeOf(paymentStartsAt));
  return planned.sort((a, b) => a.deadline - b.deadline);
}

export function remindersAhead(times: ParkingTimes, choice: ReminderChoice, now: Instant) {
  return planReminders(times, choice).filter(({ deadline }) => deadline > now);
}

/** Whether the limit's hours have yet to end, and will before the car must move. */
export function limitEndsFirst({ expiresAt, moveBy }: ParkingTimes, now: Instant): boolean {
  return expiresAt !== null && expiresAt !== moveBy && now < expiresAt;
}

/** The longest lead that would not fire at once, if there is one. */
export function longestLeadLeft(deadline: Instant, now: Instant): LeadMinutes | null {
  return LEAD_MINUTES.findLast((lead) => deadline - lead * MINUTE_MS > now) ?? null;
}
