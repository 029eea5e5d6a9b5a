import Flatbush from "flatbush";
import type { Bounds, LatLng, Outline, OutlinePart } from "../model/geometry.ts";
import { boundsOfRings, partsOf } from "./measure.ts";
import { Shape } from "./shape.ts";

const NODE_SIZE = 4;
/** About 300 m from south to north. */
const LARGE_DEGREES = 0.003;

interface Entry<Item> {
  zone: Item;
  part: OutlinePart;
  shape: Shape | null;
}

/** Finds zones by position. Only boxes are built up front; a shape is prepared when first hit. */
export class ZoneIndex<Item extends { polygon: Outline }> {
  /** Large parts have a tree of their own: among the kerbs, they would swell every node above them. */
  private readonly trees: { boxes: Flatbush; entries: Entry<Item>[] }[] = [];

  constructor(zones: readonly Item[]) {
    const small: [Entry<Item>, Bounds][] = [];
    const large: typeof small = [];
    for (const zone of zones) {
      for (const part of partsOf(zone.polygon)) {
        const box = boundsOfRings(part);
        const isLarge = Math.max(box[2] - box[0], box[3] - box[1]) > LARGE_DEGREES;
        (isLarge ? large : small).push([{ zone, part, shape: null }, box]);
      }
    }
    // Flatbush refuses to be empty.
    for (const boxed of [small, large].filter(({ length }) => length > 0)) {
      const boxes = new Flatbush(boxed.length, NODE_SIZE);
      for (const [, box] of boxed) boxes.add(...box);
      boxes.finish();
      this.trees.push({ boxes, entries: boxed.map(([entry]) => entry) });
    }
  }

  /** The zones that contain the point, in no order. */
  at({ lat, lng }: LatLng): Item[] {
    const found: Item[] = [];
    for (const { boxes, entries } of this.trees) {
      for (const index of boxes.search(lng, lat, lng, lat)) {
        const entry = entries[index]!;
        entry.shape ??= new Shape(entry.part);
        if (entry.shape.contains(lng, lat) && !found.includes(entry.zone)) found.push(entry.zone);
      }
    }
    return found;
  }

  /** The zones with a part whose box meets `bounds`, in no order. */
  within(bounds: Bounds): Item[] {
    const zones = this.trees.flatMap(({ boxes, entries }) =>
      boxes.search(...bounds).map((index) => entries[index]!.zone),
    );
    return [...new Set(zones)];
  }
}
