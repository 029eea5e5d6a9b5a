import { isSession, sessionSchema, stayGoesOn, staySchema } from "@kvarter/core";
import type { ParkingSession, Stay } from "@kvarter/core";
import * as v from "valibot";
import { useNow } from "@/hooks/use-now";
import { createStoredState, orNull, soundItems } from "@/services/stored-state";
import { intoOneStay } from "./migrations";

// A stay can do without these. A damaged time or sign would read as "no deadline", so that costs it all.
const names = {
  placeLabel: orNull(v.string()),
  zoneId: orNull(v.string()),
  vehicleId: orNull(v.string()),
};

const stay = v.union([
  v.object({
    ...sessionSchema.entries,
    ...names,
    notificationId: orNull(v.string()),
    note: orNull(v.string()),
  }),
  v.object({ ...staySchema.entries, ...names }),
]);

const ticks = v.fallback(soundItems(v.string()), []);

export const useParking = createStoredState("parking", {
  fields: {
    /** The one stay. It is a session once a subscriber has pressed "Park here". */
    stay: orNull(stay),
    /** What is ticked on its checklist. */
    ticks,
    /** Its terms have changed behind the driver's back, and they have yet to say that they saw it. */
    termsChanged: v.fallback(v.boolean(), false),
    /** The stay that the driver left, until another begins. */
    left: orNull(v.object({ stay, ticks, leftAt: v.number() })),
    /** The reminders that this phone has been given. Each is kept after it fires, so it fires once. */
    reminders: v.fallback(
      soundItems(v.object({ id: v.string(), sessionId: v.string(), fireAt: v.number() })),
      [],
    ),
    /** The session that the server last said was open. */
    syncedId: orNull(v.string()),
    /** The `createdAt` of the account's newest session that this phone knows of. */
    newestStart: v.fallback(v.number(), 0),
  },
  migrations: [intoOneStay],
  // Their ids are needed to cancel them.
  belongsToPhone: ["reminders"],
});

export function currentSession({ stay } = useParking.getState()): ParkingSession | null {
  return isSession(stay) ? stay : null;
}

export function useSession(): ParkingSession | null {
  return useParking(currentSession);
}

/** The driver's stay, unless it has lapsed. */
export function useStay(): Stay | null {
  const now = useNow();
  return useParking(({ stay }) => (stay && stayGoesOn(stay, now) ? stay : null));
}
