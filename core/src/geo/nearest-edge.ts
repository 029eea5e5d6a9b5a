import type { LatLng, Outline } from "../model/geometry.ts";
import { METERS_PER_DEGREE_LAT, metersPerDegreeLng, movedBy, partsOf } from "./measure.ts";

export interface EdgePoint {
  point: LatLng;
  distanceMeters: number;
}

/** The closest point on any edge of the outline, if there is one within reach. */
export function nearestEdge(outline: Outline, from: LatLng, reachMeters: number): EdgePoint | null {
  const lngScale = metersPerDegreeLng(from.lat);
  let nearest: EdgePoint | null = null;
  let reach = reachMeters;
  for (const ring of partsOf(outline).flat()) {
    for (let i = 1; i < ring.length; i++) {
      const ay = (ring[i - 1]![1] - from.lat) * METERS_PER_DEGREE_LAT;
      const by = (ring[i]![1] - from.lat) * METERS_PER_DEGREE_LAT;
      if ((ay > reach && by > reach) || (ay < -reach && by < -reach)) continue;
      const ax = (ring[i - 1]![0] - from.lng) * lngScale;
      const dx = (ring[i]![0] - from.lng) * lngScale - ax;
      const dy = by - ay;
      const along = Math.max(0, Math.min(1, -(ax * dx + ay * dy) / (dx * dx + dy * dy || 1)));
      const east = ax + along * dx;
      const north = ay + along * dy;
      const distanceMeters = Math.hypot(east, north);
      if (distanceMeters > reach) continue;
      reach = distanceMeters;
      nearest = { point: movedBy(from, east, north), distanceMeters };
    }
  }
  return nearest;
}
