import { NO_ARRIVALS, type Arrivals } from "@kvarter/core";
import { useParking } from "@/features/parking/store";

/** What is remembered of where the driver has parked. A preview is about a new arrival. */
export function useArrivals(previewing: boolean): Arrivals {
  return useParking((parking) => (previewing ? NO_ARRIVALS : parking));
}
