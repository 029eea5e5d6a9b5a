import { emailProblem, tidyEmail } from "@kvarter/core";
import Joi from "joi";
import { readInstant } from "./instant.ts";

/** Text that one of core's checks judges, as it does in the app's forms. */
export function checkedText(
  rule: string,
  problem: (typed: string) => unknown,
  tidy: (typed: string) => unknown,
) {
  return Joi.string()
    .min(0)
    .description(`It ${rule}.`)
    .custom((typed, helpers) =>
      problem(typed) ? helpers.message({ custom: `{{#label}} ${rule}` }) : tidy(typed),
    );
}

export const uuid = Joi.string().guid({ separator: "-", wrapper: false }).lowercase();

export const instant = checkedText(
  "must be a time such as 2027-01-12T13:05:00+01:00",
  (typed) => readInstant(typed) === null,
  (typed) => new Date(readInstant(typed)!).toISOString(),
);

export const emailAddress = checkedText(
  "must be an address such as driver@example.com",
  emailProblem,
  tidyEmail,
).required();
