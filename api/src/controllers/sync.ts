import { wallClock } from "@kvarter/core";
import { syncPageSchema } from "@kvarter/core/wire";
import Joi from "joi";
import { readCursor, type SyncCursor } from "../services/catalogue/sync-cursor.ts";
import { inFormat1 } from "../services/catalogue/sync-format-1.ts";
import { controller } from "./controller.ts";

const NOT_A_CURSOR = { custom: "since must be an ISO time, or the `next` of an earlier page" };

export const changes = controller({
  summary: "Zones, rules, operators and car parks that changed since a time, one page at a time",
  query: Joi.object<{ format: number; since?: SyncCursor }>({
    format: Joi.number()
      .integer()
      .min(1)
      .default(1)
      .description("The newest format that you can read."),
    since: Joi.string()
      .max(80)
      .empty("")
      .custom((text, helpers) => readCursor(text) ?? helpers.message(NOT_A_CURSOR))
      .description("An ISO time or the last page's `next`. Leave it out to get everything."),
  }),
  answer: syncPageSchema,
  async handle({ catalogueReader, now }, { query }) {
    const page = await catalogueReader.changesSince(query.since);
    return query.format === 1 ? inFormat1(page, wallClock(now()).day) : page;
  },
});
