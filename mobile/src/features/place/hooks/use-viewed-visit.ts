import type { Visit } from "@kvarter/core";
import { useParking } from "@/features/parking/store";

/** The driver's latest arrival. A preview is about a new one. */
export function useViewedVisit(previewing: boolean): Visit | null {
  return useParking(({ visit }) => (previewing ? null : visit));
}
