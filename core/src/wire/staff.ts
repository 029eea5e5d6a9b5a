import * as v from "valibot";
import { ATTENTIONS } from "../editing/attention.ts";
import { PRICE_LIST_STATES, ZONE_SORTS } from "../editing/choices.ts";
import { carParkSchema, operatorSchema, zoneSchema } from "../schemas/catalogue.ts";
import { count, filterText, timestamp } from "../schemas/fields.ts";
import type { Problem } from "../schemas/problems.ts";
import { ruleSchema } from "../schemas/rule.ts";
import { bounds } from "./bounds.ts";
import type { ErrorBody } from "./error.ts";
import { undoableSchema, type RecordRef, type UndoObstacle } from "./history.ts";
import { pagingSchema, searchQuerySchema } from "./paging.ts";

const rules = v.array(ruleSchema);
const names = v.array(v.string());
const priceYear = v.nullable(count);

const provenance = v.object({
  /** Sent back with an edit, which is refused if the record has changed since. */
  updatedAt: timestamp,
  updatedBy: v.string(),
  /** The import that brought the record. Null if staff made it. */
  origin: v.nullable(v.string()),
});
export type Provenance = v.InferOutput<typeof provenance>;

export const staffRecordSchemas = {
  zone: v.object({ ...zoneSchema.entries, rules, ...provenance.entries }),
  carPark: v.object({ ...carParkSchema.entries, ...provenance.entries }),
  operator: v.object({ ...operatorSchema.entries, ...provenance.entries }),
};
export type StaffZone = v.InferOutput<typeof staffRecordSchemas.zone>;
export type StaffCarPark = v.InferOutput<typeof staffRecordSchemas.carPark>;
export type StaffOperator = v.InferOutput<typeof staffRecordSchemas.operator>;

export const zoneFilterSchema = v.object({
  /** Every word must be in the name, code, municipality or id. */
  q: filterText,
  kind: v.optional(zoneSchema.entries.kind),
  municipality: filterText,
  operatorId: filterText,
  attention: v.optional(v.picklist(ATTENTIONS)),
});
export type ZoneFilter = v.InferOutput<typeof zoneFilterSchema>;

export const zoneQuerySchema = v.object({
  ...zoneFilterSchema.entries,
  ...pagingSchema.entries,
  sort: v.optional(v.picklist(ZONE_SORTS)),
  descending: v.optional(v.boolean()),
});
export type ZoneQuery = v.InferOutput<typeof zoneQuerySchema>;

export const zoneRowSchema = v.object({
  ...v.omit(staffRecordSchemas.zone, ["polygon"]).entries,
  bounds,
  attention: v.array(v.picklist(ATTENTIONS)),
});
export type ZoneRow = v.InferOutput<typeof zoneRowSchema>;

export const zoneSummarySchema = v.object({
  total: count,
  attention: v.object(v.entriesFromList(ATTENTIONS, count)),
  municipalities: names,
});
export type ZoneSummary = v.InferOutput<typeof zoneSummarySchema>;

export const zoneOutlinesSchema = v.object({
  /** Largest first, as many as a map draws with ease. */
  zones: v.array(
    v.object({
      ...v.pick(zoneSchema, ["id", "name", "kind", "polygon"]).entries,
      shownKind: v.union([zoneSchema.entries.kind, v.literal("no_data")]),
    }),
  ),
  /** How many are in view. */
  total: count,
});
export type ZoneOutlines = v.InferOutput<typeof zoneOutlinesSchema>;

/** A zone that a change of shared rules would reach. */
export const sharingZoneSchema = v.object({
  ...v.pick(zoneSchema, ["id", "name", "municipality", "operatorId"]).entries,
  bounds,
  priceYear,
  /** Equal for the zones of one town, operator and code. Null if the zone states no price. */
  priceList: v.nullable(v.string()),
});
export type SharingZone = v.InferOutput<typeof sharingZoneSchema>;

export const sharedRulesOutcomeSchema = v.object({ changed: count, ...undoableSchema.entries });
export type SharedRulesOutcome = v.InferOutput<typeof sharedRulesOutcomeSchema>;

export const tariffQuerySchema = v.object({
  ...searchQuerySchema.entries,
  state: v.optional(v.picklist(PRICE_LIST_STATES)),
});
export type TariffQuery = v.InferOutput<typeof tariffQuerySchema>;

/** A price list: the zones of one town, operator and code that have the same priced rules. */
export const tariffRowSchema = v.object({
  /** One of them. */
  zoneId: v.string(),
  ...v.pick(zoneSchema, ["operatorId", "code", "kind", "source"]).entries,
  rules,
  /** The first five distinct names. */
  names,
  municipalities: names,
  zones: count,
  /** The oldest among them. */
  priceYear,
});
export type TariffRow = v.InferOutput<typeof tariffRowSchema>;

export const carParkQuerySchema = v.object({
  ...searchQuerySchema.entries,
  municipality: filterText,
  operatorId: filterText,
});
export type CarParkQuery = v.InferOutput<typeof carParkQuerySchema>;

export const carParkPinSchema = v.pick(carParkSchema, ["id", "name", "location"]);
export type CarParkPin = v.InferOutput<typeof carParkPinSchema>;

export const operatorRowSchema = v.object({
  ...staffRecordSchemas.operator.entries,
  usedBy: v.object({ zones: count, carParks: count }),
});
export type OperatorRow = v.InferOutput<typeof operatorRowSchema>;
export type OperatorUse = OperatorRow["usedBy"];

export const municipalityOverviewSchema = v.object({
  /** All 98, by name. */
  rows: v.array(
    v.object({
      name: v.string(),
      zones: count,
      /** How many of its zones. */
      unconfirmedZones: count,
      carParks: count,
      /** Null until its border is imported. */
      bounds: v.nullable(bounds),
    }),
  ),
  /** The zones and car parks that have no municipality. */
  unplaced: count,
});
export type MunicipalityOverview = v.InferOutput<typeof municipalityOverviewSchema>;
export type MunicipalityRow = MunicipalityOverview["rows"][number];

export const municipalityOutlineSchema = v.pick(zoneSchema, ["name", "polygon"]);
export type MunicipalityOutline = v.InferOutput<typeof municipalityOutlineSchema>;

/** A refusal from a staff route, with its cause as data. */
export interface StaffErrorBody<Current = unknown> extends ErrorBody {
  /** With `invalid`. */
  problems?: Problem[];
  /** With `problems` in an imported catalogue: the record that has them. */
  recordId?: string;
  /** With `conflict` on an edit or a taken id: who got there first, and the record now (null if deleted). */
  conflict?: { updatedAt: string; updatedBy: string; current: Current | null };
  /** With `in_use`. */
  usedBy?: OperatorUse & { examples: RecordRef[] };
  /** With `conflict` on an undo. */
  obstacle?: UndoObstacle;
}
