import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import compression from "compression";
import express, { type RequestHandler } from "express";
import type { Services } from "../container/container.ts";
import { startExpiryJob } from "../jobs/expiry.ts";
import { endpoints } from "../routers/endpoints.ts";
import { errorHandler, refuseUnknownAddress } from "./error-handler.ts";
import { gracefulClose } from "./graceful-close.ts";
import { handlerFor } from "./handler.ts";
import { basicHeaders, pageHeaders } from "./security-headers.ts";
import { apiDocsRoutes } from "./api-docs.ts";
import { publicPageRoutes } from "./public-pages.ts";
import { requestLog } from "./request-log.ts";
import { siteRoutes, type Sites } from "./sites.ts";

/** Outlasts a proxy's usual minute, or it would reuse connections just as we close them. */
const KEEP_ALIVE_MS = 75_000;

/** An import's mapping, with the terms of every tariff code, travels in the address. */
const MAX_HEADER_BYTES = 64 * 1024;

function assemble(services: Services, sites?: Sites, guard?: RequestHandler) {
  const { settings, log } = services;
  const app = express().disable("x-powered-by").set("trust proxy", settings.proxyHops);
  app.use(requestLog(log), basicHeaders(settings));
  if (guard) app.use(guard);
  for (const endpoint of endpoints) {
    app[endpoint.method](endpoint.path, handlerFor(services, endpoint));
  }
  app.use(pageHeaders(settings), compression(), apiDocsRoutes(endpoints));
  app.use(publicPageRoutes(settings));
  if (sites) app.use(siteRoutes(sites));
  return app.use(refuseUnknownAddress, errorHandler(log));
}

function urlOf({ address, family, port }: AddressInfo) {
  if (address === "0.0.0.0" || address === "::") return `http://127.0.0.1:${port}`;
  return `http://${family === "IPv6" ? `[${address}]` : address}:${port}`;
}

/** `guard` sees each request before any route does. */
export async function listen(services: Services, sites?: Sites, guard?: RequestHandler) {
  const { host, port } = services.settings;
  await services.backdrop.open();
  const app = assemble(services, sites, guard);
  const server = createServer({ maxHeaderSize: MAX_HEADER_BYTES }, app);
  server.listen(port, host);
  await once(server, "listening").catch((cause: NodeJS.ErrnoException) => {
    if (cause.code !== "EADDRINUSE") throw cause;
    throw new Error(`Port ${port} is in use. Set PORT to another.`, { cause });
  });
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  const closeServer = gracefulClose(server);
  const stopExpiryJob = startExpiryJob(services);

  return {
    url: urlOf(server.address() as AddressInfo),
    async close() {
      await Promise.all([closeServer(), stopExpiryJob()]);
    },
  };
}
