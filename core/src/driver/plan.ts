import type { PlanStatus, User } from "../model/driver.ts";
import { DAY_MS, type Instant } from "../time/instant.ts";

export const TRIAL_DAYS = 30;

type Plan = Pick<User, "planStatus" | "trialEndsAt">;

/** A day that has begun counts as a day left. */
export function trialDaysLeft({ trialEndsAt }: Pick<User, "trialEndsAt">, now: Instant): number {
  const days = Math.ceil((Date.parse(trialEndsAt) - now) / DAY_MS);
  return Math.min(Math.max(days, 0), TRIAL_DAYS);
}

export function planStatusAt(
  account: { trialEndsAt: string; paidUntil: string | null },
  now: Instant,
): PlanStatus {
  if (account.paidUntil && Date.parse(account.paidUntil) > now) return "active";
  return trialDaysLeft(account, now) > 0 ? "trial" : "expired";
}

/** Looks at the clock too, since a phone may hold a status from before the trial ran out. */
export function hasPlan(user: Plan | null | undefined, now: Instant): boolean {
  if (user?.planStatus === "trial") return trialDaysLeft(user, now) > 0;
  return user?.planStatus === "active";
}
