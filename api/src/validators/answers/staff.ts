import { ATTENTIONS, CHANGE_ACTIONS, CHANGE_EFFECTS, RECORD_TYPES } from "@kvarter/core";
import type { RecordType } from "@kvarter/core";
import * as v from "valibot";
import { count, stored, text, time } from "./catalogue.ts";

const paged = (row: v.ObjectEntries) =>
  v.object({ rows: v.array(v.object(row)), total: count, page: count, pageSize: count });

const provenance = { updatedAt: time, updatedBy: text, origin: v.nullable(text) };
const recordRef = { type: v.picklist(RECORD_TYPES), id: text, name: text };
const bounds = v.pipe(v.array(v.number()), v.length(4), v.description("West, south, east, north."));
const priceYear = v.nullable(count);

export const undoable = v.object({
  changeId: v.pipe(v.nullable(count), v.description("For undoing. Null if nothing changed.")),
});

export const record = (type: RecordType) => v.object({ ...stored[type].entries, ...provenance });
export const saved = (type: RecordType) =>
  v.object({ ...record(type).entries, ...undoable.entries });

export const zones = paged({
  ...v.omit(stored.zone, ["polygon"]).entries,
  ...provenance,
  bounds,
  attention: v.array(v.picklist(ATTENTIONS)),
});

export const zoneSummary = v.object({
  total: count,
  attention: v.object(v.entriesFromList(ATTENTIONS, count)),
  municipalities: v.array(text),
});

export const zoneOutlines = v.object({
  zones: v.array(v.pick(stored.zone, ["id", "name", "kind", "polygon"])),
  total: count,
});

export const tariffs = paged({
  zoneId: text,
  rules: stored.zone.entries.rules,
  names: v.array(text),
  municipalities: v.array(text),
  zones: count,
  priceYear,
});

export const sharingZones = v.array(
  v.object({
    ...v.pick(stored.zone, ["id", "name", "municipality", "operatorId"]).entries,
    bounds,
    priceYear,
  }),
);

export const sharedRulesOutcome = v.object({ changed: count, ...undoable.entries });

export const carParks = paged(record("carPark").entries);
export const carParkPins = v.array(v.pick(stored.carPark, ["id", "name", "location"]));

export const operators = v.array(
  v.object({ ...record("operator").entries, usedBy: v.object({ zones: count, carParks: count }) }),
);

export const changes = paged({
  id: count,
  at: time,
  actor: text,
  action: v.picklist(CHANGE_ACTIONS),
  subject: v.object(recordRef),
  origin: v.nullable(text),
  undoes: v.nullable(count),
  undoneBy: v.nullable(count),
  ...v.entriesFromList(CHANGE_EFFECTS, count),
});

export const changedRecords = paged({
  ...recordRef,
  effect: v.picklist(CHANGE_EFFECTS),
  differences: v.array(
    v.object({ field: text, before: v.optional(v.unknown()), after: v.optional(v.unknown()) }),
  ),
});
