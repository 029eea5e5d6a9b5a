import type { Schema } from "joi";
import { Refusal } from "../errors.ts";

/** Returns the tidied value, or refuses with a message for each wrong field. */
export function validate<Value>(schema: Schema<Value>, input: unknown): Value {
  const result = schema.validate(input, {
    abortEarly: false,
    errors: { wrap: { label: false } },
  });
  if (!result.error) return result.value;
  const { details } = result.error;
  const fields = Object.fromEntries(details.map(({ path, message }) => [path.join("."), message]));
  throw new Refusal("invalid", details[0]!.message, fields);
}
