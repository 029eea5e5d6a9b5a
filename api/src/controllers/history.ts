import * as answers from "../validators/answers/staff.ts";
import * as schemas from "../validators/staff.ts";
import { controller } from "./controller.ts";

export const changes = controller({
  summary: "Search the history, newest first",
  query: schemas.changeQuery,
  answer: answers.changes,
  handle: ({ history }, { query }) => history.changes(query),
});

export const changedRecords = controller({
  summary: "List what a change did to each record",
  params: schemas.changePath,
  query: schemas.pageQuery,
  answer: answers.changedRecords,
  handle: ({ history }, { params, query }) => history.changedRecords(params.id, query),
});

export const undo = controller({
  summary: "Undo a change, unless that would overwrite later work",
  params: schemas.changePath,
  answer: answers.undoable,
  handle: ({ history }, { user, params }) => history.undo(user.email, params.id),
});
