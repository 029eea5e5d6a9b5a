import type { PrivateCarPark, RuledZone } from "../model/catalogue.ts";
import type { VehicleTraits } from "../model/driver.ts";
import type { LatLng } from "../model/geometry.ts";
import { zoneArea, type PlaceIndex } from "../place/place-index.ts";
import type { Instant } from "../time/instant.ts";
import type { Status, Terms } from "../timeline/terms.ts";
import { Timeline } from "../timeline/timeline.ts";
import { toScreen, viewBounds, type MapView, type ScreenPoint } from "./view.ts";

export const MOST_LABELS = 24;
export const MOST_CAR_PARKS = 10;

/** In screen points. A callout stands on a stem. */
export const LABEL = { height: 26, padding: 20, letter: 7.5, stem: 9 };
const CAR_PARK_SIDE = 26;
const SMALL_ZONE_SIDE = 32;
/** Callouts, car parks and equal prices come in crowds, so they keep further from their own kind. */
const GAPS = { any: 4, callouts: 20, carParks: 40, sameText: 24 };

/** By its centre. */
export interface ScreenBox extends ScreenPoint {
  width: number;
  height: number;
}

export interface ZoneLabel {
  zone: RuledZone;
  point: LatLng;
  text: string;
  status: Status;
  /** The label would hide so small a zone, so it stands above it and points to it. */
  callout: boolean;
}

interface MarkRequest {
  placeIndex: PlaceIndex;
  view: MapView;
  /** From `labelSites`. */
  sites: Map<RuledZone, LatLng[]>;
  at: Instant;
  vehicle: VehicleTraits | null;
  wording(terms: Terms): string;
  /** What stands on the map already: buttons, the pin, the position. */
  taken: ScreenBox[];
}

function isClear(box: ScreenBox, others: ScreenBox[], gap: number): boolean {
  return others.every(
    (other) =>
      Math.abs(box.x - other.x) >= (box.width + other.width) / 2 + gap ||
      Math.abs(box.y - other.y) >= (box.height + other.height) / 2 + gap,
  );
}

function largestFirst(a: PrivateCarPark, b: PrivateCarPark): number {
  return (b.capacity ?? 0) - (a.capacity ?? 0) || (a.id < b.id ? -1 : 1);
}

/** Chooses the labels and car parks that fit in the view without touching. */
export function placeMarks({
  placeIndex,
  view,
  sites,
  at,
  vehicle,
  wording,
  ...request
}: MarkRequest) {
  const taken = [...request.taken];
  // A callout right beside the pin would seem to speak for it.
  const shunnedByCallouts = [...request.taken];
  const signs: ScreenBox[] = [];
  const boxesByText = new Map<string, ScreenBox[]>();
  const labels: ZoneLabel[] = [];
  const carParks: PrivateCarPark[] = [];
  const fits = (box: ScreenBox) =>
    Math.abs(box.x - view.width / 2) <= (view.width - box.width) / 2 - GAPS.any &&
    Math.abs(box.y - view.height / 2) <= (view.height - box.height) / 2 - GAPS.any &&
    isClear(box, taken, GAPS.any);

  function label(zone: RuledZone, callout: boolean) {
    if (labels.length === MOST_LABELS) return;
    const hasRoom = (box: ScreenBox) =>
      fits(box) && (!callout || isClear(box, shunnedByCallouts, GAPS.callouts));
    for (const point of sites.get(zone)!) {
      const { x, y } = toScreen(view, point);
      const rise = callout ? LABEL.stem + LABEL.height / 2 : 0;
      const box = { x, y: y - rise, width: LABEL.padding, height: LABEL.height };
      const zones = hasRoom(box) ? placeIndex.zonesAt(point) : [];
      if (zones[0] !== zone) continue;
      // The zones around it count too, so that the label says what a tap on that point would.
      const terms = new Timeline(zones, vehicle).termsAt(at);
      const text = wording(terms);
      box.width += text.length * LABEL.letter;
      const equals = boxesByText.get(text) ?? [];
      if (!hasRoom(box) || !isClear(box, equals, GAPS.sameText)) continue;
      boxesByText.set(text, [...equals, box]);
      taken.push(box);
      if (callout) shunnedByCallouts.push(box);
      labels.push({ zone, point, text, status: terms.status, callout });
      return;
    }
  }

  function signpost(carPark: PrivateCarPark) {
    const box = {
      ...toScreen(view, carPark.location),
      width: CAR_PARK_SIDE,
      height: CAR_PARK_SIDE,
    };
    if (carParks.length === MOST_CAR_PARKS) return;
    if (!fits(box) || !isClear(box, signs, GAPS.carParks)) return;
    taken.push(box);
    signs.push(box);
    carParks.push(carPark);
  }

  const isSmall = (zone: RuledZone) =>
    zoneArea(zone) < (SMALL_ZONE_SIDE * view.metersPerPoint) ** 2;
  for (const zone of sites.keys()) if (!isSmall(zone)) label(zone, false);
  placeIndex.carParksWithin(viewBounds(view)).sort(largestFirst).forEach(signpost);
  for (const zone of sites.keys()) if (isSmall(zone)) label(zone, true);
  return { labels, carParks };
}
