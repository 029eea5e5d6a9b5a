import { cellsAround, figuresToday, placeOf, placeOfStay, restsOnMap } from "@kvarter/core";
import type { Place, Stay, StayFigures } from "@kvarter/core";
import { combine, contentsOf } from "@/services/zone-cache/records";
import { useCacheState } from "@/services/zone-cache/zone-cache";
import { useVehicleStore } from "../vehicles/store";

export const cellsOfStay = (stay: Stay) => cellsAround(placeOfStay(stay).spot);

/** Null while the phone lacks the zones or the vehicle that the stay's figures rest on. */
export function knownPlaceOf(stay: Stay): Place | null {
  const { cells, coverage } = useCacheState.getState();
  const { vehicles } = useVehicleStore.getState();
  const names = cellsOfStay(stay);
  const mapped = coverage.state === "complete" && names.every((name) => cells.has(name));
  if ((!mapped && restsOnMap(stay)) || (stay.vehicleId && !vehicles)) return null;
  const { placeIndex } = combine(mapped ? contentsOf(cells, names) : []);
  const vehicle = vehicles?.find(({ id }) => id === stay.vehicleId);
  return placeOf(placeIndex, placeOfStay(stay), vehicle);
}

/** Null if the figures that the stay has must do for now. */
export function knownFiguresOf(stay: Stay): StayFigures | null {
  const place = knownPlaceOf(stay);
  return place && figuresToday(stay, place);
}
