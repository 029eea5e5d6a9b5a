import { MONDAY_TO_FRIDAY, TEXT_LIMITS, ruleContent } from "@kvarter/core";
import type { Bounds, ZoneFilter } from "@kvarter/core";
import type { CarParkDraft, OperatorDraft, RecordType, ZoneDraft } from "@kvarter/core";
import * as wire from "@kvarter/core/wire";
import Joi from "joi";
import { instant } from "./fields.ts";
import { joiQueryOf } from "./from-core.ts";

/** Room for an outline of some 100,000 corners, or the ids of as many zones. */
export const LARGEST_EDIT_BYTES = 5 * 1024 * 1024;

const words = Joi.string().trim().max(TEXT_LIMITS.name).empty("");
const seenAt = instant.description("The `updatedAt` that the record was read with.");

const bounds = words.description("west,south,east,north").custom((text: string, helpers) => {
  const degrees = text.split(",").map((part) => Number(part.trim() || NaN));
  if (degrees.length === 4 && degrees.every(Number.isFinite)) return degrees;
  return helpers.message({ custom: "bounds must be four numbers: west,south,east,north" });
});

export const pageQuery = joiQueryOf(wire.pagingSchema);
export const tariffQuery = joiQueryOf(wire.tariffQuerySchema);
export const carParkQuery = joiQueryOf(wire.carParkQuerySchema);
export const zoneQuery = joiQueryOf(wire.zoneQuerySchema);
const zoneFilter = joiQueryOf(wire.zoneFilterSchema);
export const outlineQuery = zoneFilter.append<ZoneFilter & { bounds?: Bounds }>({ bounds });
export const changeQuery = joiQueryOf(wire.changeQuerySchema).and("recordType", "recordId");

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
