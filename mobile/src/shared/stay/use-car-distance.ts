import { isStandingAt, metersBetween, type LatLng } from "@kvarter/core";
import { usePhrases } from "@/hooks/use-phrases";
import { useFocus } from "@/state/focus";

/** "250 m". Null with no position, and for a driver who is by the car. */
export function useCarDistance(car: LatLng): string | null {
  const { distance } = usePhrases();
  return useFocus(({ fix }) =>
    fix && !isStandingAt(car, fix) ? distance(Math.round(metersBetween(car, fix) / 10) * 10) : null,
  );
}
