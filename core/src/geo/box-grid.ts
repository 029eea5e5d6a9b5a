import type { Bounds } from "../model/geometry.ts";

/** Squares of about 110 by 60 m. */
const SQUARES_PER_DEGREE = 1000;

const squareOf = (degrees: number) => Math.floor(degrees * SQUARES_PER_DEGREE);

/** Small boxes, hashed by the squares that they touch. A point takes one step, where a tree takes many. */
export class BoxGrid {
  private readonly sides: Float64Array;
  private readonly bucketStarts: Uint32Array;
  private readonly filed: Uint32Array;

  constructor(boxes: readonly Bounds[]) {
    this.sides = new Float64Array(4 * boxes.length);
    boxes.forEach((box, index) => this.sides.set(box, 4 * index));
    const eachFiling = (file: (bucket: number, index: number) => void) =>
      boxes.forEach(([west, south, east, north], index) => {
        for (let column = squareOf(west); column <= squareOf(east); column++) {
          for (let row = squareOf(south); row <= squareOf(north); row++) {
            file(this.bucketOf(column, row), index);
          }
        }
      });

    // A counting sort: find where each bucket ends, then fill it backwards.
    const starts = (this.bucketStarts = new Uint32Array(2 * boxes.length + 2));
    eachFiling((bucket) => starts[bucket]!++);
    for (let bucket = 1; bucket < starts.length; bucket++) starts[bucket]! += starts[bucket - 1]!;
    this.filed = new Uint32Array(starts[starts.length - 1]!);
    eachFiling((bucket, index) => (this.filed[--starts[bucket]!] = index));
  }

  /** The numbers of the boxes that hold the point. One may come twice. */
  at(lng: number, lat: number): number[] {
    const found: number[] = [];
    const { sides, filed, bucketStarts } = this;
    const bucket = this.bucketOf(squareOf(lng), squareOf(lat));
    for (let i = bucketStarts[bucket]!; i < bucketStarts[bucket + 1]!; i++) {
      const at = 4 * filed[i]!;
      if (lng < sides[at]! || lat < sides[at + 1]! || lng > sides[at + 2]! || lat > sides[at + 3]!)
        continue;
      found.push(filed[i]!);
    }
    return found;
  }

  private bucketOf(column: number, row: number): number {
    return ((Math.imul(column, 73_856_093) + row) & 0x3fffffff) % (this.bucketStarts.length - 1);
  }
}
