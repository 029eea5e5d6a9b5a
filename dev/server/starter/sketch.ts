import type { Outline, Position } from "@kvarter/core";

function corners(sketch: string): Position[] {
  return sketch.split(/\s+/).map((corner) => corner.split(",").map(Number) as Position);
}

export function sketchedLine(sketch: string) {
  return { type: "LineString" as const, coordinates: corners(sketch) };
}

export function sketchedOutline(sketch: string): Outline {
  const ring = corners(sketch);
  return { type: "Polygon", coordinates: [[...ring, ring[0]!]] };
}
