export interface LatLng {
  lat: number;
  lng: number;
}

/** GeoJSON order: longitude first. */
export type Position = [lng: number, lat: number];

/** A closed outer ring, then its holes. */
export type OutlinePart = Position[][];

export type Outline =
  | { type: "Polygon"; coordinates: OutlinePart }
  | { type: "MultiPolygon"; coordinates: OutlinePart[] };

export type Bounds = [west: number, south: number, east: number, north: number];
