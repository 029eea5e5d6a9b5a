import { sharedRulesChangeSchema } from "@kvarter/core";
import * as answers from "../validators/answers/staff.ts";
import * as schemas from "../validators/staff.ts";
import { controller } from "./controller.ts";

export const tariffs = controller({
  summary: "List each set of rules with a price, and the zones that share it",
  query: schemas.searchQuery,
  answer: answers.tariffs,
  handle: ({ sharedRules }, { query }) => sharedRules.tariffs(query),
});

export const zonesSharing = controller({
  summary: "List the zones that have the same rules as this one",
  params: schemas.recordPath,
  answer: answers.sharingZones,
  handle: ({ sharedRules }, { params }) => sharedRules.sharedWith(params.id),
});

export const change = controller({
  summary: "Change the rules of several zones in one step",
  body: schemas.sharedRulesChange,
  coreFields: sharedRulesChangeSchema,
  maxBodyBytes: schemas.LARGEST_EDIT_BYTES,
  answer: answers.sharedRulesOutcome,
  handle: ({ sharedRules }, { user, body }) => sharedRules.apply(user.email, body),
});
