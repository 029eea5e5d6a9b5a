import Flatbush from "flatbush";
import type { Bounds, LatLng, Outline, OutlinePart } from "../model/geometry.ts";
import { boundsOfRings, partsOf } from "./measure.ts";
import { Shape } from "./shape.ts";

const NODE_SIZE = 8;

/** Finds zones by position. Only boxes are built up front; a shape is prepared when first hit. */
export class ZoneIndex<Item extends { polygon: Outline }> {
  private readonly parts: OutlinePart[] = [];
  private readonly owners: Item[] = [];
  private readonly shapes: (Shape | null)[];
  private readonly boxes: Flatbush | null;

  constructor(zones: readonly Item[]) {
    for (const zone of zones) {
      for (const part of partsOf(zone.polygon)) {
        this.parts.push(part);
        this.owners.push(zone);
      }
    }
    this.shapes = this.parts.map(() => null);
    // Flatbush refuses to be empty.
    this.boxes = this.parts.length > 0 ? new Flatbush(this.parts.length, NODE_SIZE) : null;
    for (const part of this.parts) this.boxes?.add(...boundsOfRings(part));
    this.boxes?.finish();
  }

  /** The zones that contain the point, in no order. */
  at({ lat, lng }: LatLng): Item[] {
    const found: Item[] = [];
    const candidates = this.boxes?.search(lng, lat, lng, lat) ?? [];
    for (let i = 0; i < candidates.length; i++) {
      const part = candidates[i]!;
      const shape = (this.shapes[part] ??= new Shape(this.parts[part]!));
      const zone = this.owners[part]!;
      if (shape.contains(lng, lat) && !found.includes(zone)) found.push(zone);
    }
    return found;
  }

  /** The zones with a part whose box meets `bounds`, in no order. */
  within(bounds: Bounds): Item[] {
    return [...new Set(this.boxes?.search(...bounds).map((part) => this.owners[part]!))];
  }
}
