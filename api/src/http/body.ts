import { promisify } from "node:util";
import express, { type Request, type Response } from "express";
import { Refusal } from "../errors.ts";
import type { Endpoint } from "../routers/endpoint.ts";

const KB = 1024;
const MB = 1024 * KB;

export function bodyReader({ body, upload, maxBodyBytes: limit = 16 * KB }: Endpoint) {
  if (!body && !upload) return undefined;
  const parse = promisify(
    upload ? express.raw({ limit, type: () => true }) : express.json({ limit }),
  );
  const size = limit < MB ? `${Math.round(limit / KB)} KB` : `${Math.round(limit / MB)} MB`;
  const tooLarge = () =>
    new Refusal("too_large", `The ${upload ? "file" : "body"} is larger than ${size}.`);

  return async (request: Request, response: Response): Promise<unknown> => {
    // Express's parsers would take in the whole upload before they refused it.
    if (Number(request.headers["content-length"]) > limit) throw tooLarge();
    try {
      await parse(request, response);
    } catch (error) {
      if ((error as { status?: number }).status === 413) throw tooLarge();
      throw new Refusal(
        "invalid",
        upload ? "The file did not arrive whole." : "The body is not valid JSON.",
      );
    }
    return upload ? (request.body ?? Buffer.alloc(0)) : request.body;
  };
}
