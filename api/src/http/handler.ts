import type { Request, RequestHandler, Response } from "express";
import ipaddr from "ipaddr.js";
import type { Services } from "../container/container.ts";
import type { Endpoint } from "../routers/endpoint.ts";
import { bodyReader } from "./body.ts";
import { sendAnswer } from "./send-answer.ts";
import { authorize, runController } from "./dispatch.ts";

/** Some proxies name a caller as `192.0.2.1:5678` or `[2001:db8::1]:5678`. */
const WITH_PORT = /^(?:\[(.+)\]|([^:]+))(?::\d+)?$/;

/** One IPv6 subscriber holds a whole /64, so that counts as one caller. */
function callerOf(request: Request): string {
  const ip = (request.ip ?? "").replace(WITH_PORT, "$1$2");
  if (!ip.includes(":") || !ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(":") : address.toString();
}

function hangUpOf(response: Response): AbortSignal {
  if (response.closed) return AbortSignal.abort();
  const waiting = new AbortController();
  response.once("close", () => waiting.abort());
  return waiting.signal;
}

export function handlerFor(services: Services, endpoint: Endpoint): RequestHandler {
  const readBody = bodyReader(endpoint);
  return async (request, response) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const user = await authorize(services, endpoint.access, token);
    const { status, answer } = await runController(services, endpoint, {
      user,
      token,
      callerAddress: () => callerOf(request),
      hangUp: () => hangUpOf(response),
      params: request.params,
      query: request.query,
      body: await readBody?.(request, response),
    });
    response.status(status).set("Cache-Control", "no-store");
    await sendAnswer(response, answer);
  };
}
