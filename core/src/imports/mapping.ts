import * as v from "valibot";
import * as field from "../editing/fields.ts";
import { checkerOf, code } from "../editing/problems.ts";
import { MAX_SIGN_LENGTH } from "../sign/text/read-sign.ts";

export const MAX_LISTED_VALUES = 300;

/** One property of a GeoJSON file, as staff see it when they choose a mapping. */
export interface PropertySummary {
  name: string;
  /** How many features have a value. */
  filled: number;
  distinct: number;
  /** The commonest first, and at most `MAX_LISTED_VALUES`. */
  values: { value: string; count: number }[];
}

export interface FileSummary {
  features: number;
  properties: PropertySummary[];
}

/** How a publisher's own GeoJSON becomes zones. It needs a tariff or a sign text, or both. */
export interface ZoneMapping {
  municipality: string;
  /** Tells a town's files apart. An import replaces the last one of the same town and layer. */
  layer?: string;
  /** An operator in the catalogue. By default, the municipality. */
  operatorId?: string;
  nameProperty: string;
  /** Keeps a zone's id when its outline changes. */
  idProperty?: string;
  signTextProperty?: string;
  /** Holds a tariff's code. A code with no known tariff is imported without rules. */
  tariffProperty?: string;
  /** The terms of each code as sign text, such as "20 kr/time 8-18 (8-14)". */
  tariffTexts?: Record<string, string>;
  priceYear?: number;
  licence?: string;
}

/** Short, because both become part of every zone's id. */
const label = field.TEXT_LIMITS.code;
const name = field.TEXT_LIMITS.name;

export const checkZoneMapping = checkerOf<ZoneMapping>(
  v.pipe(
    v.object({
      municipality: field.text(label),
      layer: field.optionalText(label),
      operatorId: field.optionalText(field.TEXT_LIMITS.id),
      nameProperty: field.text(name),
      idProperty: field.optionalText(name),
      signTextProperty: field.optionalText(name),
      tariffProperty: field.optionalText(name),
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
  ),
);
