import { NO_ARRIVALS } from "@kvarter/core";
import type { Arrivals, ChecklistKind, Instant, ParkingSession, Visit } from "@kvarter/core";
import { createStoredState } from "@/services/stored-state";

interface Parking {
  /** Stays, also once it has expired, until the driver has left or parked again. */
  session: ParkingSession | null;
  /** The reminder that this phone has been given. It is kept after it fires, so it fires once. */
  reminder: { id: string; sessionId: string; fireAt: Instant } | null;
  visit: Visit | null;
  /** What is ticked on the checklist of one stay, which is named by its place and arrival. */
  ticks: { stay: string; kinds: ChecklistKind[] } | null;
  /** The `createdAt` of the account's newest session that this phone knows of. */
  newestStart: Instant;
}

export const useParking = createStoredState<Parking>("parking", {
  session: null,
  reminder: null,
  visit: null,
  ticks: null,
  newestStart: 0,
});

/** What is remembered of where the driver has parked. A preview is about a new arrival. */
export function useArrivals(previewing: boolean): Arrivals {
  return useParking((parking) => (previewing ? NO_ARRIVALS : parking));
}
