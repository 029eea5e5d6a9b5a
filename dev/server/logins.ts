import type { Dependencies } from "@kvarter/api/container/container";
import { DAY_MS, TRIAL_DAYS } from "@kvarter/core";

export const LOGINS = {
  trial: "trial@example.com",
  subscribed: "subscribed@example.com",
  expired: "expired@example.com",
  staff: "staff@example.com",
};

/** Opens the account if need be, and moves its dates so that it has this status today. */
export async function setPlan(
  { accounts, driverRecords, now }: Dependencies,
  email: string,
  status: "trial" | "active" | "expired",
) {
  const inDays = (days: number) => new Date(now() + days * DAY_MS).toISOString();
  const { id } = await accounts.open(email);
  await driverRecords.of(id).amendAccount({
    trialEndsAt: inDays(status === "trial" ? TRIAL_DAYS : -TRIAL_DAYS),
    paidUntil: status === "active" ? inDays(365) : null,
  });
}

/** Run at every start, so that each login is what its name says. They sign in by mailed code. */
export async function seedLogins(deps: Dependencies) {
  await setPlan(deps, LOGINS.trial, "trial");
  await setPlan(deps, LOGINS.subscribed, "active");
  await setPlan(deps, LOGINS.expired, "expired");
  await deps.staffRecords.add(LOGINS.staff);
}
