import { Router } from "express";
import swagger from "swagger-ui-express";
import type { Endpoint } from "../routers/endpoint.ts";
import { describeApi } from "./openapi.ts";

const MARK = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"><rect width="100" height="100" rx="24" fill="#5E6AD2"/><circle cx="50" cy="50" r="29" fill="none" stroke="#fff" stroke-width="6"/><path d="M51 49V31a18 18 0 0 1 18 18z" fill="#fff" stroke="#fff" stroke-width="3" stroke-linejoin="round"/></svg>`;
const MARK_URL = `data:image/svg+xml,${encodeURIComponent(MARK)}`;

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
