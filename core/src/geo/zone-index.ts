import Flatbush from "flatbush";
import type { Bounds, LatLng, Outline, OutlinePart } from "../model/geometry.ts";
import { boundsOfRings, partsOf } from "./measure.ts";
import { Shape } from "./shape.ts";

const NODE_SIZE = 4;
/** About 300 m from south to north. */
const LARGE_DEGREES = 0.003;

interface Prepared {
  part: OutlinePart;
  box: Bounds;
  shape: Shape | null;
}

/** The app makes a new index for each spot, and the same large outlines are in most of them. */
const largeParts = new WeakMap<OutlinePart, Prepared>();

function prepare(part: OutlinePart): Prepared {
  const box = boundsOfRings(part);
  const prepared = { part, box, shape: null };
  if (Math.max(box[2] - box[0], box[3] - box[1]) > LARGE_DEGREES) largeParts.set(part, prepared);
  return prepared;
}

/** Finds zones by position. Only boxes are built up front; a shape is made when first hit. */
export class ZoneIndex<Item extends { polygon: Outline }> {
  /** Large parts have a tree of their own: among the kerbs, they would swell every node above them. */
  private readonly trees: { boxes: Flatbush; parts: Prepared[]; owners: Item[] }[] = [];

  constructor(zones: readonly Item[]) {
    const small = { parts: [] as Prepared[], owners: [] as Item[] };
    const large: typeof small = { parts: [], owners: [] };
    for (const zone of zones) {
      for (const part of partsOf(zone.polygon)) {
        const prepared = largeParts.get(part) ?? prepare(part);
        const { parts, owners } = largeParts.has(part) ? large : small;
        parts.push(prepared);
        owners.push(zone);
      }
    }
    for (const { parts, owners } of [small, large]) {
      // Flatbush refuses to be empty.
      if (parts.length === 0) continue;
      const boxes = new Flatbush(parts.length, NODE_SIZE);
      for (const { box } of parts) boxes.add(...box);
      boxes.finish();
      this.trees.push({ boxes, parts, owners });
    }
  }

  /** The zones that contain the point, in no order. */
  at({ lat, lng }: LatLng): Item[] {
    const found: Item[] = [];
    for (const { boxes, parts, owners } of this.trees) {
      for (const index of boxes.search(lng, lat, lng, lat)) {
        const prepared = parts[index]!;
        prepared.shape ??= new Shape(prepared.part);
        const zone = owners[index]!;
        if (prepared.shape.contains(lng, lat) && !found.includes(zone)) found.push(zone);
      }
    }
    return found;
  }

  /** The zones with a part whose box meets `bounds`, in no order. */
  within(bounds: Bounds): Item[] {
    const zones = this.trees.flatMap(({ boxes, owners }) =>
      boxes.search(...bounds).map((index) => owners[index]!),
    );
    return [...new Set(zones)];
  }
}
