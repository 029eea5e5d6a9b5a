// A draft is a record as a form or a file gives it, before saving adds its ids and its time.
import * as v from "valibot";
import { NO_MUNICIPALITY } from "../imports/sources.ts";
import { carParkSchema, operatorSchema, zoneSchema } from "../schemas/catalogue.ts";
import * as field from "../schemas/fields.ts";
import { outlineSchema } from "../schemas/outline.ts";
import { checkerOf, code } from "../schemas/problems.ts";
import { ruleDraftSchema } from "../schemas/rule.ts";

const MOST_RULES = 100;

const id = v.optional(field.recordId);
const ruleDrafts = field.listOf(ruleDraftSchema, MOST_RULES);
const rules = v.optional(ruleDrafts, []);

/** Left blank, it is found from the outline once the borders are known. */
const municipality = v.pipe(
  field.textOrNull(field.TEXT_LIMITS.name),
  v.transform((name) => name ?? NO_MUNICIPALITY),
);

export const draftSchemas = {
  zone: v.object({ ...v.omit(zoneSchema, ["updatedAt"]).entries, id, municipality, rules }),
  carPark: v.object({ ...carParkSchema.entries, id, rules }),
  operator: v.object({ ...operatorSchema.entries, id }),
};

/** Gives `rules` to the chosen zones, provided that each still has the rules `from`. */
export const sharedRulesChangeSchema = v.object({
  zoneIds: v.pipe(v.array(field.recordId), v.nonEmpty(code("required"))),
  from: ruleDrafts,
  rules: ruleDrafts,
  priceYear: v.optional(field.priceYear),
});

export type RuleDraft = v.InferOutput<typeof ruleDraftSchema>;
export type ZoneDraft = v.InferOutput<typeof draftSchemas.zone>;
export type CarParkDraft = v.InferOutput<typeof draftSchemas.carPark>;
export type OperatorDraft = v.InferOutput<typeof draftSchemas.operator>;
export type SharedRulesChange = v.InferOutput<typeof sharedRulesChangeSchema>;

/** Short, because drivers see the id of a zone that has no code. */
export const newRecordId = () =>
  Math.floor(Math.random() * 16 ** 10)
    .toString(16)
    .padStart(10, "0");

export const checkDate = checkerOf(field.realDate);
export const checkRules = checkerOf(ruleDrafts);
export const checkOutline = checkerOf(outlineSchema);
export const checkZone = checkerOf(draftSchemas.zone);
export const checkCarPark = checkerOf(draftSchemas.carPark);
export const checkOperator = checkerOf(draftSchemas.operator);
export const checkSharedRulesChange = checkerOf(sharedRulesChangeSchema);
