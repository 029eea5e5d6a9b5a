import { isFarFrom, metersBetween, type Spot } from "@kvarter/core";
import { useState } from "react";
import { pinIsOld, useFocus } from "@/state/focus";

/** Where the car is. If that is far from the phone the driver is asked, and must answer for an old pin. */
export function useParkingSpot(openedFor: Spot) {
  const fix = useFocus((focus) => focus.fix);
  const [oldPin] = useState(pinIsOld);
  const [chosen, setSpot] = useState<Spot | null>(null);
  const spot = chosen ?? openedFor;
  return {
    spot,
    setSpot,
    /** The driver has pointed at the spot on this page. */
    pointedAt: chosen !== null,
    whichSpot:
      fix && isFarFrom(openedFor, fix)
        ? {
            distanceMeters: metersBetween(openedFor, fix),
            /** Whether the car is at the phone. */
            value: oldPin && !chosen ? null : !isFarFrom(spot, fix),
            onChange: (atPhone: boolean) => setSpot(atPhone ? fix : openedFor),
          }
        : null,
  };
}
