import type { User } from "@kvarter/core";
import { create } from "zustand";
import { createStoredState } from "@/services/stored-state";

interface Account {
  /** Whose vehicles, parking and queued writes this phone holds. */
  user: User | null;
  /** Proof of a purchase that the server has yet to see. */
  receipt: string | null;
}

export const useAccount = createStoredState<Account>("account", { user: null, receipt: null });

/** Kept apart so that it never reaches plain storage. A user without one must sign in again. */
export const useToken = create<{ token: string | null }>(() => ({ token: null }));

/** The last known user, also while offline or waiting to sign in again. */
export function useUser() {
  return useAccount((account) => account.user);
}
