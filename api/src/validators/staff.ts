import {
  MONDAY_TO_FRIDAY,
  ATTENTIONS,
  RECORD_TYPES,
  TEXT_LIMITS,
  ZONE_KINDS,
  ZONE_SORTS,
  ruleContent,
} from "@kvarter/core";
import type {
  Bounds,
  CarParkQuery,
  ChangeQuery,
  Paging,
  ZoneFilter,
  ZoneQuery,
} from "@kvarter/core";
import type { CarParkDraft, OperatorDraft, RecordType, ZoneDraft } from "@kvarter/core";
import Joi from "joi";
import { instant } from "./fields.ts";

/** Room for an outline of some 100,000 corners, or the ids of as many zones. */
export const LARGEST_EDIT_BYTES = 5 * 1024 * 1024;

const words = Joi.string().trim().max(TEXT_LIMITS.name).empty("");
const oneOf = (values: readonly string[]) =>
  Joi.string()
    .valid(...values)
    .empty("");
const seenAt = instant.description("The `updatedAt` that the record was read with.");

const paging = {
  page: Joi.number().integer().min(1).max(1_000_000),
  pageSize: Joi.number().integer().min(1).max(200),
};

const zoneFilter = {
  q: words,
  kind: oneOf(ZONE_KINDS),
  municipality: words,
  operatorId: words,
  attention: oneOf(ATTENTIONS),
};

const bounds = words.description("west,south,east,north").custom((text: string, helpers) => {
  const degrees = text.split(",").map((part) => Number(part.trim() || NaN));
  if (degrees.length === 4 && degrees.every(Number.isFinite)) return degrees;
  return helpers.message({ custom: "bounds must be four numbers: west,south,east,north" });
});

export const pageQuery = Joi.object<Paging>(paging);
export const searchQuery = Joi.object<Paging & { q?: string }>({ ...paging, q: words });
export const carParkQuery = Joi.object<CarParkQuery>({ ...paging, q: words, operatorId: words });
export const outlineQuery = Joi.object<ZoneFilter & { bounds?: Bounds }>({ ...zoneFilter, bounds });

export const zoneQuery = Joi.object<ZoneQuery>({
  ...zoneFilter,
  ...paging,
  sort: oneOf(ZONE_SORTS),
  descending: Joi.boolean(),
});

export const changeQuery = Joi.object<ChangeQuery>({
  ...paging,
  q: words,
  recordType: oneOf(RECORD_TYPES),
  recordId: words,
}).and("recordType", "recordId");

export const recordPath = Joi.object<{ id: string }>({ id: words.required() });
export const changePath = Joi.object<{ id: number }>({ id: Joi.number().integer().min(0) });
export const removalQuery = Joi.object<{ updatedAt?: string }>({ updatedAt: seenAt });

const rulesAt = (pricePerHourDkk: number) => [
  ruleContent({ days: MONDAY_TO_FRIDAY, start: "08:00", end: "18:00", pricePerHourDkk }),
];

const EXAMPLES: { zone: ZoneDraft; carPark: CarParkDraft; operator: OperatorDraft } = {
  zone: {
    name: "Example zone",
    municipality: "København",
    kind: "paid",
    operatorId: "example",
    // prettier-ignore
    polygon: { type: "Polygon", coordinates: [[[12.5, 55.6], [12.6, 55.6], [12.6, 55.7], [12.5, 55.6]]] },
    rules: rulesAt(20),
  },
  carPark: {
    name: "Example car park",
    location: { lat: 55.6, lng: 12.5 },
    operatorId: "example",
    entryMethod: "camera",
    pricePerHourDkk: 30,
    openHours: "24/7",
    capacity: null,
    rules: [],
  },
  operator: { id: "example", name: "Example operator", kind: "private", paymentMethods: ["App"] },
};

// Core checks the fields of these bodies, as it does in the console's forms.
export const draftOf = (type: RecordType) => Joi.object<object>().unknown().example(EXAMPLES[type]);

export const editOf = (type: RecordType) =>
  Joi.object<{ updatedAt: string }>({ updatedAt: seenAt.required() })
    .unknown()
    .example({ ...EXAMPLES[type], updatedAt: "2027-01-04T09:00:00.000Z" });

export const sharedRulesChange = Joi.object()
  .unknown()
  .example({ zoneIds: ["north", "south"], from: rulesAt(20), rules: rulesAt(22), priceYear: 2027 });
