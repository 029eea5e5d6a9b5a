import Joi from "joi";
import type { Cursor } from "../repositories/catalogue/records.ts";
import { readCursor } from "../services/catalogue/sync-cursor.ts";
import { endpoint } from "./endpoint.ts";

const NOT_A_CURSOR = { custom: "since must be an ISO time, or the `next` of an earlier page" };

const records = Joi.array().items(Joi.object().unknown());
const ids = Joi.array().items(Joi.string());

export const syncEndpoints = [
  endpoint({
    method: "get",
    path: "/zones",
    summary: "Zones, rules, operators and car parks that changed since a time, one page at a time",
    access: "public",
    query: Joi.object<{ since?: Cursor }>({
      since: Joi.string()
        .max(60)
        .empty("")
        .custom((text, helpers) => readCursor(text) ?? helpers.message(NOT_A_CURSOR))
        .description("An ISO time or the last page's `next`. Leave it out to get everything."),
    }),
    answer: Joi.object({
      catalogueId: Joi.string().description("Start again if it is not the one that you knew."),
      zones: records,
      rules: records.description("All the rules of this page's zones."),
      operators: records,
      privateCarParks: records,
      removed: Joi.object({ zones: ids, operators: ids, privateCarParks: ids }),
      next: Joi.string(),
      more: Joi.boolean(),
    }),
    controller: ({ catalogueReader }, { query }) => catalogueReader.changesSince(query.since),
  }),
];
