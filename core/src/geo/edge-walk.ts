import type { LatLng, Outline } from "../model/geometry.ts";
import { METERS_PER_DEGREE_LAT, metersPerDegreeLng, movedBy, partsOf } from "./measure.ts";

/** A point on an edge, in metres from where the walk is seen, and the way into the outline. */
export interface EdgeStop {
  east: number;
  north: number;
  inwardEast: number;
  inwardNorth: number;
  distanceMeters: number;
}

const SHORTEST_STEP_METERS = 20;
/** Further away, a step is this share of the distance. */
const STEP_SHARE = 0.05;

/**
 * Stops at even steps along every edge within reach, and at the nearest point of each ring. That one
 * keeps `cornerMeters` from the ends of its edge, since a step inwards from a corner may miss.
 */
export function walkEdges(
  outline: Outline,
  from: LatLng,
  reachMeters: number,
  cornerMeters: number,
): EdgeStop[] {
  const lngScale = metersPerDegreeLng(from.lat);
  const stops: EdgeStop[] = [];
  for (const part of partsOf(outline)) {
    for (const ring of part) {
      const first = stops.length;
      let nearest: EdgeStop | null = null;
      let twiceArea = 0;
      let toNextStop = cornerMeters;
      let x = (ring[0]![0] - from.lng) * lngScale;
      let y = (ring[0]![1] - from.lat) * METERS_PER_DEGREE_LAT;
      for (let i = 1; i < ring.length; i++) {
        const dx = (ring[i]![0] - from.lng) * lngScale - x;
        const dy = (ring[i]![1] - from.lat) * METERS_PER_DEGREE_LAT - y;
        const length = (dx * dx + dy * dy) ** 0.5;
        const atLeast = (x * x + y * y) ** 0.5 - length;
        twiceArea += x * dy - y * dx;
        if (length > 0 && atLeast <= reachMeters) {
          if (!nearest || atLeast < nearest.distanceMeters) {
            const margin = Math.min(cornerMeters, length / 2);
            const along = Math.max(margin, Math.min(length - margin, -(x * dx + y * dy) / length));
            const stop = stopAt(x, y, dx / length, dy / length, along);
            if (!nearest || stop.distanceMeters < nearest.distanceMeters) nearest = stop;
          }
          while (toNextStop < length) {
            const stop = stopAt(x, y, dx / length, dy / length, toNextStop);
            stops.push(stop);
            toNextStop += Math.max(SHORTEST_STEP_METERS, stop.distanceMeters * STEP_SHARE);
          }
          toNextStop -= length;
        }
        x += dx;
        y += dy;
      }
      if (nearest) stops.push(nearest);
      // The outline is on the left of an anticlockwise outer ring, and of a clockwise hole.
      if (twiceArea > 0 !== (ring === part[0])) stops.slice(first).forEach(turnAround);
    }
  }
  return stops;
}

function stopAt(x: number, y: number, unitX: number, unitY: number, along: number): EdgeStop {
  const [east, north] = [x + along * unitX, y + along * unitY];
  const distanceMeters = Math.hypot(east, north);
  return { east, north, inwardEast: -unitY, inwardNorth: unitX, distanceMeters };
}

function turnAround(stop: EdgeStop) {
  stop.inwardEast *= -1;
  stop.inwardNorth *= -1;
}

/** To about 10 cm, and before the point is looked up, so that it can be printed and typed again. */
const rounded = (degrees: number) => Math.round(degrees * 1e6) / 1e6;

export function stepIn(from: LatLng, stop: EdgeStop, metersInwards: number) {
  const east = stop.east + stop.inwardEast * metersInwards;
  const north = stop.north + stop.inwardNorth * metersInwards;
  const { lat, lng } = movedBy(from, east, north);
  return {
    point: { lat: rounded(lat), lng: rounded(lng) },
    distanceMeters: Math.hypot(east, north),
  };
}
