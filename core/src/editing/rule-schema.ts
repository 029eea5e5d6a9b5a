import * as v from "valibot";
import { BAY_HOLDERS, RULE_DAYS, type PriceStep } from "../model/catalogue.ts";
import { FUELS, VEHICLE_SIZES } from "../model/driver.ts";
import { DAY_MINUTES } from "../time/instant.ts";
import { TEXT_LIMITS, kroner, listOf, someOf, text, textOrNull, wholeNumber } from "./fields.ts";
import { code } from "./problems.ts";

const MOST_RULES = 100;
const MOST_PRICE_STEPS = 24;
const LONGEST_LIMIT_MINUTES = 31 * DAY_MINUTES;

const minuteBefore = (steps: PriceStep[], index: number) => steps[index - 1]?.afterMinutes ?? 0;

/** Steps count the paid minutes of one day, so a later one would never be reached. */
const priceSteps = v.pipe(
  listOf(
    v.object({ afterMinutes: wholeNumber(1, DAY_MINUTES), pricePerHourDkk: kroner() }),
    MOST_PRICE_STEPS,
  ),
  v.checkItems(
    (step, index, steps) => step.afterMinutes !== minuteBefore(steps, index),
    code("step_repeated"),
  ),
  v.checkItems(
    (step, index, steps) => step.afterMinutes > minuteBefore(steps, index),
    code("step_out_of_order"),
  ),
);

export const ruleSchema = v.pipe(
  v.object({
    id: v.optional(text(TEXT_LIMITS.name)),
    days: v.pipe(someOf(RULE_DAYS), v.nonEmpty(code("required"))),
    start: v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/, code("not_time"))),
    end: v.pipe(v.string(), v.regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, code("not_time"))),
    maxMinutes: v.nullish(wholeNumber(1, LONGEST_LIMIT_MINUTES), null),
    pricePerHourDkk: v.nullish(kroner(), null),
    discRequired: v.optional(v.boolean(), false),
    exemptFuels: v.optional(someOf(FUELS), []),
    allowedSizes: v.optional(someOf(VEHICLE_SIZES), []),
    note: textOrNull(TEXT_LIMITS.note),
    noParking: v.optional(v.boolean()),
    reservedFor: v.optional(v.picklist(BAY_HOLDERS)),
    priceUnknown: v.optional(v.boolean()),
    freeMinutes: v.optional(wholeNumber(0, DAY_MINUTES)),
    priceSteps: v.optional(priceSteps),
    dailyMaxDkk: v.optional(kroner(1)),
  }),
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
);

export const rulesSchema = listOf(ruleSchema, MOST_RULES);
