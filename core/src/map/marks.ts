import { metersBetween } from "../geo/measure.ts";
import type { BayHolder, RuledZone } from "../model/catalogue.ts";
import type { LatLng } from "../model/geometry.ts";
import { statusOfStay } from "../nearby/outcome.ts";
import { zoneArea, type PlaceIndex } from "../place/place-index.ts";
import type { Status } from "../timeline/terms.ts";
import { gatherCarParks } from "./car-park-signs.ts";
import { middleOf, visibleSites } from "./label-sites.ts";
import type { MapReader, MapReading } from "./looks.ts";
import type { MapShape } from "./shapes.ts";
import { toScreen, type MapView, type ScreenPoint } from "./view.ts";

export const MOST_LABELS = 16;

/** In screen points. A callout stands on a stem. */
export const LABEL = { height: 26, padding: 20, letter: 7.5, pictogram: 24, stem: 9 };
const CAR_PARK_SIGN = { width: 40, height: 26 };
/** A price right beside a sign would be taken for the car park's. */
const AROUND_A_SIGN = { width: 64, height: 64 };
const SMALL_ZONE_SIDE = 56;
/** Callouts and equal prices come in crowds, so they keep further from their own kind. */
const GAPS = { any: 4, callouts: 16, sameText: 56 };

/** By its centre. */
export interface ScreenBox extends ScreenPoint {
  width: number;
  height: number;
}

export interface LabelLook {
  /** Empty where the pictogram says it all. */
  text: string;
  status: Status;
  /** Whose pictogram it shows. */
  bay: BayHolder | null;
  /** The label would hide so small a zone, so it stands above it and points to it. */
  callout: boolean;
}

export const labelWidth = ({ text, bay }: Pick<LabelLook, "text" | "bay">) =>
  LABEL.padding + text.length * LABEL.letter + (bay ? LABEL.pictogram : 0);

export interface ZoneLabel extends LabelLook {
  zone: RuledZone;
  point: LatLng;
}

interface MarkRequest {
  placeIndex: PlaceIndex;
  view: MapView;
  shapes: MapShape[];
  read: MapReader;
  wording(reading: MapReading): string;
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

/** The zones around it count too, so that the label says what a tap on that point would. */
function wordsFor({ size }: MapShape, zones: RuledZone[], { read, wording }: MarkRequest) {
  const reading = read(zones);
  const { terms, stay } = reading;
  const status = stay ? statusOfStay(stay) : terms.status;
  const words = { text: wording(reading), status, bay: terms.reservedFor ?? terms.heldBay };
  if (size === "district") return words;
  // Yards for permit holders are everywhere, and their colour says enough.
  if (terms.reservedFor) return zones[0]!.kind === "private" ? null : { ...words, text: "" };
  if (words.bay) return words;
  const asAround = zones.length > 1 && words.text === wording(read(zones.slice(1)));
  return asAround || terms.status === "unknown" ? null : words;
}

function placeMarks(request: MarkRequest, earlier: ZoneLabel[]) {
  const { placeIndex, view, shapes } = request;
  const taken = [...request.taken];
  // A callout right beside the pin would seem to speak for it.
  const shunnedByCallouts = [...request.taken];
  const boxesByWords = new Map<string, ScreenBox[]>();
  const labels = new Map<string, ZoneLabel>();
  const fits = (box: ScreenBox) =>
    Math.abs(box.x - view.width / 2) <= (view.width - box.width) / 2 - GAPS.any &&
    Math.abs(box.y - view.height / 2) <= (view.height - box.height) / 2 - GAPS.any &&
    isClear(box, taken, GAPS.any);
  const isSmall = ({ zone, size }: MapShape) =>
    size === "kerb" || zoneArea(zone) < (SMALL_ZONE_SIDE * view.metersPerPoint) ** 2;

  /** Returns whether there is no more to do for the shape's zone. */
  function label(shape: MapShape, point: LatLng | undefined): boolean {
    const { zone } = shape;
    if (labels.size === MOST_LABELS || labels.has(zone.id)) return true;
    if (!point) return false;
    const callout = isSmall(shape);
    const hasRoom = (box: ScreenBox) =>
      fits(box) && (!callout || isClear(box, shunnedByCallouts, GAPS.callouts));
    const { x, y } = toScreen(view, point);
    const rise = callout ? LABEL.stem + LABEL.height / 2 : 0;
    const box = { x, y: y - rise, width: LABEL.padding, height: LABEL.height };
    const zones = hasRoom(box) ? placeIndex.zonesAt(point) : [];
    const words = zones[0]?.id === zone.id && wordsFor(shape, zones, request);
    if (!words) return false;
    // A town's zone often comes in many outlines, and one label speaks for them all.
    const isRepeat = (it: ZoneLabel) =>
      !it.callout && it.zone.name === zone.name && it.text === words.text;
    if (shape.size === "district" && [...labels.values()].some(isRepeat)) return true;
    box.width = labelWidth(words);
    const equals = boxesByWords.get(words.text + words.bay) ?? [];
    if (!hasRoom(box) || !isClear(box, equals, words.text ? GAPS.sameText : 0)) return false;
    boxesByWords.set(words.text + words.bay, [...equals, box]);
    taken.push(box);
    if (callout) shunnedByCallouts.push(box);
    labels.set(zone.id, { zone, point, ...words, callout });
    return true;
  }

  const earlierPoints = new Map(earlier.map(({ zone, point }) => [zone.id, point]));
  function labelAll(some: MapShape[]) {
    for (const shape of some) label(shape, earlierPoints.get(shape.zone.id));
    return some.filter((shape) => !label(shape, middleOf(shape)));
  }

  // A sign cannot step aside, as a district's label can.
  const boxOfSign = (point: LatLng) => ({ ...toScreen(view, point), ...CAR_PARK_SIGN });
  const signs = gatherCarParks(placeIndex, view, (point) => fits(boxOfSign(point)));
  taken.push(...signs.map(({ point }) => ({ ...boxOfSign(point), ...AROUND_A_SIGN })));

  const unlabelled = labelAll(shapes.filter(({ size }) => size === "district"));
  for (const shape of unlabelled) {
    visibleSites(placeIndex, view, shape).some((point) => label(shape, point));
  }

  labelAll(
    shapes
      .filter(({ size }) => size !== "district")
      .map((shape) => ({ shape, meters: metersBetween(view.centre, middleOf(shape)) }))
      .sort((a, b) => a.meters - b.meters)
      .map(({ shape }) => shape),
  );
  return { labels: [...labels.values()], signs };
}

/**
 * Chooses the labels and car parks that fit in a view without touching. From one view to the next,
 * a label stays where it is for as long as it fits there.
 */
export function markPlacer() {
  let earlier: ZoneLabel[] = [];
  return (request: MarkRequest) => {
    const marks = placeMarks(request, earlier);
    earlier = marks.labels;
    return marks;
  };
}
