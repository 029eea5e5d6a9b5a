import { METERS_PER_DEGREE_LAT, metersPerDegreeLng } from "../geo/measure.ts";
import type { LatLng, Position } from "../model/geometry.ts";

const LEAST_SQUARE_POINTS = 24;
const SQUARES_EACH_WAY = 50;

/** Squares of a round size around a point, to give scale to a map that has no streets. */
export function gridAround(centre: LatLng, metersPerPoint: number) {
  const least = metersPerPoint * LEAST_SQUARE_POINTS;
  const unit = 10 ** Math.floor(Math.log10(least));
  const meters = unit * [1, 2, 5, 10].find((times) => times * unit >= least)!;
  // A whole degree's scale keeps the lines in place as the map moves.
  const wide = meters / metersPerDegreeLng(Math.round(centre.lat));
  const high = meters / METERS_PER_DEGREE_LAT;
  const corner = (column: number, row: number): Position => [
    (Math.round(centre.lng / wide) + column) * wide,
    (Math.round(centre.lat / high) + row) * high,
  ];
  const lines: Position[][] = [];
  for (let at = -SQUARES_EACH_WAY; at <= SQUARES_EACH_WAY; at++) {
    lines.push([corner(at, -SQUARES_EACH_WAY), corner(at, SQUARES_EACH_WAY)]);
    lines.push([corner(-SQUARES_EACH_WAY, at), corner(SQUARES_EACH_WAY, at)]);
  }
  return { meters, lines };
}
