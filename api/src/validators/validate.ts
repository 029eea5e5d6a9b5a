import type { Schema } from "joi";
import { Refusal, fieldRefusal } from "../errors.ts";

const DEEPEST_NESTING = 16;

/** Returns the tidied value, or refuses with a message for each wrong field. */
export function validate<Value>(schema: Schema<Value>, input: unknown): Value {
  refuseUnstorable(input, []);
  const result = schema.validate(input, {
    abortEarly: false,
    errors: { wrap: { label: false } },
  });
  if (!result.error) return result.value;
  const { details } = result.error;
  const fields = Object.fromEntries(details.map(({ path, message }) => [path.join("."), message]));
  throw new Refusal("invalid", details[0]!.message, fields);
}

/** What no schema should have to think of: PostgreSQL cannot hold NUL, nor a stack any depth. */
function refuseUnstorable(value: unknown, path: string[]) {
  if (typeof value === "string" && (value.includes("\0") || !value.isWellFormed())) {
    refuseAt(path, "holds a character that is not text");
  }
  if (typeof value !== "object" || value === null || ArrayBuffer.isView(value)) return;
  if (path.length >= DEEPEST_NESTING) refuseAt(path, "is nested too deeply");
  for (const [key, inner] of Object.entries(value)) {
    if (typeof inner !== "number") refuseUnstorable(inner, [...path, key]);
  }
}

function refuseAt(path: string[], problem: string): never {
  const field = path.join(".");
  throw fieldRefusal(field, `${field || "value"} ${problem}`);
}
