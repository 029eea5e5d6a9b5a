import type { Instant, ParkingSession, Visit } from "@kvarter/core";
import { createStoredState } from "@/services/stored-state";

interface Parking {
  /** Stays, also once it has expired, until the driver has left or parked again. */
  session: ParkingSession | null;
  /** The reminder that this phone has been given. It is kept after it fires, so it fires once. */
  reminder: { id: string; sessionId: string; fireAt: Instant } | null;
  /** The latest arrival, with what has been ticked on its checklist. */
  visit: (Visit & { ticks: string[] }) | null;
  /** The `createdAt` of the account's newest session that this phone knows of. */
  newestStart: Instant;
}

export const useParking = createStoredState<Parking>("parking", {
  session: null,
  reminder: null,
  visit: null,
  newestStart: 0,
});
