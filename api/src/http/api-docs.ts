import { Router } from "express";
import swagger from "swagger-ui-express";
import type { Endpoint } from "../routers/endpoint.ts";
import { MARK_URL } from "./mark.ts";
import { describeApi } from "./openapi.ts";

export function apiDocsRoutes(endpoints: Endpoint[]) {
  const page = swagger.setup(undefined, {
    customSiteTitle: "Kvarter API",
    customfavIcon: MARK_URL,
    customCss: `.swagger-ui .info .title { padding-left: 56px; background: url("${MARK_URL}") left / 42px no-repeat }`,
    // The default layout sends our address to an outside validator.
    swaggerOptions: { url: "/openapi.json", layout: "BaseLayout", tagsSorter: "alpha" },
  });
  let description: object | undefined;
  return Router()
    .get("/openapi.json", (_request, response) => {
      response.json((description ??= describeApi(endpoints)));
    })
    .use("/docs", swagger.serve)
    .get("/docs", page);
}
