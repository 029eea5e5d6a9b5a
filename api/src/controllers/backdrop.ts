import { LANGUAGES } from "@kvarter/core";
import type { Scheme } from "@kvarter/core/colors";
import type { Language } from "@kvarter/phrasebook";
import Joi from "joi";
import { BACKDROP_LAYERS, type BackdropLayer } from "../backdrop/style.ts";
import { RawAnswer, controller } from "./controller.ts";

const versioned = Joi.object({ v: Joi.string().max(64).description("Changes when the map does.") });
const KEPT_FOR_A_DAY = { "Cache-Control": "public, max-age=86400" };

export const style = controller({
  summary: "The MapLibre style of the map under the zones in a browser",
  query: Joi.object<{ theme: Scheme; language: Language }>({
    theme: Joi.valid("dark", "light").default("dark"),
    language: Joi.valid(...LANGUAGES)
      .default("en")
      .description("Of the map's credit."),
  }),
  handle: ({ backdrop, settings }, { query }) =>
    settings.mapStyleUrl
      ? new URL(settings.mapStyleUrl)
      : backdrop.style(query.theme, query.language),
});

export const layer = controller({
  summary: "One layer of that map, as GeoJSON",
  params: Joi.object<{ layer: BackdropLayer }>({ layer: Joi.valid(...BACKDROP_LAYERS).required() }),
  query: versioned,
  async handle({ backdrop }, { params }) {
    const geojson = await backdrop.geojsonOf(params.layer);
    return new RawAnswer(geojson, KEPT_FOR_A_DAY);
  },
});

const index = Joi.number().integer().min(0).required();

export const tile = controller({
  summary: "One vector tile of the street map. It is empty where the map file has none",
  params: Joi.object<{ z: number; x: number; y: number }>({ z: index.max(24), x: index, y: index }),
  query: versioned,
  async handle({ backdrop }, { params: { z, x, y } }) {
    const { bytes, encoding } = await backdrop.tile(z, x, y);
    return new RawAnswer(bytes, {
      ...KEPT_FOR_A_DAY,
      "Content-Type": "application/vnd.mapbox-vector-tile",
      ...(encoding && { "Content-Encoding": encoding }),
    });
  },
});
