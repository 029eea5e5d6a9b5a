import * as v from "valibot";
import {
  CAR_PARK_ACCESS,
  ENTRY_METHODS,
  GAP_REASONS,
  OPERATOR_KINDS,
  ZONE_KINDS,
} from "../model/catalogue.ts";
import type {
  CarParkDraft,
  OperatorDraft,
  RuleDraft,
  SharedRulesChange,
  ZoneDraft,
} from "./drafts.ts";
import * as field from "./fields.ts";
import { locationSchema, outlineSchema } from "./outline-schema.ts";
import { checkerOf, code } from "./problems.ts";
import { rulesSchema } from "./rule-schema.ts";

const { TEXT_LIMITS } = field;
const name = field.text(TEXT_LIMITS.name);
const note = field.optionalText(TEXT_LIMITS.note);

export const WORST_ACCURACY_METERS = 1000;

const PARTIAL_DATE = /^\d{4}(-(0[1-9]|1[0-2])(-(0[1-9]|[12]\d|3[01]))?)?$/;

const source = v.object({
  publisher: name,
  licence: field.optionalText(TEXT_LIMITS.name),
  outlineDate: v.optional(v.pipe(v.string(), v.regex(PARTIAL_DATE, code("not_date")))),
  priceYear: v.optional(field.priceYear),
});

export const checkRules = checkerOf<RuleDraft[]>(rulesSchema);

export const checkOutline = checkerOf(outlineSchema);

export const zoneSchema = v.object({
  id: v.optional(field.recordId),
  name,
  municipality: name,
  kind: v.picklist(ZONE_KINDS),
  operatorId: field.recordId,
  code: field.optionalText(TEXT_LIMITS.code),
  overrides: v.optional(v.boolean()),
  source: v.optional(source),
  incomplete: v.optional(v.boolean()),
  gaps: v.optional(field.listOf(v.object({ reason: v.picklist(GAP_REASONS), text: note }), 20)),
  note,
  accuracyMeters: v.optional(field.wholeNumber(0, WORST_ACCURACY_METERS)),
  polygon: outlineSchema,
  rules: v.optional(rulesSchema, []),
});

export const checkZone = checkerOf<ZoneDraft>(zoneSchema);

export const carParkSchema = v.object({
  id: v.optional(field.recordId),
  name,
  location: locationSchema,
  operatorId: field.recordId,
  entryMethod: v.nullish(v.picklist(ENTRY_METHODS), null),
  pricePerHourDkk: v.nullish(field.kroner(), null),
  openHours: field.textOrNull(TEXT_LIMITS.note),
  capacity: v.nullish(field.wholeNumber(0, 100_000), null),
  access: v.optional(v.picklist(CAR_PARK_ACCESS)),
  source: v.optional(source),
  rules: v.optional(rulesSchema, []),
});

export const checkCarPark = checkerOf<CarParkDraft>(carParkSchema);

export const operatorSchema = v.object({
  id: v.optional(field.recordId),
  name,
  kind: v.picklist(OPERATOR_KINDS),
  paymentMethods: v.optional(field.listOf(name, 20), []),
});

export const checkOperator = checkerOf<OperatorDraft>(operatorSchema);

export const sharedRulesChangeSchema = v.object({
  zoneIds: v.pipe(v.array(field.recordId), v.nonEmpty(code("required"))),
  from: rulesSchema,
  rules: rulesSchema,
  priceYear: v.optional(field.priceYear),
});

export const checkSharedRulesChange = checkerOf<SharedRulesChange>(sharedRulesChangeSchema);
