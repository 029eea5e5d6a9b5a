import type { OutlinePart } from "../model/geometry.ts";
import { boundsOfRings } from "./measure.ts";

/** Per edge: its southern and northern latitude, its southern longitude, its slope and its ring. */
const EDGE_SIZE = 5;
/** Bands are as thin as they can be while an edge lies in about this many, on average. */
const BANDS_PER_EDGE = 3;

/** A polygon whose edges are filed by latitude, so that a ray is tested against only a few. */
export class Shape {
  private readonly edges: Float64Array;
  private readonly bandStarts: Uint32Array;
  private readonly bandEdges: Uint32Array;
  private readonly south: number;
  private readonly bandsPerDegree: number;

  constructor(part: OutlinePart) {
    const edges: number[] = [];
    let climb = 0;
    part.forEach((ring, ringIndex) => {
      for (let i = 1; i < ring.length; i++) {
        const rising = ring[i - 1]![1] < ring[i]![1];
        const low = ring[rising ? i - 1 : i]!;
        const high = ring[rising ? i : i - 1]!;
        const rise = high[1] - low[1];
        if (rise > 0) edges.push(low[1], high[1], low[0], (high[0] - low[0]) / rise, ringIndex);
        climb += rise;
      }
    });
    const [, south, , north] = boundsOfRings(part);
    this.edges = Float64Array.from(edges);
    this.south = south;
    this.bandsPerDegree = climb > 0 ? (BANDS_PER_EDGE * edges.length) / EDGE_SIZE / climb : 0;

    const eachFiling = (file: (band: number, edge: number) => void) => {
      for (let edge = 0; edge < edges.length; edge += EDGE_SIZE) {
        const last = this.bandOf(edges[edge + 1]!);
        for (let band = this.bandOf(edges[edge]!); band <= last; band++) file(band, edge);
      }
    };
    const starts = new Uint32Array(this.bandOf(north) + 2);
    eachFiling((band) => starts[band + 1]!++);
    for (let band = 1; band < starts.length; band++) starts[band]! += starts[band - 1]!;
    this.bandStarts = starts.slice();
    this.bandEdges = new Uint32Array(starts[starts.length - 1]!);
    eachFiling((band, edge) => (this.bandEdges[starts[band]!++] = edge));
  }

  /** Inside the outer ring and inside no hole. Rings count singly, since real holes overlap. */
  contains(lng: number, lat: number): boolean {
    const { edges, bandEdges, bandStarts } = this;
    const band = this.bandOf(lat);
    if (!(band >= 0 && band < bandStarts.length - 1)) return false;
    let ring = 0;
    let excluded = true;
    for (let i = bandStarts[band]!, end = bandStarts[band + 1]!; i < end; i++) {
      const edge = bandEdges[i]!;
      const rise = lat - edges[edge]!;
      if (rise < 0 || lat >= edges[edge + 1]!) continue;
      if (lng >= edges[edge + 2]! + rise * edges[edge + 3]!) continue;
      if (edges[edge + 4] !== ring) {
        if (excluded) return false;
        ring = edges[edge + 4]!;
      }
      excluded = !excluded;
    }
    return !excluded;
  }

  private bandOf(lat: number): number {
    return Math.floor((lat - this.south) * this.bandsPerDegree);
  }
}
