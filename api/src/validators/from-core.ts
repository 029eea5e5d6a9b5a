// Joi checks requests. Where core declares a request's fields, Joi's are made from that declaration.
import { mapValues } from "es-toolkit/object";
import Joi from "joi";
import * as v from "valibot";
import { instant, uuid } from "./fields.ts";

/** What we read of a valibot schema or of a step in its pipe. */
interface Declared {
  type: string;
  pipe?: readonly Declared[];
  wrapped?: Declared;
  options?: readonly unknown[];
  requirement?: unknown;
}

function unsupported({ type }: Declared): never {
  throw new Error(`Valibot's ${type} has no Joi counterpart here yet.`);
}

function withStep(schema: Joi.Schema, step: Declared): Joi.Schema {
  // Joi's strings have `min` and `max` too.
  const bounded = schema as Joi.NumberSchema;
  switch (step.type) {
    case "uuid":
      return uuid;
    case "iso_timestamp":
      return instant;
    case "integer":
      return bounded.integer();
    case "non_empty":
      return bounded.min(1);
    case "min_value":
      return bounded.min(Number(step.requirement));
    case "max_value":
    case "max_length":
      return bounded.max(Number(step.requirement));
    default:
      return unsupported(step);
  }
}

/** A nested value is left to core, which names the first part of it that is wrong. */
function checkedByCore(shape: Joi.Schema, declared: Declared): Joi.Schema {
  return shape.custom((value, helpers) => {
    const { output, issues } = v.safeParse(declared as v.GenericSchema, value, {
      abortEarly: true,
    });
    if (!issues) return output;
    const part = v.getDotPath(issues[0]) ?? "its length";
    return helpers.message({ custom: "{{#label}} is wrong in {{#part}}" }, { part });
  });
}

function joiOf(declared: Declared): Joi.Schema {
  const { type, pipe, wrapped, options = [] } = declared;
  if (type === "object") return checkedByCore(Joi.object(), declared);
  if (type === "array") return checkedByCore(Joi.array(), declared);
  if (pipe) return pipe.slice(1).reduce(withStep, joiOf(pipe[0]!));
  switch (type) {
    case "optional":
      return joiOf(wrapped!);
    case "nullable":
    case "nullish":
      return joiOf(wrapped!).allow(null);
    case "string":
      return Joi.string().min(0);
    case "number":
      return Joi.number();
    case "boolean":
      return Joi.boolean();
    case "picklist":
      return (typeof options[0] === "number" ? Joi.number() : Joi.string()).valid(...options);
    default:
      return unsupported(declared);
  }
}

/** Each field is optional, since requests differ in what they require. */
export function joiFieldsOf<Entries extends v.ObjectEntries>({ entries }: { entries: Entries }) {
  return mapValues(entries, (field) => joiOf(field));
}

/** In an address, text is trimmed, and a blank one counts as left out. */
export function joiQueryOf<Query>(schema: v.GenericSchema<Query> & { entries: v.ObjectEntries }) {
  const fields = mapValues(joiFieldsOf(schema), (field) =>
    field.type === "string" ? (field as Joi.StringSchema).trim().empty("") : field,
  );
  return Joi.object(fields) as Joi.ObjectSchema<Query>;
}
