import type { Bounds, OutlinePart } from "../model/geometry.ts";
import { Shape } from "./shape.ts";

const SIDE = 80;
const [UNTRIED, OUTSIDE, INSIDE, ON_EDGE] = [0, 1, 2, 3];

/** A shape under a grid. One ray settles the whole of any square that no edge passes through. */
export class LargeShape {
  private readonly exact: Shape;
  private readonly west: number;
  private readonly south: number;
  private readonly columnsPerDegree: number;
  private readonly rowsPerDegree: number;
  private readonly squares = new Uint8Array(SIDE * SIDE);

  constructor(part: OutlinePart, box: Bounds) {
    this.exact = new Shape(part);
    [this.west, this.south] = box;
    this.columnsPerDegree = (SIDE - 1) / (box[2] - box[0]);
    this.rowsPerDegree = (SIDE - 1) / (box[3] - box[1]);
    for (const ring of part) {
      const corners = ring.map((position) => this.squareOf(position[0], position[1]));
      for (let i = 1; i < corners.length; i++) this.markEdge(corners[i - 1]!, corners[i]!);
    }
  }

  /** Takes a point within the shape's box. */
  contains(lng: number, lat: number): boolean {
    const square = this.squareOf(lng, lat);
    const known = this.squares[square];
    if (known === INSIDE || known === OUTSIDE) return known === INSIDE;
    const inside = this.exact.contains(lng, lat);
    if (known === UNTRIED) this.squares[square] = inside ? INSIDE : OUTSIDE;
    return inside;
  }

  /** Marks the whole block of squares between those of an edge's two ends. */
  private markEdge(from: number, to: number) {
    const west = Math.min(from % SIDE, to % SIDE);
    const east = Math.max(from % SIDE, to % SIDE);
    const first = Math.min(from, to);
    for (let row = first - (first % SIDE); row <= Math.max(from, to); row += SIDE) {
      this.squares.fill(ON_EDGE, row + west, row + east + 1);
    }
  }

  private squareOf(lng: number, lat: number): number {
    const column = Math.floor((lng - this.west) * this.columnsPerDegree);
    const row = Math.floor((lat - this.south) * this.rowsPerDegree);
    return row * SIDE + column;
  }
}
