import Joi from "joi";
import * as schemas from "../validators/driver.ts";
import { endpoint } from "./endpoint.ts";

const one = { path: "/sessions/:id", params: schemas.recordAddress };

export const sessionEndpoints = [
  endpoint({
    method: "get",
    path: "/sessions",
    summary: "List the open session, then the latest that have ended",
    access: "driver",
    answer: Joi.array().items(schemas.sessionAnswer),
    controller: ({ parkingLog }, { user }) => parkingLog.list(user.id),
  }),
  endpoint({
    method: "post",
    path: "/sessions",
    summary: "Start a session. Of this and the open one, the older is ended",
    access: "subscriber",
    body: schemas.sessionStart,
    answer: schemas.sessionAnswer,
    status: 201,
    controller: ({ parkingLog }, { user, body }) => parkingLog.start(user.id, body),
  }),
  endpoint({
    ...one,
    method: "get",
    summary: "Read a session",
    access: "driver",
    answer: schemas.sessionAnswer,
    controller: ({ parkingLog }, { user, params }) => parkingLog.read(user.id, params.id),
  }),
  ...(["put", "patch"] as const).map((method) =>
    endpoint({
      ...one,
      method,
      summary: 'End a session with state "ended" or, with the plan, change the given fields',
      access: "driver",
      body: schemas.sessionChange,
      answer: schemas.sessionAnswer,
      controller: ({ parkingLog }, { user, params, body }) =>
        parkingLog.change(user, params.id, body),
    }),
  ),
  endpoint({
    ...one,
    method: "delete",
    summary: "Delete a session",
    access: "driver",
    controller: ({ parkingLog }, { user, params }) => parkingLog.remove(user.id, params.id),
  }),
];
