import { hasPlan, userSchema, type User } from "@kvarter/core";
import * as v from "valibot";
import { useNow } from "@/hooks/use-now";
import { createState } from "@/services/app-state";
import { createStoredState, orNull } from "@/services/stored-state";
import { useWriteQueue } from "@/services/write-queue";

export const useAccount = createStoredState("account", {
  fields: {
    /** Whose vehicles, parking and queued writes this phone holds. */
    user: orNull(userSchema),
    /** Proof of a purchase that the server has yet to see. */
    receipt: orNull(v.string()),
  },
});

/** Kept apart so that it never reaches plain storage. A user without one must sign in again. */
export const useToken = createState<{ token: string | null }>({ token: null });

/** The last known user, also while offline or waiting to sign in again. */
export function useUser() {
  return useAccount((account) => account.user);
}

/** Follows the clock, so a trial ends on time without a word from the server. */
export function useHasPlan(): boolean {
  return hasPlan(useUser(), useNow());
}

export function useMustSignInAgain(): boolean {
  const hasToken = useToken(({ token }) => token !== null);
  return useUser() !== null && !hasToken;
}

export function useHasUnsentChanges(): boolean {
  const queued = useWriteQueue(
    ({ writes, held, postponed }) => writes.length + held.length + postponed.length > 0,
  );
  return useAccount(({ receipt }) => receipt !== null) || queued;
}

/** Calls back once, when the user or their active vehicle next changes. */
export function onUserChange(listener: () => void) {
  const stop = useAccount.subscribe(({ user }, { user: before }) => {
    if (user?.id === before?.id && user?.activeVehicleId === before?.activeVehicleId) return;
    stop();
    listener();
  });
}

/** Changes the phone's copy only. The next sync has the last word. */
export function updateUser(change: Partial<User>) {
  useAccount.setState(({ user }) => ({ user: user && { ...user, ...change } }));
}
