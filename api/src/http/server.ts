import { once } from "node:events";
import type { AddressInfo } from "node:net";
import compression from "compression";
import express, { type ErrorRequestHandler } from "express";
import type { Cradle } from "../container/container.ts";
import { Refusal } from "../errors.ts";
import type { Call } from "../routers/endpoint.ts";
import { endpoints } from "../routers/endpoints.ts";
import { validate } from "../validators/validate.ts";

/** Where the built app and console lie. */
export interface Sites {
  app: string;
  console: string;
}

export async function listen(cradle: Cradle, sites?: Sites) {
  const app = express().use(compression());
  for (const route of endpoints) {
    app[route.method](route.path, express.json(), async (request, response) => {
      if (route.access !== "public") throw new Refusal("signed_out", "Sign in first.");
      const answer = await route.controller(cradle, {
        body: route.body && validate(route.body, request.body),
        query: route.query && validate(route.query, request.query),
        params: route.params && validate(route.params, request.params),
      } as Call);
      response.status(route.status ?? 200).json(answer);
    });
  }
  if (sites) app.use(express.static(sites.app));
  app.use(((error, _request, response, next) => {
    if (error instanceof Refusal) response.status(error.status).json(error.body);
    else next(error);
  }) satisfies ErrorRequestHandler);

  const server = app.listen(cradle.settings.port, cradle.settings.host);
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
    },
  };
}
