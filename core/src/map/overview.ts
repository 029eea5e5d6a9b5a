// From far out, the map shows where there is data. It needs only how many records each cell holds.
import { METERS_PER_DEGREE_LAT, boundsContain, metersBetween } from "../geo/measure.ts";
import type { LatLng } from "../model/geometry.ts";
import { METERS_PER_DEGREE_LNG, groundOfCell } from "./cells.ts";
import { MOST_SHAPES } from "./shapes.ts";
import { drawnBounds, type MapView } from "./view.ts";

/** Beyond this scale, dots stand in for car parks and for zones that are too small to draw. */
export const OVERVIEW_METERS_PER_POINT = 30;

const FINEST_METERS = 1000;
/** What a zone counts for if it is filed in a larger cell than that. */
const PLACES_IN_DISTRICT = 100;
/** In screen points. */
const DOT = { apart: 20, leastRadius: 2, tenfold: 1.6, mostRadius: 8 };

/** So many places, around their common centre. */
export interface Cluster extends LatLng {
  count: number;
}

function merged(clusters: Cluster[], meters: number): Cluster[] {
  const squares = new Map<number, Cluster>();
  for (const { lat, lng, count } of clusters) {
    const column = Math.floor((lng * METERS_PER_DEGREE_LNG) / meters);
    const key = column * 1e5 + Math.floor((lat * METERS_PER_DEGREE_LAT) / meters);
    const square = squares.get(key) ?? { lat, lng, count: 0 };
    square.count += count;
    square.lat += ((lat - square.lat) * count) / square.count;
    square.lng += ((lng - square.lng) * count) / square.count;
    squares.set(key, square);
  }
  return [...squares.values()];
}

export function clustersOfCells(counts: Record<string, number>): Cluster[] {
  const cells = Object.entries(counts).flatMap(([cell, count]) => {
    const ground = groundOfCell(cell);
    if (!ground) return [];
    const { lat, lng, meters } = ground;
    return { lat, lng, count: meters > FINEST_METERS ? count * PLACES_IN_DISTRICT : count };
  });
  return merged(cells, FINEST_METERS);
}

/** Their squares double in steps, so that a drag or a small pinch moves no dot. */
export function overviewDots(clusters: Cluster[], view: MapView) {
  const steps = Math.ceil(Math.log2((DOT.apart * view.metersPerPoint) / FINEST_METERS));
  const meters = FINEST_METERS * 2 ** Math.max(0, steps);
  const bounds = drawnBounds(view);
  return merged(clusters, meters)
    .filter((dot) => boundsContain(bounds, dot))
    .sort((a, b) => metersBetween(view.centre, a) - metersBetween(view.centre, b))
    .slice(0, MOST_SHAPES)
    .map((dot) => {
      const radius = Math.min(
        DOT.leastRadius + DOT.tenfold * Math.log10(dot.count),
        DOT.mostRadius,
      );
      return { ...dot, radiusMeters: radius * view.metersPerPoint };
    });
}
