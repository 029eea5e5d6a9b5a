import { cellsAround, figuresToday, placeOf, placeOfStay, restsOnMap } from "@kvarter/core";
import { awaitedPaymentStart, isSession } from "@kvarter/core";
import type { ParkingSession, Place, Stay } from "@kvarter/core";
import { services } from "@/services/services";
import { combine, contentsOf } from "@/services/zone-cache/records";
import { coverageOf, useCacheState } from "@/services/zone-cache/zone-cache";
import { useVehicleStore } from "../vehicles/store";

export const cellsOfStay = (stay: Stay) => cellsAround(placeOfStay(stay).spot);

/** Null while the phone lacks the zones or the vehicle that the stay's figures rest on. */
export function knownPlaceOf(stay: Stay): Place | null {
  const cache = useCacheState.getState();
  const { vehicles } = useVehicleStore.getState();
  const names = cellsOfStay(stay);
  const mapped = coverageOf(cache, names).state === "complete";
  if ((!mapped && restsOnMap(stay)) || (stay.vehicleId && !vehicles)) return null;
  const { placeIndex } = combine(mapped ? contentsOf(cache.cells, names) : []);
  const vehicle = vehicles?.find(({ id }) => id === stay.vehicleId);
  return placeOf(placeIndex, placeOfStay(stay), vehicle);
}

/** Null if the figures that the stay has must do for now. */
export function knownFiguresOf(stay: Stay): Partial<ParkingSession> | null {
  const place = knownPlaceOf(stay);
  if (!place) return null;
  const now = services().clock.now();
  const figures = figuresToday(stay, place, now);
  if (!isSession(stay)) return figures;
  const { timeline } = place;
  return {
    ...figures,
    paymentStartsAt: awaitedPaymentStart({ ...stay, ...figures }, timeline, now),
  };
}
