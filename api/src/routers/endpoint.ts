import type { User } from "@kvarter/core";
import type { Schema } from "joi";
import type { GenericSchema } from "valibot";
import type { Cradle } from "../container/container.ts";

export type Access = "public" | "driver" | "subscriber" | "staff";

/** A request after its caller and its parts have been checked. */
export interface Call<Body = unknown, Query = unknown, Params = unknown> {
  body: Body;
  query: Query;
  params: Params;
  /** Not set on public endpoints. */
  user: User;
  token: string | undefined;
  callerAddress(): string;
}

/** One route, described once for Express, for OpenAPI and for the tests. */
export interface Endpoint<Body = unknown, Query = unknown, Params = unknown> {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** In Express's form: `/vehicles/:id`. */
  path: string;
  summary: string;
  access: Access;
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
  answer?: Schema | GenericSchema;
  /** 200 unless given, and 204 when the controller returns nothing. */
  status?: number;
  /** Returns data to send as JSON, a `ReadyAnswer`, a `File` to download or a `URL` to go to. */
  controller(cradle: Cradle, call: Call<Body, Query, Params>): unknown;
}

/** Checks that a controller takes what the schemas give. */
export function endpoint<Body, Query, Params>(described: Endpoint<Body, Query, Params>): Endpoint {
  return described;
}
