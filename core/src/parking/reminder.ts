import { LEAD_MINUTES, type LeadMinutes } from "../model/driver.ts";
import type { Stay } from "../stay/stay.ts";
import { MINUTE_MS, type Instant } from "../time/instant.ts";

type Deadlines = Pick<Stay, "expiresAt" | "moveBy">;

export interface ReminderChoice {
  leadMinutes: LeadMinutes;
  remindAtMoveBy: boolean;
}

export interface PlannedReminder {
  about: "move" | "limit_ends";
  deadline: Instant;
  /** If this has passed, the reminder fires at once. */
  fireAt: Instant;
}

/** Null when no limit or ban lies ahead. */
export function planReminder(
  { expiresAt, moveBy }: Deadlines,
  { leadMinutes, remindAtMoveBy }: ReminderChoice,
): PlannedReminder | null {
  if (expiresAt === null) return null;
  const deadline = remindAtMoveBy ? (moveBy ?? expiresAt) : expiresAt;
  return {
    about: deadline === moveBy ? "move" : "limit_ends",
    deadline,
    fireAt: deadline - leadMinutes * MINUTE_MS,
  };
}

/** The times that a reminder can still be aimed at: the expiry, then `moveBy` if that is later. */
export function deadlinesAhead({ expiresAt, moveBy }: Deadlines, now: Instant): Instant[] {
  if (expiresAt === null) return [];
  return [...new Set([expiresAt, moveBy ?? expiresAt])].filter((deadline) => deadline > now);
}

/** Once the expiry has passed, only `moveBy` is left to aim at. */
export function aimAhead(stay: Deadlines, choice: ReminderChoice, now: Instant): ReminderChoice {
  const expired = stay.expiresAt !== null && stay.expiresAt <= now;
  return { leadMinutes: choice.leadMinutes, remindAtMoveBy: choice.remindAtMoveBy || expired };
}

/** The longest lead that would not fire at once, if there is one. */
export function longestLeadLeft(deadline: Instant, now: Instant): LeadMinutes | null {
  return LEAD_MINUTES.findLast((lead) => deadline - lead * MINUTE_MS > now) ?? null;
}
