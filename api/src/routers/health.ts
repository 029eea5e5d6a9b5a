import Joi from "joi";
import { alive, ready } from "../controllers/health.ts";
import { endpoint } from "./endpoint.ts";

const answer = Joi.object({ status: Joi.string().valid("ok") });

export const healthEndpoints = [
  endpoint({
    method: "get",
    path: "/health",
    summary: "Whether the process is alive",
    access: "public",
    answer,
    controller: alive,
  }),
  endpoint({
    method: "get",
    path: "/ready",
    summary: "Whether the database answers",
    access: "public",
    answer,
    controller: ready,
  }),
];
