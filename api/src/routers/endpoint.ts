import type { Controller } from "../controllers/controller.ts";

export type Access = "public" | "driver" | "subscriber" | "staff";

/** One route, described once for Express, for OpenAPI and for the tests. */
export interface Endpoint extends Controller {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** In Express's form: `/vehicles/:id`. */
  path: string;
  access: Access;
}

export function endpoint(
  method: Endpoint["method"],
  path: string,
  access: Access,
  controller: Controller,
): Endpoint {
  return { method, path, access, ...controller };
}
