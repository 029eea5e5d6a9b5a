import * as v from "valibot";
import { CHANGE_EFFECTS, RECORD_TYPES } from "../editing/choices.ts";
import { SKIP_REASONS } from "../imports/report.ts";
import { IMPORT_SOURCE_NAMES } from "../imports/sources.ts";
import { gapSchema } from "../schemas/catalogue.ts";
import { count } from "../schemas/fields.ts";
import { problemSchema } from "../schemas/problems.ts";
import { undoableSchema } from "./history.ts";

const text = v.string();

/** How many there are, and the first `MAX_LISTED_RECORDS` of them. */
const listingOf = <Item>(item: v.GenericSchema<unknown, Item>) =>
  v.object({ count, items: v.array(item) });
export type Listing<Item> = v.InferOutput<ReturnType<typeof listingOf<Item>>>;

const importedRecord = v.object({
  type: v.picklist([...RECORD_TYPES, "backdrop"]),
  id: text,
  name: text,
});
export type ImportedRecord = v.InferOutput<typeof importedRecord>;

const skippedFeature = v.object({
  /** The feature's place in the file, from 1. In a CSV file, the row as a spreadsheet numbers it. */
  position: count,
  name: v.nullable(text),
  /** The value or the field at fault, never a sentence. */
  detail: v.nullable(text),
  /** What the value should have been: a number, or one of some words. */
  expected: v.optional(v.union([v.literal("number"), v.array(text)])),
  /** The check that the record failed. */
  problem: v.optional(problemSchema),
});
export type SkippedFeature = v.InferOutput<typeof skippedFeature>;
export type SkipCause = Omit<SkippedFeature, "position" | "name">;

/** Its `changeId` is null after a review, when nothing changed, and for the backdrop. */
export const importReportSchema = v.object({
  source: v.picklist(IMPORT_SOURCE_NAMES),
  /** False for a review, which changes nothing. */
  applied: v.boolean(),
  fingerprint: v.pipe(text, v.description("Send it as `apply` to apply what was reviewed.")),
  ...undoableSchema.entries,
  ...v.entriesFromList(CHANGE_EFFECTS, listingOf(importedRecord)),
  /** Left as they are, because staff have edited or deleted them. */
  kept: listingOf(importedRecord),
  unchanged: count,
  skipped: v.array(
    v.object({ reason: v.picklist(SKIP_REASONS), ...listingOf(skippedFeature).entries }),
  ),
  /** Zones in the file that will tell the driver to check the sign. */
  incomplete: listingOf(v.object({ id: text, name: text, gaps: v.array(gapSchema) })),
});
export type ImportReport = v.InferOutput<typeof importReportSchema>;

/** What a refused file's error body may add. */
export interface FileFaultDetails {
  /** With `repeated_column` and `open_quote`. */
  row?: number;
  /** With `nothing_usable`. */
  skipped?: ImportReport["skipped"];
}

/** One property of a GeoJSON file, as staff see it when they choose a mapping. */
const propertySummary = v.object({
  name: text,
  /** How many features have a value. */
  filled: count,
  distinct: count,
  /** The commonest first, and at most `MAX_LISTED_VALUES`. */
  values: v.array(v.object({ value: text, count })),
});
export type PropertySummary = v.InferOutput<typeof propertySummary>;

export const fileSummarySchema = v.object({
  features: count,
  properties: v.array(propertySummary),
});
export type FileSummary = v.InferOutput<typeof fileSummarySchema>;
