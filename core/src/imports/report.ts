/** Left out on purpose: the feature says nothing to a visiting driver. */
const OMISSION_REASONS = [
  "not_for_visitors",
  "not_in_force",
  "no_rule_of_its_own",
  "already_known",
  "filtered_out",
] as const;

/** Left out because something is wrong with it. The record that it had before stays. */
const FLAW_REASONS = [
  "no_shape",
  "bad_shape",
  "outside_denmark",
  "missing_value",
  "bad_value",
  "uneven_row",
  "split_decimal",
  "repeated_id",
] as const;

export const SKIP_REASONS = [...OMISSION_REASONS, ...FLAW_REASONS];
export type SkipReason = (typeof SKIP_REASONS)[number];

export const isFlaw = (reason: SkipReason) => FLAW_REASONS.some((flaw) => flaw === reason);

/** Why a whole file or download is refused. A refusal carries it as `fields.file`. */
export type FileFault =
  | "empty"
  | "not_text"
  | "bad_workbook"
  | "not_json"
  | "truncated"
  | "damaged"
  | "not_osm"
  | "unsupported_pbf"
  | "not_geojson"
  | "wrong_layer"
  | "no_header"
  | "repeated_column"
  | "open_quote"
  | "unknown_projection"
  | "swapped_axes"
  | "nothing_usable"
  | "too_many_features"
  | "too_deep"
  | "too_much"
  | "no_answer"
  | "partial_download"
  | "changed_since_review"
  | "large_removal";

/** What an import can do to a record, in the order of a review: what is lost comes first. */
export const IMPORT_EFFECTS = ["removed", "kept", "changed", "added"] as const;
export type ImportEffect = (typeof IMPORT_EFFECTS)[number];

/** Staff have edited it, deleted it, or edited what the source no longer has. */
export const CLASHES = ["edited", "deleted", "missing"] as const;
export type Clash = (typeof CLASHES)[number];

export const MAX_LISTED_RECORDS = 200;
