import { isAtStay, placeAfter, placeDuring, placeOf } from "@kvarter/core";
import type { Place as RuledPlace, Operator, PlaceRef, Stay, Vehicle } from "@kvarter/core";
import { useMemo } from "react";
import { useStay } from "@/state/stay/store";
import { useSurroundings, type Surroundings } from "@/state/surroundings";
import { useActiveVehicle, useVehicle } from "@/state/vehicles/store";

export interface Place extends RuledPlace, Surroundings {
  operator: Operator | null;
  /** The one that the timeline is for: the stay's own, or else the active one. */
  vehicle: Vehicle | null;
}

interface PlaceOptions {
  /** For a new arrival even where the driver's car stands, as in a preview. */
  anew?: boolean;
  /** A stay to go by if the driver has none. */
  orStay?: Stay | null;
}

/**
 * The place and, if the driver's stay is there, that stay with its spot, sign and vehicle.
 * Undefined for the moment that it takes to read the cache.
 */
export function usePlace(
  { spot, carParkId, sign, mayUseBay }: PlaceRef,
  { anew = false, orStay = null }: PlaceOptions = {},
): Place | undefined {
  const { placeIndex, operators, coverage, retry } = useSurroundings(spot);
  const driversStay = useStay() ?? orStay;
  const parkedVehicle = useVehicle(driversStay?.vehicleId);
  const activeVehicle = useActiveVehicle();

  return useMemo(() => {
    if (coverage.state === "reading") return undefined;
    const wanted = { spot, carParkId, sign, mayUseBay };
    const here = driversStay && isAtStay(driversStay, wanted, placeIndex) ? driversStay : null;
    const stay = anew ? null : here;
    const vehicle = stay ? parkedVehicle : activeVehicle;
    const meant = here ? (stay ? placeDuring : placeAfter)(here, wanted) : wanted;
    const place = placeOf(placeIndex, meant, vehicle);
    const named = place.carPark ?? place.zones[0];
    const operator = (named && operators.get(named.operatorId)) ?? null;
    return { ...place, stay, vehicle, operator, placeIndex, operators, coverage, retry };
  }, [
    spot,
    carParkId,
    sign,
    mayUseBay,
    anew,
    driversStay,
    parkedVehicle,
    activeVehicle,
    placeIndex,
    operators,
    coverage,
    retry,
  ]);
}

/** Whether there is an answer to give. A sign brings its own rules, unless the map has added to them. */
export function hasRules({ coverage, sign, stay }: Place): boolean {
  return coverage.state === "complete" || (sign !== null && !stay?.zoneId);
}
