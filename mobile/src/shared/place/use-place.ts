import { Timeline, carParkTimeline, signTimeline, zonesUnderSign } from "@kvarter/core";
import type { Operator, PrivateCarPark, RuledZone } from "@kvarter/core";
import { useMemo } from "react";
import type { PlaceRef } from "@/navigation/routes";
import { useSurroundings } from "@/state/surroundings";
import { useActiveVehicle } from "@/state/vehicles/store";

export interface Place {
  /** Null where there is neither a zone nor a car park. */
  name: string | null;
  zoneId: string | null;
  operator: Operator | null;
  /** By id. On a kerb inside a paid zone, it is the larger zone's operator who is paid. */
  operators: ReadonlyMap<string, Operator>;
  /** The zones at the spot, smallest first. None for a car park, whose rules are its own. */
  zones: RuledZone[];
  carPark: PrivateCarPark | null;
  /** For the active vehicle. */
  timeline: Timeline;
}

/** Undefined for the moment that it takes to read the cache. */
export function usePlace(place: PlaceRef): Place | undefined {
  const { placeIndex, operators, coverage } = useSurroundings(place.spot);
  const vehicle = useActiveVehicle();
  const { spot } = place;
  const carParkId = place.kind === "car_park" ? place.carParkId : null;
  const sign = place.kind === "sign" ? place.sign : null;

  const found = useMemo(() => {
    const zones = carParkId ? [] : zonesUnderSign(sign, placeIndex.zonesAt(spot));
    const carPark = placeIndex
      .carParksNear(spot)
      .find((near) => near.carPark.id === carParkId)?.carPark;
    const named = carPark ?? zones[0];
    return {
      name: named?.name ?? null,
      zoneId: zones[0]?.id ?? null,
      operator: (named && operators.get(named.operatorId)) ?? null,
      operators,
      zones,
      carPark: carPark ?? null,
      timeline:
        (carPark && carParkTimeline(carPark, vehicle)) ??
        (sign ? signTimeline(sign, zones, vehicle) : new Timeline(zones, vehicle)),
    };
  }, [placeIndex, operators, spot, carParkId, sign, vehicle]);
  return coverage.state === "reading" ? undefined : found;
}
