import { SQUARE_NAME } from "@kvarter/core";
import { syncPageSchema, syncSquareSchema } from "@kvarter/core/wire";
import Joi from "joi";
import { readCursor, type SyncCursor } from "../services/catalogue/sync-cursor.ts";
import { PackedAnswer, controller } from "./controller.ts";

const NOT_A_CURSOR = { custom: "since must be an ISO time, or the `next` of an earlier page" };

const format = Joi.number().integer().description("The newest format that you can read.");

export const changes = controller({
  summary: "Zones, rules, operators and car parks that changed since a time, one page at a time",
  query: Joi.object<{ format: number; since?: SyncCursor }>({
    format: format.min(1).default(1),
    since: Joi.string()
      .max(80)
      .empty("")
      .custom((text, helpers) => readCursor(text) ?? helpers.message(NOT_A_CURSOR))
      .description("An ISO time or the last page's `next`. Leave it out to get everything."),
  }),
  answer: syncPageSchema,
  handle: async ({ syncFeed }, { query }) =>
    new PackedAnswer(await syncFeed.page(query.format, query.since)),
});

export const square = controller({
  summary: "All that bears on the points in one square of 2 km, ahead of a full sync",
  // In an address, the square would end up in a proxy's log.
  body: Joi.object<{ format: number; square: string }>({
    format: format.min(2).required(),
    square: Joi.string()
      .pattern(SQUARE_NAME)
      .message("square must be a column and a row, such as 390/3095")
      .required(),
  }).example({ format: 2, square: "390/3095" }),
  answer: syncSquareSchema,
  handle: async ({ syncFeed }, { body }) => new PackedAnswer(await syncFeed.square(body.square)),
});
