import { metersBetween } from "../geo/measure.ts";
import type { VehicleTraits } from "../model/driver.ts";
import type { LatLng } from "../model/geometry.ts";

// Each circle takes in the whole town, not only its environmental zone: it leads to a notice and
// never to a verdict. Frederiksberg lies within Copenhagen's.
const TOWNS = [
  { town: "copenhagen", lat: 55.675, lng: 12.55, radiusMeters: 8000 },
  { town: "aarhus", lat: 56.157, lng: 10.2, radiusMeters: 4500 },
  { town: "odense", lat: 55.396, lng: 10.388, radiusMeters: 4500 },
  { town: "aalborg", lat: 57.044, lng: 9.925, radiusMeters: 4000 },
] as const;

export type EnvironmentalTown = (typeof TOWNS)[number]["town"];

/** The town whose environmental zone the driver of this vehicle should hear about, if any. */
export function dieselTownAt(
  point: LatLng,
  vehicle: VehicleTraits | null,
): EnvironmentalTown | null {
  if (vehicle?.fuel !== "diesel") return null;
  return TOWNS.find((centre) => metersBetween(centre, point) <= centre.radiusMeters)?.town ?? null;
}
