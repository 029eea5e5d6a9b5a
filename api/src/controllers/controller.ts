import type { User } from "@kvarter/core";
import type { Schema } from "joi";
import type { GenericSchema } from "valibot";
import type { Services } from "../container/container.ts";

/** A request after its caller and its parts have been checked. */
export interface Call<Body = unknown, Query = unknown, Params = unknown> {
  body: Body;
  query: Query;
  params: Params;
  /** Not set on public endpoints. */
  user: User;
  token: string | undefined;
  callerAddress(): string;
  /** Aborts when the caller stops waiting. Only a call over HTTP has it. */
  hangUp?(): AbortSignal;
}

/** What a route takes and answers, and the service that does its work. */
export interface Controller<Body = unknown, Query = unknown, Params = unknown> {
  summary: string;
  body?: Schema<Body>;
  /** For OpenAPI: the fields that `body` leaves to core's check, which the service runs. */
  coreFields?: GenericSchema;
  query?: Schema<Query>;
  params?: Schema<Params>;
  /** The body is a file, and arrives as a Buffer. */
  upload?: boolean;
  /** 16 KB unless given. */
  maxBodyBytes?: number;
  /** Describes the answer in OpenAPI. */
  answer?: GenericSchema;
  /** 200 unless given, and 204 when `handle` returns nothing. */
  status?: number;
  /** Returns data to send as JSON, a `RawAnswer`, a `File` to download or a `URL` to go to. */
  handle(services: Services, call: Call<Body, Query, Params>): unknown;
}

/** Checks that `handle` takes what the schemas give. */
export function controller<Body, Query, Params>(
  described: Controller<Body, Query, Params>,
): Controller {
  return described;
}

/** An answer that is already text or bytes. It is JSON unless its own headers say otherwise. */
export class RawAnswer {
  readonly content: string | Buffer;
  readonly headers: Record<string, string>;

  constructor(content: string | Buffer, headers: Record<string, string> = {}) {
    this.content = content;
    this.headers = headers;
  }
}

/** JSON that is text, or bytes in gzip. Those are unpacked for a caller that cannot take them. */
export class PackedAnswer extends RawAnswer {}
