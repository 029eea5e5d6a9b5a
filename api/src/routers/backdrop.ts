import Joi from "joi";
import { BACKDROP_LAYERS, type BackdropLayer, type MapTheme } from "../backdrop/style.ts";
import { mapLayer, mapStyle } from "../controllers/backdrop.ts";
import { endpoint } from "./endpoint.ts";

export const backdropEndpoints = [
  endpoint({
    method: "get",
    path: "/map/style.json",
    summary: "The MapLibre style of the map under the zones in a browser",
    access: "public",
    query: Joi.object<{ theme: MapTheme }>({ theme: Joi.valid("dark", "light").default("dark") }),
    controller: mapStyle,
  }),
  endpoint({
    method: "get",
    path: "/map/layers/:layer",
    summary: "One layer of that map, as GeoJSON",
    access: "public",
    params: Joi.object<{ layer: BackdropLayer }>({
      layer: Joi.valid(...BACKDROP_LAYERS).required(),
    }),
    query: Joi.object({ v: Joi.string().max(64).description("Changes when the layer does.") }),
    controller: mapLayer,
  }),
];
