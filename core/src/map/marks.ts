import type { PrivateCarPark, RuledZone } from "../model/catalogue.ts";
import type { VehicleTraits } from "../model/driver.ts";
import type { LatLng } from "../model/geometry.ts";
import { zoneArea, type Atlas } from "../place/atlas.ts";
import type { Instant } from "../time/instant.ts";
import type { Status, Terms } from "../timeline/terms.ts";
import { Timeline } from "../timeline/timeline.ts";
import { toScreen, viewBounds, type MapView, type ScreenPoint } from "./view.ts";

export const MOST_LABELS = 24;
export const MOST_CAR_PARKS = 10;

const LABEL = { height: 26, padding: 22, letter: 7.5, gap: 4 };
/** Kerbs and lots come in crowds, and are smaller than their labels. They get more air. */
const SMALL_ZONE = { side: 30, gap: 24 };
const CAR_PARK = { side: 26, gap: 4, gapToAnother: 40 };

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
}

interface MarkRequest {
  atlas: Atlas;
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

/** Chooses the labels and car parks that fit in the view without touching. */
export function placeMarks({ atlas, view, sites, at, vehicle, wording, ...request }: MarkRequest) {
  const taken = [...request.taken];
  const fits = (box: ScreenBox, gap: number) =>
    Math.abs(box.x - view.width / 2) <= (view.width - box.width) / 2 - LABEL.gap &&
    Math.abs(box.y - view.height / 2) <= (view.height - box.height) / 2 &&
    isClear(box, taken, gap);

  const isSmall = (zone: RuledZone) =>
    zoneArea(zone) < (SMALL_ZONE.side * view.metersPerPoint) ** 2;

  function label(zone: RuledZone): ZoneLabel | null {
    const gap = isSmall(zone) ? SMALL_ZONE.gap : LABEL.gap;
    for (const point of sites.get(zone)!) {
      const box = { ...toScreen(view, point), width: LABEL.padding, height: LABEL.height };
      const zones = fits(box, gap) ? atlas.zonesAt(point) : [];
      if (zones[0] !== zone) continue;
      // The zones around it count too, so that the label says what a tap on that point would.
      const terms = new Timeline(zones, vehicle).termsAt(at);
      const text = wording(terms);
      box.width += text.length * LABEL.letter;
      if (!fits(box, gap)) continue;
      taken.push(box);
      return { zone, point, text, status: terms.status };
    }
    return null;
  }

  const labels: ZoneLabel[] = [];
  function labelEach(zones: RuledZone[]) {
    for (const zone of zones) {
      const placed = labels.length < MOST_LABELS && label(zone);
      if (placed) labels.push(placed);
    }
  }

  function markCarParks(): PrivateCarPark[] {
    const marked: ScreenBox[] = [];
    return atlas
      .carParksWithin(viewBounds(view))
      .sort((a, b) => (b.capacity ?? 0) - (a.capacity ?? 0) || (a.id < b.id ? -1 : 1))
      .filter(({ location }) => {
        const box = { ...toScreen(view, location), width: CAR_PARK.side, height: CAR_PARK.side };
        const roomy = fits(box, CAR_PARK.gap) && isClear(box, marked, CAR_PARK.gapToAnother);
        if (!roomy || marked.length === MOST_CAR_PARKS) return false;
        marked.push(box);
        taken.push(box);
        return true;
      });
  }

  const zones = [...sites.keys()];
  labelEach(zones.filter((zone) => !isSmall(zone)));
  const carParks = markCarParks();
  labelEach(zones.filter(isSmall));
  return { labels, carParks };
}
