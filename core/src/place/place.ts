import type { BayHolder, PrivateCarPark, RuledZone } from "../model/catalogue.ts";
import type { Stay, VehicleTraits } from "../model/driver.ts";
import { signTimeline, zonesUnderSign } from "../sign/timeline.ts";
import type { SourcedRuleSet } from "../timeline/terms.ts";
import { Timeline } from "../timeline/timeline.ts";
import type { Spot } from "./border.ts";
import { carParkTimeline } from "./car-park.ts";
import type { PlaceIndex } from "./place-index.ts";

/** Whose rules are meant: the zones at a spot, unless a car park or a sign is named. */
export interface PlaceRef {
  spot: Spot;
  carParkId?: string | null;
  sign?: SourcedRuleSet | null;
  /** The kind of reserved bay that the driver has said they may use. */
  mayUseBay?: BayHolder | null;
}

export interface Place {
  spot: Spot;
  /** Null where there is neither a zone nor a car park. */
  name: string | null;
  zoneId: string | null;
  /** Smallest first. None for a car park, whose rules are its own. */
  zones: RuledZone[];
  carPark: PrivateCarPark | null;
  sign: SourcedRuleSet | null;
  mayUseBay: BayHolder | null;
  timeline: Timeline;
  /** The driver's stay, if this is where it is. */
  stay: Stay | null;
}

/** Out of a car park's reach, the rules of the street take over. */
export function placeOf(
  placeIndex: PlaceIndex,
  { spot, carParkId, sign = null, mayUseBay = null }: PlaceRef,
  vehicle: VehicleTraits | null = null,
): Place {
  const carParks = carParkId ? placeIndex.carParksNear(spot) : [];
  const carPark = carParks.find((near) => near.carPark.id === carParkId)?.carPark ?? null;
  const zones = carPark ? [] : zonesUnderSign(sign, placeIndex.zonesAt(spot));
  const timeline =
    (carPark && carParkTimeline(carPark, vehicle)) ??
    (sign ? signTimeline(sign, zones, vehicle) : new Timeline(zones, vehicle));
  return {
    spot,
    name: (carPark ?? zones[0])?.name ?? null,
    zoneId: zones[0]?.id ?? null,
    zones,
    carPark,
    sign,
    mayUseBay,
    timeline: mayUseBay ? timeline.asHolder([mayUseBay]) : timeline,
    stay: null,
  };
}
