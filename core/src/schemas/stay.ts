import * as v from "valibot";
import { BAY_HOLDERS, STATUSES } from "../model/catalogue.ts";
import { zoneSchema } from "./catalogue.ts";
import { between, label, listOf, reference, timestamp, uuid } from "./fields.ts";
import { ruleContentSchema, ruleSchema } from "./rule.ts";

// With these, a whole session fits in one request.
export const MOST_SIGN_RULES = 40;
export const MOST_KEPT_TERMS = 16;

/** The rules of a sign, as the driver read it. */
export const signRulesSchema = v.object({
  ...v.pick(zoneSchema, ["kind", "incomplete", "gaps"]).entries,
  rules: listOf(ruleSchema, MOST_SIGN_RULES),
});

/** The terms from one minute of a stay until the next entry's. */
export const keptTermsSchema = v.object({
  from: timestamp,
  status: v.picklist(STATUSES),
  /** Set when payment is due. */
  price: v.optional(
    v.pick(ruleContentSchema, ["pricePerHourDkk", "priceUnknown", "priceSteps", "freeMinutes"]),
  ),
  ...v.pick(ruleContentSchema, ["maxMinutes", "discRequired", "reservedFor"]).entries,
});

/** What the driver has said about a stay. */
export const stayFactsSchema = v.object({
  lat: between(-90, 90),
  lng: between(-180, 180),
  /** The arrival. */
  startedAt: timestamp,
  vehicleId: v.nullable(uuid),
  carParkId: v.nullish(reference, null),
  sign: v.nullish(signRulesSchema, null),
  /** The kind of reserved bay that the driver has said they may use. */
  mayUseBay: v.nullish(v.picklist(BAY_HOLDERS), null),
});

/** What the rules last made of those facts, so that a phone without the rules can still say it. */
export const stayFiguresSchema = v.object({
  /** False if the figures were given, and may rest on a sign or a car park that is not named. */
  followsRules: v.optional(v.boolean(), false),
  zoneId: v.nullable(reference),
  placeLabel: v.nullable(label),
  discTime: v.nullable(timestamp),
  expiresAt: v.nullable(timestamp),
  /** When standing there becomes unlawful. Later than `expiresAt` when the limit's hours end first. */
  moveBy: v.nullable(timestamp),
  moveReason: v.nullish(v.picklist(["ban", "limit"]), null),
  /** The first minute of the stay at which payment is due. */
  paidFrom: v.nullable(timestamp),
  /** What is not known: only the fee, or something that could cut the stay short. */
  doubt: v.nullish(v.picklist(["fee", "rules"]), null),
  /** For the stay's first day and, once it has ended, for all of it. */
  terms: v.optional(listOf(keptTermsSchema, MOST_KEPT_TERMS), []),
});

export const staySchema = v.object({ ...stayFactsSchema.entries, ...stayFiguresSchema.entries });
