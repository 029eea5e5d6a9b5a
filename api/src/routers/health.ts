import Joi from "joi";
import { sql } from "kysely";
import { Refusal } from "../errors.ts";
import { endpoint } from "./endpoint.ts";

const OK = { status: "ok" };
const answer = Joi.object({ status: Joi.string().valid(OK.status) });

export const healthEndpoints = [
  endpoint({
    method: "get",
    path: "/health",
    summary: "Whether the process is alive",
    access: "public",
    answer,
    controller: () => OK,
  }),
  endpoint({
    method: "get",
    path: "/ready",
    summary: "Whether the database answers",
    access: "public",
    answer,
    async controller({ db }) {
      try {
        await sql`select 1`.execute(db);
        return OK;
      } catch {
        throw new Refusal("unavailable", "The database does not answer.");
      }
    },
  }),
];
