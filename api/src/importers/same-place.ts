import {
  PlaceIndex,
  UNKNOWN_OPERATOR_ID,
  boundsOf,
  metersBetween,
  stockNameOf,
} from "@kvarter/core";
import type { Bounds, Outline, PrivateCarPark } from "@kvarter/core";
import { partition, zip } from "es-toolkit/array";
import Flatbush from "flatbush";
import type { EarlierZone } from "./batch.ts";
import { comparable, shortHash } from "./names.ts";
import { COMPANIES } from "./operators.ts";

/** One source marks a car park's entrance and another its middle. */
export const SAME_BLOCK_METERS = 150;
const SAME_BUILDING_METERS = 30;

type Sighting = Pick<PrivateCarPark, "name" | "location" | "operatorId" | "capacity">;

const COMMON_WORDS =
  /\b(p[- ]?|parkerings)(hus(et)?|kælder(en)?|plads(en)?|anlæg)\b|\bpark(er)?ing\b/giu;
/** A house number, or the "s" of a genitive. */
const ENDING = /(\d+[a-z]?|s)$/;

/** "Q-Park Nørreport (Israels Plads)" goes by "nørreport" and by "israelsplads". */
function namesOf({ name }: Sighting): string[] {
  if (stockNameOf(name)) return [];
  return name
    .split(/[(),/]| - /)
    .map((part) => comparable(part.replace(COMMON_WORDS, "")))
    .map((part) => COMPANIES.reduce((rest, it) => rest.replace(comparable(it.name), ""), part))
    .filter(Boolean);
}

/** "Borgergade" may be "Borgergade 7", but "Terminal 2" is not "Terminal 3". */
const mayBe = (a: string, b: string) =>
  a === b || a === b.replace(ENDING, "") || b === a.replace(ENDING, "");

/** "Magasin" is "Magasin du Nord", but only in the same building: "Fields Nord" may be another. */
const isShortFor = (a: Sighting, b: Sighting) =>
  namesOf(a).length > 0 &&
  b.name.toLowerCase().startsWith(`${a.name.toLowerCase()} `) &&
  metersBetween(a.location, b.location) < SAME_BUILDING_METERS;

function agree(a: Sighting, b: Sighting): boolean {
  const sameName =
    isShortFor(a, b) ||
    isShortFor(b, a) ||
    namesOf(a).some((name) => namesOf(b).some((other) => mayBe(name, other)));
  if ([a, b].some(({ operatorId }) => operatorId === UNKNOWN_OPERATOR_ID)) return sameName;
  // Rivals name their car parks after the same street.
  if (a.operatorId !== b.operatorId) return sameName && comparable(a.name) === comparable(b.name);
  // Two counts of the same bays seldom come out equal.
  const sizes = [a.capacity ?? 0, b.capacity ?? 0];
  return sameName || Math.min(...sizes) > 0.9 * Math.max(...sizes);
}

/** Finds the car park that another source has given already. Standing close is never enough. */
export function carParkMatcher(carParks: PrivateCarPark[]) {
  const placeIndex = new PlaceIndex([], carParks);
  return (sighting: Sighting) =>
    placeIndex
      .carParksNear(sighting.location, SAME_BLOCK_METERS)
      .find(({ carPark }) => agree(carPark, sighting))?.carPark;
}

const areaOfBox = ([west, south, east, north]: Bounds) =>
  Math.max(0, east - west) * Math.max(0, north - south);

const MOSTLY = 0.5;

/** 1 for equal boxes, and 0 for boxes that do not meet. */
function likeness(a: Bounds, b: Bounds): number {
  const shared = areaOfBox(
    a.map((edge, side) => Math[side < 2 ? "max" : "min"](edge, b[side]!)) as Bounds,
  );
  return shared / (areaOfBox(a) + areaOfBox(b) - shared);
}

/**
 * Ids for outlines that come with none. An outline is named after its shape, but one that was
 * redrawn takes over the id of the earlier zone that it mostly covers.
 */
function idsByShape(prefix: string, outlines: Outline[], earlier: EarlierZone[]): string[] {
  const twins = new Map<string, number>();
  const ids = outlines.map((outline) => {
    const id = `${prefix}-${shortHash(outline)}`;
    twins.set(id, (twins.get(id) ?? 0) + 1);
    return twins.get(id) === 1 ? id : `${id}-${twins.get(id)}`;
  });

  const taken = new Set(ids);
  const earlierIds = new Set(earlier.map(({ id }) => id));
  const vacant = earlier.filter(({ id }) => !taken.has(id));
  if (vacant.length === 0) return ids;
  const boxes = new Flatbush(vacant.length);
  for (const { bounds } of vacant) boxes.add(...bounds);
  boxes.finish();

  return ids.map((id, at) => {
    if (earlierIds.has(id)) return id;
    const bounds = boundsOf(outlines[at]!);
    const [heir] = boxes
      .search(...bounds, (index) => !taken.has(vacant[index]!.id))
      .map((index) => ({
        id: vacant[index]!.id,
        likeness: likeness(bounds, vacant[index]!.bounds),
      }))
      .filter((candidate) => candidate.likeness > MOSTLY)
      .sort((a, b) => b.likeness - a.likeness || (a.id < b.id ? -1 : 1));
    if (heir) taken.add(heir.id);
    return heir?.id ?? id;
  });
}

/**
 * Ids for zones that have none, or one that may be a mere row number. The place counts first, so
 * that staff's edits never pass to another zone when a file is numbered anew.
 */
export function idsByPlace(
  prefix: string,
  zones: { id?: string; name: string; polygon: Outline }[],
  earlier: EarlierZone[],
): string[] {
  const byId = new Map<unknown, EarlierZone>(earlier.map((zone) => [zone.id, zone]));
  const overlap = ({ id, polygon }: (typeof zones)[number]) =>
    byId.has(id) ? likeness(boundsOf(polygon), byId.get(id)!.bounds) : 0;
  const [inPlace, others] = partition(zones, (zone) => overlap(zone) > MOSTLY);
  const settled = new Set(inPlace.map(({ id }) => id));
  const shapeIds = idsByShape(
    prefix,
    others.map(({ polygon }) => polygon),
    earlier.filter(({ id }) => !settled.has(id)),
  );
  const taken = new Set(shapeIds);
  const byShape = new Map(zip(others, shapeIds));

  return zones.map((zone) => {
    const { id, name } = zone;
    const found = byShape.get(zone) ?? id!;
    if (!id || byId.has(found) || taken.has(id)) return found;
    const isAnother = byId.has(id) && byId.get(id)!.name !== name && overlap(zone) === 0;
    return isAnother ? found : id;
  });
}
