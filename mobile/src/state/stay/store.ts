import { NO_ARRIVALS, sessionSchema, type Arrivals } from "@kvarter/core";
import * as v from "valibot";
import { createStoredState, orNull, soundItems } from "@/services/stored-state";

// A session can do without these. A damaged time would read as "no deadline", so that costs it all.
const session = v.object({
  ...sessionSchema.entries,
  placeLabel: orNull(v.string()),
  zoneId: orNull(v.string()),
  vehicleId: orNull(v.string()),
  notificationId: orNull(v.string()),
});

const spot = v.object({ lat: v.number(), lng: v.number(), accuracyMeters: v.optional(v.number()) });

export const useParking = createStoredState("parking", {
  fields: {
    /** Stays, also once it has expired, until the driver has left or parked again. */
    session: orNull(session),
    /** The reminder that this phone has been given. It is kept after it fires, so it fires once. */
    reminder: orNull(v.object({ id: v.string(), sessionId: v.string(), fireAt: v.number() })),
    visit: orNull(v.object({ spot, arrival: v.number(), lapsesAt: v.number() })),
    /** What is ticked on the checklist of one stay, which is named by its place and arrival. */
    ticks: orNull(v.object({ stay: v.string(), kinds: soundItems(v.string()) })),
    /** The `createdAt` of the account's newest session that this phone knows of. */
    newestStart: v.fallback(v.number(), 0),
  },
});

/** What is remembered of where the driver has parked. A preview is about a new arrival. */
export function useArrivals(previewing: boolean): Arrivals {
  return useParking((parking) => (previewing ? NO_ARRIVALS : parking));
}
