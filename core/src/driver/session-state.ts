import type { ParkingSession } from "../model/driver.ts";
import type { Instant } from "../time/instant.ts";

/** Only the driver ends a session. Until then the clock says whether it is active or expired. */
export function sessionStateAt(
  { state, expiresAt }: Pick<ParkingSession, "state" | "expiresAt">,
  now: Instant,
): ParkingSession["state"] {
  if (state === "ended") return state;
  return expiresAt !== null && Date.parse(expiresAt) <= now ? "expired" : "active";
}
