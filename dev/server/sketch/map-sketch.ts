import type { MapSketch } from "@kvarter/api/services/backdrop";
import { memoize } from "es-toolkit/function";
import { draw, feature } from "./draw.ts";
import { AALBORG } from "./places/aalborg.ts";
import { AARHUS } from "./places/aarhus.ts";
import { COPENHAGEN } from "./places/copenhagen.ts";
import { EXAMPLE_QUARTER } from "./places/example-quarter.ts";
import { MOTORWAYS } from "./places/motorways.ts";
import { ODENSE } from "./places/odense.ts";
import { ROENNE } from "./places/roenne.ts";

/** They may be kilometres out, so they are not shown close in. */
const motorways = MOTORWAYS.map(({ points }) =>
  feature(
    "roads",
    { type: "LineString", coordinates: points.map(({ lat, lng }) => [lng, lat]) },
    { kind: "highway", kind_detail: "motorway", max_zoom: 11 },
  ),
);

const drawn = memoize(draw);

/** The examples' quarter on any map, and model-drawn towns wherever there is no real map of them. */
export const mapSketch: MapSketch = (basis) => {
  if (basis === "file") return { features: drawn(EXAMPLE_QUARTER), approximate: false };
  const sheets = [EXAMPLE_QUARTER, AARHUS, AALBORG, ODENSE, ROENNE];
  if (basis === "coast") sheets.unshift(COPENHAGEN);
  return { features: [...motorways, ...sheets.flatMap(drawn)], approximate: true };
};
