import type { LatLng } from "@kvarter/core";

/** A shape on each line: `Name: x,y x,y …`, or only its corners. */
type Shapes = string;

/** One freehand drawing of a place. */
export interface Sheet {
  pointAt(x: number, y: number): LatLng;
  /** Land, where the coarse coastline may have sea. */
  ground: Shapes;
  water: Shapes;
  canals?: Shapes;
  parks: Shapes;
  /** Squares, yards and quays, on which no houses stand. */
  squares: Shapes;
  /** Buildings that are not part of a street's frontage. */
  halls: Shapes;
  railways?: Shapes;
  throughRoads: Shapes;
  mainStreets: Shapes;
  streets: Shapes;
  lanes: Shapes;
  /** A name and one point each. */
  districts?: Shapes;
}

/** Corners are the four decimals after these whole degrees, with the longitude first. */
export const decimalsAfter =
  (lng: number, lat: number): Sheet["pointAt"] =>
  (x, y) => ({ lng: lng + x / 1e4, lat: lat + y / 1e4 });

export function readShapes(shapes: Shapes | undefined, pointAt: Sheet["pointAt"]) {
  return (shapes?.match(/\S.*/g) ?? []).map((line) => ({
    name: line.match(/^(.*):/)?.[1],
    points: [...line.matchAll(/(-?\d+),(-?\d+)/g)].map(([, x, y]) => pointAt(Number(x), Number(y))),
  }));
}
