import type { Dependencies } from "@kvarter/api/container/container";
import { CITY_GROUND, PARKS, STREETS, WATER } from "./landmarks.ts";
import { sketchedLine, sketchedOutline } from "./sketch.ts";

function features(
  sketches: Record<string, string>,
  draw: typeof sketchedLine | typeof sketchedOutline,
) {
  return Object.entries(sketches).map(([key, sketch]) => ({
    properties: { name: key.split(",")[0] },
    geometry: draw(sketch),
  }));
}

export async function drawStarterBackdrop({ backdrop }: Dependencies) {
  await backdrop.replaceLayer("districts", features({ København: CITY_GROUND }, sketchedOutline));
  await backdrop.replaceLayer("water", features(WATER, sketchedOutline));
  await backdrop.replaceLayer("parks", features(PARKS, sketchedOutline));
  await backdrop.replaceLayer("streets", features(STREETS, sketchedLine));
}
