import { toJsonSchema } from "@valibot/to-json-schema";
import Joi, { type Schema } from "joi";
import type { GenericSchema } from "valibot";

export interface JsonSchema {
  properties?: Record<string, unknown>;
  required?: string[];
}

/** Core checks an outline with a function, which cannot describe itself. */
const OUTLINE = {
  type: "object" as const,
  description: "A GeoJSON geometry in Denmark, longitude first.",
  properties: {
    type: { enum: ["Polygon", "MultiPolygon"] },
    coordinates: { type: "array" as const },
  },
  required: ["type", "coordinates"],
};

const target = "draft-2020-12";

/** Checks that JSON Schema cannot express, such as those between fields, are left out. */
export function jsonSchemaOf(described: Schema | GenericSchema | undefined): JsonSchema {
  if (!described) return {};
  if (Joi.isSchema(described)) return described["~standard"].jsonSchema.input({ target });
  return toJsonSchema(described, {
    target,
    errorMode: "ignore",
    overrideSchema: ({ valibotSchema }) =>
      valibotSchema.type === "custom" ? { ...OUTLINE } : null,
  });
}

export function withFieldsOf(schema: JsonSchema, { properties, required = [] }: JsonSchema) {
  return {
    ...schema,
    properties: { ...properties, ...schema.properties },
    required: [...required, ...(schema.required ?? [])],
  };
}
