import * as v from "valibot";
import { RULE_DAYS } from "../model/catalogue.ts";
import { dayOfYear, realDate, someOf } from "../schemas/fields.ts";
import { code } from "../schemas/problems.ts";

/** Dates and seasons include both their ends, and are those of the day on which a window starts. */
export const datesSchema = v.object({
  validFrom: v.optional(realDate),
  validUntil: v.optional(realDate),
  /** Every year. It may run over New Year. */
  season: v.optional(v.object({ from: dayOfYear, until: dayOfYear })),
});

export const whenSchema = v.object({
  days: v.pipe(someOf(RULE_DAYS), v.nonEmpty(code("required"))),
  /** HH:mm in Copenhagen, included. */
  start: v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/, code("not_time"))),
  /** HH:mm, excluded. If not after `start`, the window runs into the next day. */
  end: v.pipe(v.string(), v.regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, code("not_time"))),
  ...datesSchema.entries,
});
