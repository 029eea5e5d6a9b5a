import { promisify } from "node:util";
import { gunzip } from "node:zlib";
import compression from "compression";
import type { Response } from "express";
import { PackedAnswer, RawAnswer } from "../controllers/controller.ts";

const WORTH_COMPRESSING = 1024;
const compress = promisify(compression());
const unpack = promisify(gunzip);

/** Sends whatever a controller returned. */
export async function sendAnswer(response: Response, answer: unknown) {
  if (answer === undefined) return response.end();
  if (answer instanceof URL) return response.redirect(answer.href);

  let content: string | Uint8Array;
  response.setHeader("Content-Type", "application/json; charset=utf-8");
  if (answer instanceof PackedAnswer && typeof answer.content !== "string") {
    response.setHeader("Vary", "Accept-Encoding");
    if (response.req.acceptsEncodings("gzip")) {
      return response.setHeader("Content-Encoding", "gzip").end(answer.content);
    }
    content = await unpack(answer.content);
  } else if (answer instanceof RawAnswer) {
    response.set(answer.headers);
    content = answer.content;
  } else if (answer instanceof File) {
    response.attachment(answer.name).type(answer.type);
    content = await answer.bytes();
  } else {
    content = JSON.stringify(answer);
  }
  // Most answers are small, and merely passing through the compressor slows them.
  if (content.length >= WORTH_COMPRESSING) await compress(response.req, response);
  return response.end(content);
}
