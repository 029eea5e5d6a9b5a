import * as v from "valibot";
import { zoneMappingSchema } from "../imports/mapping.ts";
import { CLASHES, IMPORT_EFFECTS, SKIP_REASONS } from "../imports/report.ts";
import { SHEET_COLUMNS, type SheetColumn } from "../imports/sheet.ts";
import { IMPORT_SOURCE_NAMES } from "../imports/sources.ts";
import { carParkSchema, gapSchema, zoneSchema } from "../schemas/catalogue.ts";
import { count } from "../schemas/fields.ts";
import { outlineSchema } from "../schemas/outline.ts";
import { problemSchema } from "../schemas/problems.ts";
import { bounds } from "./bounds.ts";
import { differenceSchema, subjectSchema, undoableSchema } from "./history.ts";

const text = v.string();

/** How many there are, and the first `MAX_LISTED_RECORDS` of them. */
const listingOf = <Item>(item: v.GenericSchema<unknown, Item>) =>
  v.object({ count, items: v.array(item) });
export type Listing<Item> = v.InferOutput<ReturnType<typeof listingOf<Item>>>;

/** A zone or car park as it will be or, if it goes, as it was. */
const reviewedPlace = v.object({
  ...v.pick(carParkSchema, ["operatorId", "rules"]).entries,
  ...v.partial(v.pick(carParkSchema, ["pricePerHourDkk", "capacity"])).entries,
  ...v.partial(v.pick(zoneSchema, ["kind", "code"])).entries,
  bounds,
  /** Left out once a list holds as many corners as a map draws with ease. */
  outline: v.optional(outlineSchema),
  formerOutline: v.optional(outlineSchema),
});

const importedRecord = v.object({
  ...subjectSchema.entries,
  place: v.optional(reviewedPlace),
  /** For a record that is kept, `before` is the file's value and `after` the one that stays. */
  differences: v.array(differenceSchema),
  clash: v.optional(v.picklist(CLASHES)),
});
export type ImportedRecord = v.InferOutput<typeof importedRecord>;

const recordListing = v.object({
  ...listingOf(importedRecord).entries,
  /** How many records differ in each field. Some of each are among the items, however late they come. */
  fields: v.record(text, count),
  /** Where they all are, listed or not, as longitude and latitude. */
  spots: v.array(v.strictTuple([v.number(), v.number()])),
});
export type RecordListing = v.InferOutput<typeof recordListing>;

const sheetColumn = v.picklist(SHEET_COLUMNS);

/** One of a sheet's columns, and what it was read as. */
const readColumn = v.object({ heading: text, column: v.nullable(sheetColumn), example: text });
export type ReadColumn = v.InferOutput<typeof readColumn>;

const skippedFeature = v.object({
  /** The feature's place in the file, from 1. In a CSV file, the row as a spreadsheet numbers it. */
  position: count,
  name: v.nullable(text),
  /** The value or the field at fault, never a sentence. */
  detail: v.nullable(text),
  /** In a sheet, the cell at fault. */
  cell: v.optional(v.object({ column: sheetColumn, text })),
  /** What the value should have been: a number, or one of some words. */
  expected: v.optional(v.union([v.literal("number"), v.array(text)])),
  /** The check that the record failed. */
  problem: v.optional(problemSchema),
});
export type SkippedFeature = v.InferOutput<typeof skippedFeature>;
export type SkipCause = Omit<SkippedFeature, "position" | "name">;

/** Its `changeId` is null after a review, and when nothing changed. */
export const importReportSchema = v.object({
  source: v.picklist(IMPORT_SOURCE_NAMES),
  /** False for a review, which changes nothing. */
  applied: v.boolean(),
  fingerprint: v.pipe(text, v.description("Send it as `apply` to apply what was reviewed.")),
  ...undoableSchema.entries,
  /** With `kept`, staff's edit or deletion stands against the file. Other fields may still be `changed`. */
  ...v.entriesFromList(IMPORT_EFFECTS, recordListing),
  unchanged: count,
  /** Those that are added or changed. */
  operators: recordListing,
  /** Set when over a fifth of what the source gave before is removed, or replaced by another place. */
  largeRemoval: v.nullable(v.object({ count, of: count })),
  skipped: v.array(
    v.object({ reason: v.picklist(SKIP_REASONS), ...listingOf(skippedFeature).entries }),
  ),
  /** Zones in the file that will tell the driver to check the sign. */
  incomplete: listingOf(v.object({ id: text, name: text, gaps: v.array(gapSchema) })),
  /** The columns, properties or worksheets that hold something and were not read. */
  unread: v.array(text),
  columns: v.array(readColumn),
  /** Rows that were taken for a car park with another name, because it stands at their position. */
  renamed: listingOf(v.object({ row: count, from: text, to: text })),
});
export type ImportReport = v.InferOutput<typeof importReportSchema>;

/** What a refused file's error body may add. */
export interface FileFaultDetails {
  /** With `repeated_column` and `open_quote`. */
  row?: number;
  /** For a sheet: how its columns were read, so that the editor can assign them. */
  columns?: ReadColumn[];
  /** With `no_header`, those that are missing. With `repeated_column`, that one. */
  faultyColumns?: SheetColumn[];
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
  /** How many of them would become car parks. */
  points: count,
  properties: v.array(propertySummary),
});
export type FileSummary = v.InferOutput<typeof fileSummarySchema>;

/** A town's mapping, as it was last applied. */
export const savedSourceSchema = v.object({ id: text, mapping: zoneMappingSchema });
export type SavedSource = v.InferOutput<typeof savedSourceSchema>;
