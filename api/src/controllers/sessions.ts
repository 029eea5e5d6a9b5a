import { sessionSchema } from "@kvarter/core";
import * as v from "valibot";
import * as schemas from "../validators/driver.ts";
import { controller } from "./controller.ts";

export const list = controller({
  summary: "List the open session, then the latest that have ended",
  answer: v.array(sessionSchema),
  handle: ({ parkingSessions }, { user }) => parkingSessions.list(user.id),
});

export const start = controller({
  summary: "Start a session. Of this and the open one, the older is ended",
  body: schemas.sessionStart,
  answer: sessionSchema,
  status: 201,
  handle: ({ parkingSessions }, { user, body }) => parkingSessions.start(user.id, body),
});

export const read = controller({
  summary: "Read a session",
  params: schemas.recordPath,
  answer: sessionSchema,
  handle: ({ parkingSessions }, { user, params }) => parkingSessions.read(user.id, params.id),
});

export const change = controller({
  summary: 'Change a session, or end it with state "ended". Its spot and reminder need the plan',
  params: schemas.recordPath,
  body: schemas.sessionChange,
  answer: sessionSchema,
  handle: ({ parkingSessions }, { user, params, body }) =>
    parkingSessions.change(user, params.id, body),
});

export const remove = controller({
  summary: "Delete a session",
  params: schemas.recordPath,
  handle: ({ parkingSessions }, { user, params }) => parkingSessions.remove(user.id, params.id),
});
