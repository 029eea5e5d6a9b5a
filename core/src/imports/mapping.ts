import * as v from "valibot";
import * as field from "../schemas/fields.ts";
import { checkerOf, code } from "../schemas/problems.ts";
import { MAX_SIGN_LENGTH } from "../sign/text/read-sign.ts";

export const MAX_LISTED_VALUES = 300;

/** Short, because both become part of every zone's id. */
const label = field.TEXT_LIMITS.code;
const name = field.TEXT_LIMITS.name;

/** How a publisher's own GeoJSON becomes zones. It needs a tariff or a sign text, or both. */
const zoneMappingSchema = v.pipe(
  v.object({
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
    priceYear: v.optional(field.priceYear),
    licence: field.optionalText(name),
  }),
  v.forward(
    v.check(
      ({ signTextProperty, tariffProperty }) => Boolean(signTextProperty ?? tariffProperty),
      code("required"),
    ),
    ["signTextProperty"],
  ),
);
export type ZoneMapping = v.InferOutput<typeof zoneMappingSchema>;

export const checkZoneMapping = checkerOf(zoneMappingSchema);
