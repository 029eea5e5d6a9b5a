// Records are stored as JSON with their keys in this order, and compared as text: keep the order.
import * as v from "valibot";
import {
  CAR_PARK_ACCESS,
  ENTRY_METHODS,
  GAP_REASONS,
  OPERATOR_KINDS,
  ZONE_KINDS,
} from "../model/catalogue.ts";
import * as field from "./fields.ts";
import { locationSchema, outlineSchema } from "./outline.ts";
import { code } from "./problems.ts";
import { ruleSchema } from "./rule.ts";

const { TEXT_LIMITS } = field;
const name = field.text(TEXT_LIMITS.name);
const note = field.optionalText(TEXT_LIMITS.note);

export const WORST_ACCURACY_METERS = 1000;

const PARTIAL_DATE = /^\d{4}(-(0[1-9]|1[0-2])(-(0[1-9]|[12]\d|3[01]))?)?$/;

export const sourceSchema = v.object({
  publisher: name,
  /** Left out while the licence is unconfirmed. */
  licence: field.optionalText(TEXT_LIMITS.name),
  /** YYYY-MM-DD, or as much of it as is known. */
  outlineDate: v.optional(v.pipe(v.string(), v.regex(PARTIAL_DATE, code("not_date")))),
  priceYear: v.optional(field.priceYear),
  /** Anyone may have written it, so it only ever adds to what a town says. */
  unconfirmed: v.optional(v.boolean()),
});

export const gapSchema = v.object({
  reason: v.picklist(GAP_REASONS),
  /** The publisher's own words, shown to the driver as they stand. */
  text: note,
});

const gaps = v.optional(field.listOf(gapSchema, 20));

export const zoneSchema = v.object({
  id: field.recordId,
  name,
  municipality: name,
  kind: v.picklist(ZONE_KINDS),
  operatorId: field.recordId,
  /** The code on signs and in payment apps. */
  code: field.optionalText(TEXT_LIMITS.code),
  /** Hides the larger zones around it. By default, private and free zones do. */
  overrides: v.optional(v.boolean()),
  source: v.optional(sourceSchema),
  /** Its rules hold, but something is not known, so it never reads as free. */
  incomplete: v.optional(v.boolean()),
  gaps,
  /** A remark from the publisher, shown to the driver. */
  note,
  /** In the syntax of OpenStreetMap's opening_hours. */
  openHours: note,
  /** Set when the outline is approximate. */
  accuracyMeters: v.optional(field.wholeNumber(0, WORST_ACCURACY_METERS)),
  polygon: outlineSchema,
  updatedAt: field.timestamp,
});

export const operatorSchema = v.object({
  id: field.recordId,
  name,
  kind: v.picklist(OPERATOR_KINDS),
  paymentMethods: v.optional(field.listOf(name, 20), []),
});

/** A null field is not known. */
export const carParkSchema = v.object({
  id: field.recordId,
  name,
  location: locationSchema,
  operatorId: field.recordId,
  entryMethod: v.nullish(v.picklist(ENTRY_METHODS), null),
  pricePerHourDkk: v.nullish(field.kroner(), null),
  openHours: field.textOrNull(TEXT_LIMITS.note),
  capacity: v.nullish(field.wholeNumber(0, 100_000), null),
  access: v.optional(v.picklist(CAR_PARK_ACCESS)),
  source: v.optional(sourceSchema),
  gaps,
  rules: v.array(ruleSchema),
  /** The server adds it to a checked record, so it comes last. */
  municipality: field.optionalText(TEXT_LIMITS.name),
});
