import * as v from "valibot";
import { BAY_HOLDERS, CONDITIONS, type PriceStep } from "../model/catalogue.ts";
import { FUELS, VEHICLE_SIZES } from "../model/driver.ts";
import { DAY_MINUTES } from "../time/instant.ts";
import { whenSchema } from "../when/schema.ts";
import {
  TEXT_LIMITS,
  kroner,
  listOf,
  recordId,
  someOf,
  text,
  textOrNull,
  wholeNumber,
} from "./fields.ts";
import { code } from "./problems.ts";

const MOST_PRICE_STEPS = 24;
export const LONGEST_LIMIT_MINUTES = 31 * DAY_MINUTES;

export const priceStepSchema = v.object({
  afterMinutes: wholeNumber(1, DAY_MINUTES),
  pricePerHourDkk: kroner(),
});

const minuteBefore = (steps: PriceStep[], index: number) => steps[index - 1]?.afterMinutes ?? 0;

/** Steps count the paid minutes of one day, so a later one would never be reached. */
const priceSteps = v.pipe(
  listOf(priceStepSchema, MOST_PRICE_STEPS),
  v.checkItems(
    (step, index, steps) => step.afterMinutes !== minuteBefore(steps, index),
    code("step_repeated"),
  ),
  v.checkItems(
    (step, index, steps) => step.afterMinutes > minuteBefore(steps, index),
    code("step_out_of_order"),
  ),
);

/** Rules are stored with their keys in this order, and compared as text: keep the order. */
export const ruleContentSchema = v.object({
  ...whenSchema.entries,
  maxMinutes: v.nullish(wholeNumber(1, LONGEST_LIMIT_MINUTES), null),
  pricePerHourDkk: v.nullish(kroner(), null),
  discRequired: v.optional(v.boolean(), false),
  exemptFuels: v.optional(someOf(FUELS), []),
  /** The sizes that the rule speaks of. Empty means every size. */
  allowedSizes: v.optional(someOf(VEHICLE_SIZES), []),
  note: textOrNull(TEXT_LIMITS.note),
  noParking: v.optional(v.boolean()),
  reservedFor: v.optional(v.picklist(BAY_HOLDERS)),
  priceUnknown: v.optional(v.boolean()),
  /** The stay's first so many paid minutes cost nothing, but must still be registered. */
  freeMinutes: v.optional(wholeNumber(0, DAY_MINUTES)),
  priceSteps: v.optional(priceSteps),
  dailyMaxDkk: v.optional(kroner(1)),
  /** Payment is for each started block of so many minutes. */
  billingMinutes: v.optional(wholeNumber(1, DAY_MINUTES)),
  conditions: v.optional(someOf(CONDITIONS)),
});

const id = text(TEXT_LIMITS.name);

export const ruleSchema = v.object({
  id,
  /** The zone or car park that the rule belongs to. */
  zoneId: recordId,
  ...ruleContentSchema.entries,
});

/** An imported rule keeps its id. Any other gets one when it is saved. */
export const ruleDraftSchema = v.pipe(
  v.object({ id: v.optional(id), ...ruleContentSchema.entries }),
  v.forward(
    v.check(
      ({ pricePerHourDkk, priceUnknown, priceSteps, dailyMaxDkk, freeMinutes }) =>
        pricePerHourDkk !== null ||
        Boolean(priceUnknown) ||
        !(priceSteps?.length || dailyMaxDkk || freeMinutes),
      code("price_missing"),
    ),
    ["pricePerHourDkk"],
  ),
  v.forward(
    v.check(
      ({ pricePerHourDkk, priceUnknown }) => pricePerHourDkk === null || !priceUnknown,
      code("price_contradicts"),
    ),
    ["pricePerHourDkk"],
  ),
  v.forward(
    v.check(
      ({ validFrom, validUntil }) => !validFrom || !validUntil || validFrom <= validUntil,
      code("ends_before_start"),
    ),
    ["validUntil"],
  ),
);
