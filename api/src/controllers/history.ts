import * as wire from "@kvarter/core/wire";
import * as schemas from "../validators/staff.ts";
import { controller } from "./controller.ts";

export const changes = controller({
  summary: "Search the history, newest first",
  query: schemas.changeQuery,
  answer: wire.pagedSchema(wire.changeEntrySchema),
  handle: ({ history }, { query }) => history.changes(query),
});

export const change = controller({
  summary: "Read one change, and whether it has been undone",
  params: schemas.changePath,
  answer: wire.changeEntrySchema,
  handle: ({ history }, { params }) => history.change(params.id),
});

export const changedRecords = controller({
  summary: "List what a change did to each record",
  params: schemas.changePath,
  query: schemas.pageQuery,
  answer: wire.pagedSchema(wire.changedRecordSchema),
  handle: ({ history }, { params, query }) => history.changedRecords(params.id, query),
});

export const undo = controller({
  summary: "Undo a change, unless that would overwrite later work",
  params: schemas.changePath,
  answer: wire.undoableSchema,
  handle: ({ history }, { user, params }) => history.undo(user.email, params.id),
});
