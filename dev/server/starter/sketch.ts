import type { Outline, Position } from "@kvarter/core";

export function sketchedOutline(sketch: string): Outline {
  const ring = sketch.split(/\s+/).map((corner) => corner.split(",").map(Number) as Position);
  return { type: "Polygon", coordinates: [[...ring, ring[0]!]] };
}
