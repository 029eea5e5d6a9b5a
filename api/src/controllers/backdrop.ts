import type { Scheme } from "@kvarter/core/colors";
import Joi from "joi";
import { BACKDROP_LAYERS, type BackdropLayer } from "../backdrop/style.ts";
import { RawJson, controller } from "./controller.ts";

export const style = controller({
  summary: "The MapLibre style of the map under the zones in a browser",
  query: Joi.object<{ theme: Scheme }>({ theme: Joi.valid("dark", "light").default("dark") }),
  handle: ({ backdrop, settings }, { query }) =>
    settings.mapStyleUrl ? new URL(settings.mapStyleUrl) : backdrop.style(query.theme),
});

export const layer = controller({
  summary: "One layer of that map, as GeoJSON",
  params: Joi.object<{ layer: BackdropLayer }>({ layer: Joi.valid(...BACKDROP_LAYERS).required() }),
  query: Joi.object({ v: Joi.string().max(64).description("Changes when the layer does.") }),
  async handle({ backdrop }, { params }) {
    const geojson = await backdrop.geojsonOf(params.layer);
    return new RawJson(geojson, { "Cache-Control": "public, max-age=86400" });
  },
});
