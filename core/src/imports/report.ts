import type { Problem } from "../editing/problems.ts";
import type { Gap } from "../model/catalogue.ts";
import type { ImportSource } from "./sources.ts";

/** Left out on purpose: the feature says nothing to a visiting driver. */
type OmissionReason =
  | "not_for_visitors"
  | "not_in_force"
  | "no_rule_of_its_own"
  | "on_street"
  | "unnamed"
  | "already_known";

/** Left out because something is wrong with it. The record that it had before stays. */
const FLAW_REASONS = [
  "no_shape",
  "bad_shape",
  "outside_denmark",
  "missing_value",
  "bad_value",
  "uneven_row",
  "repeated_id",
] as const;

export type SkipReason = OmissionReason | (typeof FLAW_REASONS)[number];

export const isFlaw = (reason: SkipReason) => FLAW_REASONS.some((flaw) => flaw === reason);

/** Why a whole file or download is refused. A refusal carries it as `fields.file`. */
export type FileFault =
  | "empty"
  | "not_utf8"
  | "not_json"
  | "truncated"
  | "not_geojson"
  | "wrong_layer"
  | "no_header"
  | "repeated_column"
  | "open_quote"
  | "unknown_projection"
  | "swapped_axes"
  | "nothing_usable"
  | "too_many_features"
  | "no_answer"
  | "partial_download"
  | "changed_since_review";

/** What a refused file's error body may add. */
export interface FileFaultDetails {
  /** With `repeated_column` and `open_quote`. */
  row?: number;
  /** With `nothing_usable`. */
  skipped?: ImportReport["skipped"];
}

export const MAX_LISTED_RECORDS = 200;

/** How many there are, and the first `MAX_LISTED_RECORDS` of them. */
export interface Listing<Item> {
  count: number;
  items: Item[];
}

export interface ImportedRecord {
  type: "zone" | "carPark" | "operator" | "backdrop";
  id: string;
  name: string;
}

export interface SkipCause {
  /** The value or the field at fault, never a sentence. */
  detail: string | null;
  /** What the value should have been: a number, or one of some words. */
  expected?: "number" | string[];
  /** The check that the record failed. */
  problem?: Problem;
}

export interface SkippedFeature extends SkipCause {
  /** The feature's place in the file, from 1. In a CSV file, the row as a spreadsheet numbers it. */
  position: number;
  name: string | null;
}

export interface ImportReport {
  source: ImportSource;
  /** False for a review, which changes nothing. */
  applied: boolean;
  /** Names what was read. Applying takes it back, so that only what was reviewed is applied. */
  fingerprint: string;
  /** For undoing. Null after a review, when nothing changed, and for the backdrop. */
  changeId: number | null;
  added: Listing<ImportedRecord>;
  changed: Listing<ImportedRecord>;
  removed: Listing<ImportedRecord>;
  /** Left as they are, because staff have edited or deleted them. */
  kept: Listing<ImportedRecord>;
  unchanged: number;
  skipped: ({ reason: SkipReason } & Listing<SkippedFeature>)[];
  /** Zones in the file that will tell the driver to check the sign. */
  incomplete: Listing<{ id: string; name: string; gaps: Gap[] }>;
}
