import { metersBetween } from "../geo/measure.ts";
import type { PrivateCarPark } from "../model/catalogue.ts";
import type { LatLng } from "../model/geometry.ts";
import { stockNameOf } from "../place/stock-names.ts";
import type { PlaceIndex } from "../place/place-index.ts";
import { OVERVIEW_METERS_PER_POINT } from "./overview.ts";
import { MAP_SCALES } from "./scale.ts";
import { viewBounds, type MapView } from "./view.ts";

export const MOST_CAR_PARK_SIGNS = 10;

/** In screen points. Close in, only signs that would touch are gathered. */
function gatheringReach(metersPerPoint: number): number {
  if (metersPerPoint > 1.5 * MAP_SCALES.district) return 90;
  return metersPerPoint > 1.5 * MAP_SCALES.lot ? 60 : 36;
}

/** Stands at the largest of its car parks that has room for it. */
export interface CarParkSign {
  point: LatLng;
  carParks: PrivateCarPark[];
}

/** Most of the country's car parks are lots with no name, price or rule, which must not shout. */
export function isPlainLot({ name, pricePerHourDkk, rules }: PrivateCarPark): boolean {
  return Boolean(stockNameOf(name)) && pricePerHourDkk === null && rules.length === 0;
}

function largestFirst(a: PrivateCarPark, b: PrivateCarPark): number {
  return (b.capacity ?? 0) - (a.capacity ?? 0) || (a.id < b.id ? -1 : 1);
}

/** `hasRoom` says whether a sign may stand at a point. */
export function gatherCarParks(
  placeIndex: PlaceIndex,
  view: MapView,
  hasRoom: (point: LatLng) => boolean,
): CarParkSign[] {
  const { metersPerPoint } = view;
  if (metersPerPoint > OVERVIEW_METERS_PER_POINT) return [];
  const reach = gatheringReach(metersPerPoint) * metersPerPoint;
  const signs: CarParkSign[] = [];
  const inView = placeIndex.carParksWithin(viewBounds(view)).sort(largestFirst);
  const metersTo = ({ location }: PrivateCarPark) =>
    signs.map(({ point }) => metersBetween(point, location));
  for (const carPark of inView) {
    if (signs.length === MOST_CAR_PARK_SIGNS) break;
    if (Math.min(...metersTo(carPark)) >= reach && hasRoom(carPark.location)) {
      signs.push({ point: carPark.location, carParks: [] });
    }
  }
  for (const carPark of inView) {
    const distances = metersTo(carPark);
    const least = Math.min(...distances);
    if (least < reach || signs.length === MOST_CAR_PARK_SIGNS) {
      signs[distances.indexOf(least)]!.carParks.push(carPark);
    }
  }
  return signs;
}
