// Distances here are at most a few kilometres, over which a flat map is exact to centimetres.
import type { Bounds, LatLng, Outline, OutlinePart, Position } from "../model/geometry.ts";

export const METERS_PER_DEGREE_LAT = 111_195;

/** A box around Denmark, Bornholm included. It also takes in some of Sweden and Germany. */
export const DENMARK_BOUNDS: Bounds = [7.9, 54.4, 15.3, 57.9];

export function metersPerDegreeLng(lat: number): number {
  return METERS_PER_DEGREE_LAT * Math.cos((lat * Math.PI) / 180);
}

export function metersBetween(a: LatLng, b: LatLng): number {
  const east = (b.lng - a.lng) * metersPerDegreeLng((a.lat + b.lat) / 2);
  return Math.hypot(east, (b.lat - a.lat) * METERS_PER_DEGREE_LAT);
}

export function movedBy({ lat, lng }: LatLng, metersEast: number, metersNorth: number): LatLng {
  return {
    lat: lat + metersNorth / METERS_PER_DEGREE_LAT,
    lng: lng + metersEast / metersPerDegreeLng(lat),
  };
}

export function boundsAround(point: LatLng, meters: number): Bounds {
  const southWest = movedBy(point, -meters, -meters);
  const northEast = movedBy(point, meters, meters);
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

export function boundsContain([west, south, east, north]: Bounds, { lat, lng }: LatLng): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

export function boundsMeet(a: Bounds, b: Bounds): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}

export function partsOf(outline: Outline): OutlinePart[] {
  return outline.type === "Polygon" ? [outline.coordinates] : outline.coordinates;
}

export function boundsOfRings(rings: readonly Position[][]): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const ring of rings) {
    for (const position of ring) {
      bounds[0] = Math.min(bounds[0], position[0]);
      bounds[1] = Math.min(bounds[1], position[1]);
      bounds[2] = Math.max(bounds[2], position[0]);
      bounds[3] = Math.max(bounds[3], position[1]);
    }
  }
  return bounds;
}

export function boundsOf(outline: Outline): Bounds {
  return boundsOfRings(partsOf(outline).flat());
}

function ringArea(ring: Position[]): number {
  const [originLng, originLat] = ring[0]!;
  let twice = 0;
  for (let i = 2; i < ring.length; i++) {
    const a = ring[i - 1]!;
    const b = ring[i]!;
    twice += (a[0] - originLng) * (b[1] - originLat) - (b[0] - originLng) * (a[1] - originLat);
  }
  const [, south, , north] = boundsOfRings([ring]);
  return (Math.abs(twice) / 2) * METERS_PER_DEGREE_LAT * metersPerDegreeLng((south + north) / 2);
}

/** In square metres, without the holes. Rounded, so that equal outlines tie however they are drawn. */
export function areaOf(outline: Outline): number {
  let area = 0;
  for (const part of partsOf(outline)) {
    part.forEach((ring, index) => (area += index === 0 ? ringArea(ring) : -ringArea(ring)));
  }
  return Math.round(area * 100) / 100;
}

/** From corner to corner. */
export function metersAcross([west, south, east, north]: Bounds): number {
  return metersBetween({ lat: south, lng: west }, { lat: north, lng: east });
}

export const cornersOf = ([west, south, east, north]: Bounds): Position[] => [
  [west, south],
  [east, north],
];
