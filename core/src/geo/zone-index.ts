import type { Bounds, LatLng, Outline, OutlinePart } from "../model/geometry.ts";
import { BoxGrid } from "./box-grid.ts";
import { LargeShape } from "./large-shape.ts";
import { boundsMeet, boundsOfRings, partsOf } from "./measure.ts";
import { Shape } from "./shape.ts";

/** About 450 m from south to north. */
const LARGE_DEGREES = 0.004;
/** The finest grid's squares are about 110 by 60 m. */
const SQUARES_PER_DEGREE = 1000;
/** Each further grid has squares this many times as wide, and takes boxes of up to that many squares. */
const GRID_STEP = 8;

/** One polygon of a zone. Its shape is made when it is first hit. */
interface Piece<Item> {
  zone: Item;
  part: OutlinePart;
  box: Bounds;
  shape: Shape | LargeShape | null;
}

const degreesOf = ({ box }: Piece<unknown>) => Math.max(box[2] - box[0], box[3] - box[1]);

const isLarge = (piece: Piece<unknown>) => degreesOf(piece) > LARGE_DEGREES;

function squaresPerDegreeFor(piece: Piece<unknown>): number {
  let perDegree = isLarge(piece) ? SQUARES_PER_DEGREE / GRID_STEP : SQUARES_PER_DEGREE;
  while (degreesOf(piece) * perDegree > GRID_STEP) perDegree /= GRID_STEP;
  return perDegree;
}

/** The app makes a new index for each spot, and the same large zones are in most of them. */
const piecesOfLargeZones = new WeakMap<object, Piece<unknown>[]>();

function piecesOf<Item extends { polygon: Outline }>(zone: Item): Piece<Item>[] {
  const pieces =
    piecesOfLargeZones.get(zone) ??
    partsOf(zone.polygon).map((part) => ({ zone, part, box: boundsOfRings(part), shape: null }));
  if (pieces.some(isLarge)) piecesOfLargeZones.set(zone, pieces);
  return pieces as Piece<Item>[];
}

function addIfInside<Item>(piece: Piece<Item>, lng: number, lat: number, found: Item[]) {
  piece.shape ??= isLarge(piece) ? new LargeShape(piece.part, piece.box) : new Shape(piece.part);
  if (piece.shape.contains(lng, lat) && !found.includes(piece.zone)) found.push(piece.zone);
}

/** Finds zones by position, in a grid for each size of zone that there is. */
export class ZoneIndex<Item extends { polygon: Outline }> {
  private readonly pieces: Piece<Item>[];
  private readonly grids: BoxGrid<Piece<Item>>[];

  constructor(zones: readonly Item[]) {
    const pieces = zones.flatMap(piecesOf);
    this.pieces = [...pieces.filter(isLarge), ...pieces.filter((piece) => !isLarge(piece))];
    const sizes = pieces.map(squaresPerDegreeFor);
    const ofSize = (size: number) => pieces.filter((_, index) => sizes[index] === size);
    this.grids = [...new Set(sizes)].map((size) => new BoxGrid(ofSize(size), size));
  }

  /** The zones that contain the point, in no order. */
  at({ lat, lng }: LatLng): Item[] {
    const { grids } = this;
    const found: Item[] = [];
    for (let i = 0; i < grids.length; i++) grids[i]!.visitAt(lng, lat, addIfInside, found);
    return found;
  }

  /** The zones with a part whose box meets the bounds, the large first. It goes through them all. */
  within(bounds: Bounds): Item[] {
    const meets = ({ box }: Piece<Item>) => boundsMeet(box, bounds);
    return [...new Set(this.pieces.filter(meets).map(({ zone }) => zone))];
  }
}
