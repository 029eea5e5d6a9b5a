import Flatbush from "flatbush";
import type { Bounds, LatLng, Outline, OutlinePart } from "../model/geometry.ts";
import { BoxGrid } from "./box-grid.ts";
import { LargeShape } from "./large-shape.ts";
import { boundsOfRings, partsOf } from "./measure.ts";
import { Shape } from "./shape.ts";

/** About 450 m from south to north. */
const LARGE_DEGREES = 0.004;
const NODE_SIZE = 4;

/** One polygon of a zone. Its shape is made when it is first hit. */
interface Piece<Item> {
  zone: Item;
  part: OutlinePart;
  box: Bounds;
  shape: Shape | LargeShape | null;
}

const isLarge = ({ box }: Piece<unknown>) =>
  Math.max(box[2] - box[0], box[3] - box[1]) > LARGE_DEGREES;

/** The app makes a new index for each spot, and the same large zones are in most of them. */
const piecesOfLargeZones = new WeakMap<object, Piece<unknown>[]>();

function piecesOf<Item extends { polygon: Outline }>(zone: Item): Piece<Item>[] {
  const pieces =
    piecesOfLargeZones.get(zone) ??
    partsOf(zone.polygon).map((part) => ({ zone, part, box: boundsOfRings(part), shape: null }));
  if (pieces.some(isLarge)) piecesOfLargeZones.set(zone, pieces);
  return pieces as Piece<Item>[];
}

/** Finds zones by position: the few large ones in a tree, and the many small ones in a grid. */
export class ZoneIndex<Item extends { polygon: Outline }> {
  private readonly large: Piece<Item>[];
  private readonly small: Piece<Item>[];
  private readonly tree: Flatbush | null;
  private readonly grid: BoxGrid;

  constructor(zones: readonly Item[]) {
    const pieces = zones.flatMap(piecesOf);
    this.large = pieces.filter(isLarge);
    this.small = pieces.filter((piece) => !isLarge(piece));
    this.grid = new BoxGrid(this.small.map(({ box }) => box));
    // Flatbush refuses to be empty.
    this.tree = this.large.length > 0 ? new Flatbush(this.large.length, NODE_SIZE) : null;
    for (const { box } of this.large) this.tree?.add(...box);
    this.tree?.finish();
  }

  /** The zones that contain the point, in no order. */
  at({ lat, lng }: LatLng): Item[] {
    const found: Item[] = [];
    const consider = (piece: Piece<Item>) => {
      piece.shape ??= isLarge(piece)
        ? new LargeShape(piece.part, piece.box)
        : new Shape(piece.part);
      if (piece.shape.contains(lng, lat) && !found.includes(piece.zone)) found.push(piece.zone);
    };
    for (const index of this.tree?.search(lng, lat, lng, lat) ?? []) consider(this.large[index]!);
    for (const index of this.grid.at(lng, lat)) consider(this.small[index]!);
    return found;
  }

  /** The zones with a part whose box meets the bounds. It goes through them all. */
  within([west, south, east, north]: Bounds): Item[] {
    const meets = ({ box }: Piece<Item>) =>
      box[0] <= east && box[1] <= north && box[2] >= west && box[3] >= south;
    return [...new Set([...this.large, ...this.small].filter(meets).map(({ zone }) => zone))];
  }
}
