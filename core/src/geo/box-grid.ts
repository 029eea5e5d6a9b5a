import type { Bounds } from "../model/geometry.ts";

/** Boxes of like size, hashed by the squares that they touch. A point takes one step, where a tree takes many. */
export class BoxGrid<Item extends { box: Bounds }> {
  private readonly items: readonly Item[];
  private readonly squaresPerDegree: number;
  /** The box of each item filed, so that a whole bucket lies together in memory. */
  private readonly sides: Float64Array;
  private readonly lastBucket: number;
  private readonly bucketStarts: Uint32Array;
  private readonly filed: Uint32Array;

  constructor(items: readonly Item[], squaresPerDegree: number) {
    this.items = items;
    this.squaresPerDegree = squaresPerDegree;
    const squareOf = (degrees: number) => Math.floor(degrees * squaresPerDegree);
    const hashes: number[] = [];
    const owners: number[] = [];
    items.forEach(({ box }, index) => {
      for (let column = squareOf(box[0]); column <= squareOf(box[2]); column++) {
        for (let row = squareOf(box[1]); row <= squareOf(box[3]); row++) {
          hashes.push(hashOf(column, row));
          owners.push(index);
        }
      }
    });

    // A counting sort: find where each bucket ends, then fill it backwards.
    const last = (this.lastBucket = (1 << (32 - Math.clz32(hashes.length))) - 1);
    const starts = (this.bucketStarts = new Uint32Array(last + 2));
    for (const hash of hashes) starts[hash & last]!++;
    for (let bucket = 1; bucket < starts.length; bucket++) starts[bucket]! += starts[bucket - 1]!;
    this.filed = new Uint32Array(hashes.length);
    this.sides = new Float64Array(4 * hashes.length);
    owners.forEach((owner, index) => {
      const slot = --starts[hashes[index]! & last]!;
      this.filed[slot] = owner;
      this.sides.set(items[owner]!.box, 4 * slot);
    });
  }

  /** Calls `visit` for each item whose box holds the point. One may come twice. */
  visitAt<Found>(
    lng: number,
    lat: number,
    visit: (item: Item, lng: number, lat: number, found: Found) => void,
    found: Found,
  ) {
    const { sides, filed, bucketStarts, squaresPerDegree } = this;
    const hash = hashOf(Math.floor(lng * squaresPerDegree), Math.floor(lat * squaresPerDegree));
    const bucket = hash & this.lastBucket;
    for (let i = bucketStarts[bucket]!, end = bucketStarts[bucket + 1]!; i < end; i++) {
      const at = 4 * i;
      // One branch for all four sides, since a processor cannot guess any of them.
      const across = +(lng >= sides[at]!) & +(lng <= sides[at + 2]!);
      const along = +(lat >= sides[at + 1]!) & +(lat <= sides[at + 3]!);
      if (across & along) visit(this.items[filed[i]!]!, lng, lat, found);
    }
  }
}

const hashOf = (column: number, row: number) => (Math.imul(column, 0x9e3779b1) >>> 8) + row;
