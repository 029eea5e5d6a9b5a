import type { PlaceRef } from "@/navigation/routes";
import { usePlace } from "@/shared/place/use-place";
import { useSurroundings } from "@/state/surroundings";

/** The place where the car stands. Out of a car park's reach, the rules of the street take over. */
export function useParkingPlace(wanted: PlaceRef) {
  const { spot } = wanted;
  const surroundings = useSurroundings(spot);
  const outOfReach =
    wanted.kind === "car_park" &&
    !surroundings.placeIndex
      .carParksNear(spot)
      .some(({ carPark }) => carPark.id === wanted.carParkId);
  const place = usePlace(outOfReach ? { kind: "spot", spot } : wanted);
  // A sign brings its own rules.
  const downloaded = wanted.kind === "sign" || surroundings.coverage.state === "complete";
  return { place, surroundings, downloaded };
}
