import type { OutlinePart } from "../model/geometry.ts";
import { boundsOfRings } from "./measure.ts";

type Edge = [southLat: number, northLat: number, southLng: number, slope: number, ring: number];
const EDGE_SIZE = 5;

/** A polygon whose edges are filed in bands of latitude, so that a ray is tested against only a few. */
export class Shape {
  /** Where each band begins, and then the bands' edges: one array, so one trip to memory. */
  private readonly table: number[];
  private readonly south: number;
  private readonly bandsPerDegree: number;
  private readonly bandCount: number;

  constructor(part: OutlinePart) {
    const edges: Edge[] = [];
    let climb = 0;
    part.forEach((ring, ringIndex) => {
      for (let i = 1; i < ring.length; i++) {
        const rising = ring[i - 1]![1] < ring[i]![1];
        const low = ring[rising ? i - 1 : i]!;
        const high = ring[rising ? i : i - 1]!;
        const rise = high[1] - low[1];
        if (rise > 0) edges.push([low[1], high[1], low[0], (high[0] - low[0]) / rise, ringIndex]);
        climb += rise;
      }
    });
    const [, south, , north] = boundsOfRings(part);
    this.south = south;
    // A band is as high as the average edge, so the table stays in proportion to any outline.
    this.bandsPerDegree = climb > 0 ? edges.length / Math.max(climb, north - south) : 0;
    this.bandCount = this.bandOf(north) + 1;

    // A counting sort: find where each band ends, then fill it backwards.
    const sizes = Array<number>(this.bandCount + 1).fill(0);
    for (const [low, high] of edges) {
      for (let band = this.bandOf(low); band <= this.bandOf(high); band++)
        sizes[band]! += EDGE_SIZE;
    }
    const table: number[] = (this.table = []);
    let end = sizes.length;
    for (const size of sizes) table.push((end += size));
    table.length = end;
    for (const edge of edges.reverse()) {
      for (let band = this.bandOf(edge[0]); band <= this.bandOf(edge[1]); band++) {
        const at = (table[band]! -= EDGE_SIZE);
        for (let i = 0; i < EDGE_SIZE; i++) table[at + i] = edge[i]!;
      }
    }
  }

  /** Inside the outer ring and inside no hole. Rings count singly, so holes may overlap. */
  contains(lng: number, lat: number): boolean {
    const { table } = this;
    const band = this.bandOf(lat);
    if (!(band >= 0 && band < this.bandCount)) return false;
    let ring = 0;
    let excluded = true;
    for (let edge = table[band]! | 0, end = table[band + 1]!; edge < end; edge += EDGE_SIZE) {
      const rise = lat - table[edge]!;
      if (rise < 0 || lat >= table[edge + 1]!) continue;
      if (lng >= table[edge + 2]! + rise * table[edge + 3]!) continue;
      if (table[edge + 4] !== ring) {
        if (excluded) return false;
        ring = table[edge + 4]!;
      }
      excluded = !excluded;
    }
    return !excluded;
  }

  private bandOf(lat: number): number {
    return Math.floor((lat - this.south) * this.bandsPerDegree);
  }
}
