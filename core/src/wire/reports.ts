import * as v from "valibot";
import { reference } from "../schemas/fields.ts";
import { REPORT_STATES, reportSchema } from "../schemas/report.ts";
import { pagingSchema } from "./paging.ts";

const state = v.picklist(REPORT_STATES);

export const reportOutcomeSchema = v.object({
  state,
  /** The zone that was drafted or corrected from the report. */
  zoneId: v.nullable(reference),
  /** The save that settled it. Undoing that opens the report again. */
  changeId: v.nullable(v.pipe(v.number(), v.integer(), v.minValue(0))),
});
export type ReportOutcome = v.InferOutput<typeof reportOutcomeSchema>;

export const staffReportSchema = v.object({
  ...reportSchema.entries,
  ...reportOutcomeSchema.entries,
});
export type StaffReport = v.InferOutput<typeof staffReportSchema>;

export const reportQuerySchema = v.object({ ...pagingSchema.entries, state: v.optional(state) });
export type ReportQuery = v.InferOutput<typeof reportQuerySchema>;
