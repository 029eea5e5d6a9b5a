import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs the route's pattern and nothing that the caller chose or that tells who they are. */
export function requestLog(log: Logger): RequestHandler {
  return (request, response, next) => {
    const { method } = request;
    const level = method === "GET" ? "debug" : "info";
    if (!log.isLevelEnabled(level)) return next();

    const began = performance.now();
    response.on("finish", () => {
      const status = response.statusCode;
      const ms = Math.round(performance.now() - began);
      log[level]({ method, route: request.route?.path.toString(), status, ms }, "request");
    });
    next();
  };
}
