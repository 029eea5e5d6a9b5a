import { sharedRulesChangeSchema } from "@kvarter/core";
import * as wire from "@kvarter/core/wire";
import * as v from "valibot";
import * as schemas from "../validators/staff.ts";
import { controller } from "./controller.ts";

export const tariffs = controller({
  summary: "List the price lists, and the zones on each",
  query: schemas.tariffQuery,
  answer: wire.pagedSchema(wire.tariffRowSchema),
  handle: ({ sharedRules }, { query }) => sharedRules.tariffs(query),
});

export const zonesSharing = controller({
  summary: "List the zones that have the same rules as this one",
  params: schemas.recordPath,
  answer: v.array(wire.sharingZoneSchema),
  handle: ({ sharedRules }, { params }) => sharedRules.sharedWith(params.id),
});

export const change = controller({
  summary: "Change the rules of several zones in one step",
  body: schemas.sharedRulesChange,
  coreFields: sharedRulesChangeSchema,
  maxBodyBytes: schemas.LARGEST_EDIT_BYTES,
  answer: wire.sharedRulesOutcomeSchema,
  handle: ({ sharedRules }, { user, body }) => sharedRules.apply(user.email, body),
});
