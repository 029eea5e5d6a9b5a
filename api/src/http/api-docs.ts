import { once } from "es-toolkit/function";
import { Router } from "express";
import type { Endpoint } from "../routers/endpoint.ts";
import { MARK_URL } from "./mark.ts";
import { describeApi } from "./openapi.ts";

/** Slow to load, and most servers are never asked for it. */
const swaggerRoutes = once(async () => {
  const { default: swagger } = await import("swagger-ui-express");
  const page = swagger.setup(undefined, {
    customSiteTitle: "Kvarter API",
    customfavIcon: MARK_URL,
    customCss: `.swagger-ui .info .title { padding-left: 56px; background: url("${MARK_URL}") left / 42px no-repeat }`,
    // The default layout sends our address to an outside validator.
    swaggerOptions: { url: "/openapi.json", layout: "BaseLayout", tagsSorter: "alpha" },
  });
  return Router().use(swagger.serve).get("/", page);
});

export function apiDocsRoutes(endpoints: Endpoint[]) {
  const description = once(() => describeApi(endpoints));
  return Router()
    .get("/openapi.json", (_request, response) => void response.json(description()))
    .use("/docs", async (...call) => (await swaggerRoutes())(...call));
}
