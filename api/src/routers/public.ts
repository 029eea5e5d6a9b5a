import * as backdrop from "../controllers/backdrop.ts";
import * as health from "../controllers/health.ts";
import * as sync from "../controllers/sync.ts";
import { endpoint } from "./endpoint.ts";

export const publicEndpoints = [
  endpoint("get", "/zones", "public", sync.changes),
  endpoint("post", "/zones/square", "public", sync.square),
  endpoint("get", "/map/style.json", "public", backdrop.style),
  endpoint("get", "/map/layers/:layer", "public", backdrop.layer),
  endpoint("get", "/map/tiles/:z/:x/:y", "public", backdrop.tile),
  endpoint("get", "/health", "public", health.alive),
  endpoint("get", "/ready", "public", health.ready),
];
