import { hasPlan } from "@kvarter/core";
import { useUser } from "@/features/account/store";
import { useNow } from "@/hooks/use-now";

/** Follows the clock, so a trial ends on time without a word from the server. */
export function useHasPlan(): boolean {
  return hasPlan(useUser(), useNow());
}
