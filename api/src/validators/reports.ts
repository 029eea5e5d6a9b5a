import { reportSchema, saysNothing, type Report, type ReportOutcome } from "@kvarter/core";
import { reportOutcomeSchema, reportQuerySchema } from "@kvarter/core/wire";
import Joi from "joi";
import { joiFieldsOf, joiQueryOf } from "./from-core.ts";

export const sentReport = Joi.object<Report>(joiFieldsOf(reportSchema))
  .fork(["id", "lat", "lng", "seenAt"], (field) => field.required())
  .fork(["accuracyMeters", "carParkId", "pole"], (field) => field.default(null))
  .fork(["words"], (field) => field.default(""))
  .custom((report: Report, helpers) =>
    saysNothing(report)
      ? helpers.message({ custom: "A report needs a sign or some words" })
      : report,
  );

export const reportOutcome = Joi.object<ReportOutcome>(joiFieldsOf(reportOutcomeSchema))
  .fork(["state"], (field) => field.required())
  .fork(["zoneId", "changeId"], (field) => field.default(null));

export const reportQuery = joiQueryOf(reportQuerySchema);
