import Flatbush from "flatbush";
import { areaOf, boundsAround, metersBetween } from "../geo/measure.ts";
import { ZoneIndex } from "../geo/zone-index.ts";
import type { PrivateCarPark, RuledZone, Zone } from "../model/catalogue.ts";
import type { Bounds, LatLng } from "../model/geometry.ts";
import { isUnconfirmed, underTownRules } from "./unconfirmed.ts";

const CAR_PARK_REACH_METERS = 50;

export interface NearbyCarPark {
  carPark: PrivateCarPark;
  distanceMeters: number;
}

const areas = new WeakMap<Zone, number>();

/** In square metres. */
export function zoneArea(zone: Zone): number {
  if (!areas.has(zone)) areas.set(zone, areaOf(zone.polygon));
  return areas.get(zone)!;
}

export function hidesLargerZones(zone: Pick<Zone, "kind" | "overrides" | "source">): boolean {
  if (isUnconfirmed(zone)) return false;
  return zone.overrides ?? (zone.kind === "private" || zone.kind === "free");
}

/** Answers "what is here?" for a set of zones and car parks: a country, or one neighbourhood. */
export class PlaceIndex {
  /** How far any outline may lie from where it is drawn. */
  readonly worstAccuracyMeters: number;
  private readonly zones: ZoneIndex<RuledZone>;
  private readonly carParks: readonly PrivateCarPark[];
  private readonly carParkPoints: Flatbush | null;

  constructor(zones: readonly RuledZone[], carParks: readonly PrivateCarPark[] = []) {
    this.zones = new ZoneIndex(zones);
    this.worstAccuracyMeters = zones.reduce(
      (worst, z) => Math.max(worst, z.accuracyMeters ?? 0),
      0,
    );
    this.carParks = carParks;
    this.carParkPoints = carParks.length > 0 ? new Flatbush(carParks.length) : null;
    for (const { location } of carParks) this.carParkPoints?.add(location.lng, location.lat);
    this.carParkPoints?.finish();
  }

  /** The zones whose rules hold at the point, smallest first. The first names the place. */
  zonesAt(point: LatLng): RuledZone[] {
    const zones = this.zones.at(point);
    zones.sort((a, b) => zoneArea(a) - zoneArea(b) || (a.id < b.id ? -1 : 1));
    const last = zones.findIndex(hidesLargerZones);
    return underTownRules(last === -1 ? zones : zones.slice(0, last + 1));
  }

  zonesWithin(bounds: Bounds): RuledZone[] {
    return this.zones.within(bounds);
  }

  carParksWithin(bounds: Bounds): PrivateCarPark[] {
    return this.carParkPoints?.search(...bounds).map((index) => this.carParks[index]!) ?? [];
  }

  /** Nearest first. */
  carParksNear(point: LatLng, reachMeters = CAR_PARK_REACH_METERS): NearbyCarPark[] {
    return this.carParksWithin(boundsAround(point, reachMeters))
      .map((carPark) => ({ carPark, distanceMeters: metersBetween(point, carPark.location) }))
      .filter(({ distanceMeters }) => distanceMeters <= reachMeters)
      .sort(
        (a, b) => a.distanceMeters - b.distanceMeters || (a.carPark.id < b.carPark.id ? -1 : 1),
      );
  }
}
