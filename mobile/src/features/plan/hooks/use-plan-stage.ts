import { hasPlan, TRIAL_DAYS, trialDaysLeft } from "@kvarter/core";
import { useNow } from "@/hooks/use-now";
import { useUser } from "@/state/account/store";
import type { ToneName } from "@/theme/tokens";

const LAST_DAYS = 5;

interface PlanStage {
  /** "offer" is for a driver who is not signed in, and may still have the free month to come. */
  stage: "offer" | "trial" | "trialOver" | "subscribed" | "lapsed";
  daysLeft: number;
  tone: ToneName;
}

/** Where the driver stands with the plan, for the screens that say so. */
export function usePlanStage(): PlanStage {
  const user = useUser();
  const now = useNow();
  if (!user) return { stage: "offer", daysLeft: TRIAL_DAYS, tone: "accent" };
  if (!hasPlan(user, now)) {
    return { stage: user.hasSubscribed ? "lapsed" : "trialOver", daysLeft: 0, tone: "neutral" };
  }
  if (user.planStatus === "active") return { stage: "subscribed", daysLeft: 0, tone: "good" };
  const daysLeft = trialDaysLeft(user, now);
  return { stage: "trial", daysLeft, tone: daysLeft > LAST_DAYS ? "accent" : "caution" };
}
