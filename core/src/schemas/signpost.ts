import * as v from "valibot";
import { HOUR_PRINTS, SIGN_FACES, SYMBOL_SCOPES, VEHICLE_SYMBOLS } from "../sign/pole/signpost.ts";
import { between, label, listOf, someOf, timestamp } from "./fields.ts";

// Well above what the app lets a driver enter.
export const MOST_SIGNS = 8;
const LONGEST_PLATE = 2000;

export const postedSignSchema = v.object({
  face: v.picklist(SIGN_FACES),
  /** In the sign's own words: "2 timer". */
  limit: label,
  words: v.pipe(v.string(), v.maxLength(LONGEST_PLATE)),
  hours: v.object(v.entriesFromList(HOUR_PRINTS, label)),
  symbols: someOf(VEHICLE_SYMBOLS),
  /** The two are opposites, so neither is assumed. */
  scope: v.nullable(v.picklist(SYMBOL_SCOPES)),
  /** What the driver has answered to the questions of its reading. */
  answers: v.optional(v.record(v.string(), v.optional(v.boolean()))),
});

export const signpostSchema = v.object({
  /** From the top of the pole. They hold together. */
  signs: v.pipe(listOf(postedSignSchema, MOST_SIGNS), v.nonEmpty()),
  /** The driver has looked for a pay machine and a paid zone's sign, and found neither. */
  noPaymentSeen: v.boolean(),
});

/** The words are kept and not their rules, so that they are read against the map of the day. */
export const keptSignSchema = v.object({
  lat: between(-90, 90),
  lng: between(-180, 180),
  readAt: timestamp,
  pole: signpostSchema,
});
