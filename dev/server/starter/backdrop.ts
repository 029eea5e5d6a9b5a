import type { MapSketch } from "@kvarter/api/services/backdrop";
import { CITY_GROUND, PARKS, STREETS, WATER } from "./landmarks.ts";
import { sketchedLine, sketchedOutline } from "./sketch.ts";

function features(subject: string, kind: string, sketches: Record<string, string>) {
  return Object.entries(sketches).map(([key, sketch]) => ({
    type: "Feature" as const,
    properties: { subject, kind, name: key.split(",")[0] },
    geometry: (subject === "roads" ? sketchedLine : sketchedOutline)(sketch),
  }));
}

export const mapSketch: MapSketch = (basis) => ({
  features:
    basis !== "coast"
      ? []
      : [
          ...features("earth", "earth", { København: CITY_GROUND }),
          ...features("water", "water", WATER),
          ...features("landuse", "park", PARKS),
          ...features("roads", "major_road", STREETS),
        ],
});
