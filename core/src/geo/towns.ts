import type { LatLng } from "../model/geometry.ts";
import { metersBetween } from "./measure.ts";
import table from "./towns.json" with { type: "json" };

export interface DanishTown extends LatLng {
  name: string;
  population: number;
}

/** Largest first. */
export const DANISH_TOWNS = (table.rows as [string, number, number, number][]).map(
  ([name, lat, lng, population]): DanishTown => ({ name, lat, lng, population }),
);

const SQUARE_METERS_A_HEAD = 350;
const NEAR_METERS = 20_000;

/** Negative inside the town, taken as a disc that holds its people. Outside, the metres to its edge. */
function remoteness({ population }: DanishTown, meters: number): number {
  const radius = Math.sqrt((population * SQUARE_METERS_A_HEAD) / Math.PI);
  return meters < radius ? meters / radius - 1 : meters - radius;
}

/**
 * The town that a point lies in or near, with the metres to its centre, or null if none is within
 * 20 km. A city's outskirts belong to the city, even where a village's centre is closer.
 */
export function nearestTown(point: LatLng): (DanishTown & { meters: number }) | null {
  let nearest = null;
  let least = Infinity;
  for (const town of DANISH_TOWNS) {
    const meters = metersBetween(point, town);
    if (meters > NEAR_METERS || remoteness(town, meters) >= least) continue;
    least = remoteness(town, meters);
    nearest = { ...town, meters };
  }
  return nearest;
}
