import { PlaceIndex, boundsOf } from "@kvarter/core";
import type { Bounds, Outline, PrivateCarPark } from "@kvarter/core";
import Flatbush from "flatbush";
import type { EarlierZone } from "./batch.ts";
import { comparable, shortHash } from "./names.ts";

/** One source marks a car park's entrance and another its middle. */
const SAME_SPOT_METERS = 50;
export const SAME_BLOCK_METERS = 150;

type Sighting = Pick<PrivateCarPark, "name" | "location" | "capacity">;

/** Finds the car park that another source has given already. */
export function carParkMatcher(carParks: PrivateCarPark[]) {
  const placeIndex = new PlaceIndex([], carParks);
  return ({ name, location, capacity }: Sighting) =>
    placeIndex
      .carParksNear(location, SAME_BLOCK_METERS)
      .find(
        ({ carPark, distanceMeters }) =>
          distanceMeters <= SAME_SPOT_METERS ||
          comparable(carPark.name) === comparable(name) ||
          (capacity !== null && carPark.capacity === capacity),
      )?.carPark;
}

const sizeOf = ([west, south, east, north]: Bounds) =>
  Math.max(0, east - west) * Math.max(0, north - south);

/** 1 for equal boxes, and 0 for boxes that do not meet. */
function likeness(a: Bounds, b: Bounds): number {
  const shared = sizeOf(
    a.map((edge, side) => Math[side < 2 ? "max" : "min"](edge, b[side]!)) as Bounds,
  );
  return shared / (sizeOf(a) + sizeOf(b) - shared);
}

/**
 * Ids for outlines that come with none. An outline is named after its shape, but one that was
 * redrawn takes over the id of the earlier zone that it mostly covers.
 */
export function idsByShape(prefix: string, outlines: Outline[], earlier: EarlierZone[]): string[] {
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
      .filter((candidate) => candidate.likeness > 0.5)
      .sort((a, b) => b.likeness - a.likeness || (a.id < b.id ? -1 : 1));
    if (heir) taken.add(heir.id);
    return heir?.id ?? id;
  });
}
