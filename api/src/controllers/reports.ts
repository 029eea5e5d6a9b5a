import { pagedSchema, staffReportSchema } from "@kvarter/core/wire";
import { recordPath } from "../validators/driver.ts";
import * as schemas from "../validators/reports.ts";
import { controller } from "./controller.ts";

export const send = controller({
  summary: "Tell staff what the sign at a spot says",
  body: schemas.sentReport,
  handle: ({ reports }, { user, body }) => reports.receive(user.id, body),
});

export const list = controller({
  summary: "List drivers' reports, newest first",
  query: schemas.reportQuery,
  answer: pagedSchema(staffReportSchema),
  handle: ({ reports }, { query }) => reports.list(query),
});

export const read = controller({
  summary: "Read a report",
  params: recordPath,
  answer: staffReportSchema,
  handle: ({ reports }, { params }) => reports.read(params.id),
});

export const settle = controller({
  summary: "Mark a report as done or dismissed, or open it again",
  params: recordPath,
  body: schemas.reportOutcome,
  answer: staffReportSchema,
  handle: ({ reports }, { params, body }) => reports.settle(params.id, body),
});
