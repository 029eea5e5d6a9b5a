import type { Request, RequestHandler, Response } from "express";
import ipaddr from "ipaddr.js";
import type { Cradle } from "../container/container.ts";
import { ReadyAnswer, type Endpoint } from "../routers/endpoint.ts";
import { bodyReader } from "./body.ts";
import { admit, perform } from "./dispatch.ts";

/** One IPv6 subscriber holds a whole /64, so that counts as one caller. */
function callerOf({ ip = "" }: Request): string {
  if (!ip.includes(":") || !ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(":") : address.toString();
}

async function deliver(response: Response, answer: unknown) {
  if (answer instanceof ReadyAnswer) {
    response.type("json").set(answer.headers).send(answer.content);
  } else if (answer instanceof URL) {
    response.redirect(answer.href);
  } else if (answer instanceof File) {
    response
      .attachment(answer.name)
      .type(answer.type)
      .send(await answer.bytes());
  } else {
    // Not `json()`, which would hash an ETag for what no cache may keep.
    response
      .setHeader("Content-Type", "application/json; charset=utf-8")
      .end(JSON.stringify(answer));
  }
}

export function handlerFor(cradle: Cradle, endpoint: Endpoint): RequestHandler {
  const readBody = bodyReader(endpoint);
  return async (request, response) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const user = await admit(cradle, endpoint.access, token);
    const { status, answer } = await perform(cradle, endpoint, {
      user,
      token,
      callerAddress: () => callerOf(request),
      params: request.params,
      query: request.query,
      body: await readBody?.(request, response),
    });
    response.status(status).set("Cache-Control", "no-store");
    await deliver(response, answer);
  };
}
