import type { ErrorBody } from "@kvarter/core";
import type { ErrorRequestHandler, RequestHandler } from "express";
import type { Logger } from "pino";
import { Refusal } from "../errors.ts";
import { traceOf } from "../log.ts";

const UNREADABLE: ErrorBody = { code: "invalid", message: "The request could not be read." };
const OUR_FAULT: ErrorBody = { code: "internal", message: "Something went wrong on our side." };

export const refuseUnknownAddress: RequestHandler = () => {
  throw new Refusal("not_found", "There is nothing at this address.");
};

/** The last handler. Only a Refusal's words reach the caller. */
export function errorHandler(log: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    // Express gives its own refusals a status too, as for a broken escape in an address.
    const isRefused = error instanceof Refusal || error?.status < 500;
    if (!isRefused) log.error({ route: request.route?.path, ...traceOf(error) }, "request failed");
    if (response.headersSent) return void response.destroy();

    response.type("json").set("Cache-Control", "no-store");
    if (!isRefused) return void response.status(500).json(OUR_FAULT);
    const body = error instanceof Refusal ? error.body : UNREADABLE;
    if ("retryAfterSeconds" in body) response.set("Retry-After", String(body.retryAfterSeconds));
    if (error.status === 401) response.set("WWW-Authenticate", "Bearer");
    response.status(error.status).json(body);
  };
}
