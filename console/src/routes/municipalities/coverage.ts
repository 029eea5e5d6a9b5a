import type { MunicipalityRow } from "@kvarter/core";
import { CircleCheck, CircleOff, SquareParking } from "lucide-react";

/** How much a driver can be told in a municipality, best first. */
export const COVERAGES = ["zones", "places", "nothing"] as const;
export type Coverage = (typeof COVERAGES)[number];

export const COVERAGE_LOOK = {
  zones: { tone: "good", icon: CircleCheck },
  places: { tone: "caution", icon: SquareParking },
  nothing: { tone: "neutral", icon: CircleOff },
} as const;

export function coverageOf({ zones, unconfirmedZones, carParks }: MunicipalityRow): Coverage {
  if (zones > unconfirmedZones) return "zones";
  return zones + carParks > 0 ? "places" : "nothing";
}

export const placesIn = ({ zones, carParks }: MunicipalityRow) => zones + carParks;

export const MUNICIPALITY_SORTS = ["most", "fewest", "name"] as const;
