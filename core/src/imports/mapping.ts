import * as v from "valibot";
import * as field from "../schemas/fields.ts";
import { checkerOf, code, type Problem } from "../schemas/problems.ts";
import { MAX_SIGN_LENGTH } from "../sign/text/read-sign.ts";

export const MAX_LISTED_VALUES = 300;

/** Short, because both become part of every zone's id. */
const label = field.TEXT_LIMITS.code;
const name = field.TEXT_LIMITS.name;

/** How a town's own GeoJSON becomes zones, and its points car parks. */
export const zoneMappingSchema = v.object({
  municipality: field.text(label),
  /** Tells a town's files apart. An import replaces the last one of the same town and layer. */
  layer: field.optionalText(label),
  /** An operator in the catalogue. By default, the municipality. */
  operatorId: field.optionalText(field.TEXT_LIMITS.id),
  nameProperty: field.text(name),
  /** Keeps a zone's id when its outline changes. */
  idProperty: field.optionalText(name),
  signTextProperty: field.optionalText(name),
  /** Holds a tariff's code. A code with no known tariff is imported without rules. */
  tariffProperty: field.optionalText(name),
  /** The terms of each code as sign text, such as "20 kr/time 8-18 (8-14)". */
  tariffTexts: v.optional(
    v.record(v.string(), v.pipe(v.string(), v.maxLength(MAX_SIGN_LENGTH, code("too_long")))),
  ),
  /** Holds the code that a driver types to pay. */
  codeProperty: field.optionalText(name),
  /** That code where the file has none. Without either, it is the tariff's. */
  code: field.optionalText(label),
  /** Holds a car park's number of spaces. */
  capacityProperty: field.optionalText(name),
  /** Only features whose property has one of these values are read. */
  filter: v.optional(
    v.object({
      property: field.text(name),
      values: v.pipe(v.array(v.string()), v.nonEmpty(code("required"))),
    }),
  ),
  priceYear: v.optional(field.priceYear),
  licence: field.optionalText(name),
});
export type ZoneMapping = v.InferOutput<typeof zoneMappingSchema>;

export const checkZoneMapping = checkerOf(zoneMappingSchema);

/** A zone needs a tariff or a sign text. A car park can do without. */
export function problemsForZones(mapping: Partial<ZoneMapping>): Problem[] {
  const hasTerms = mapping.signTextProperty ?? mapping.tariffProperty;
  return hasTerms ? [] : [{ path: "signTextProperty", code: "required" }];
}
