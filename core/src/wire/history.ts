import * as v from "valibot";
import { CHANGE_EFFECTS, RECORD_TYPES, type ChangeEffect } from "../editing/choices.ts";
import { count, filterText, timestamp } from "../schemas/fields.ts";
import { pagingSchema } from "./paging.ts";

const recordRef = v.object({ type: v.picklist(RECORD_TYPES), id: v.string(), name: v.string() });
export type RecordRef = v.InferOutput<typeof recordRef>;

/** Part of the answer to every write. */
export const undoableSchema = v.object({
  changeId: v.pipe(v.nullable(count), v.description("For undoing. Null if nothing changed.")),
});
export type Undoable = v.InferOutput<typeof undoableSchema>;

/** One step in the history, with the number of records that it added, changed and removed. */
export const changeEntrySchema = v.object({
  id: count,
  at: timestamp,
  actor: v.string(),
  action: v.picklist(["create", "edit", "delete", "shared_rules", "import", "undo"]),
  /** The first record that it touched. */
  subject: recordRef,
  /** The source of an import, also on the step that undoes one. */
  origin: v.nullable(v.string()),
  undoes: v.nullable(count),
  undoneBy: v.nullable(count),
  ...v.entriesFromList(CHANGE_EFFECTS, count),
});
export type ChangeEntry = v.InferOutput<typeof changeEntrySchema>;
export type ChangeAction = ChangeEntry["action"];

export const changeQuerySchema = v.object({
  ...pagingSchema.entries,
  /** Every word must be in the actor, the origin or the subject's name. */
  q: filterText,
  /** With `recordId`: only the steps that touched that record. */
  recordType: v.optional(v.picklist(RECORD_TYPES)),
  recordId: filterText,
});
export type ChangeQuery = v.InferOutput<typeof changeQuerySchema>;

export const changedRecordSchema = v.object({
  ...recordRef.entries,
  effect: v.picklist(CHANGE_EFFECTS),
  /** Set for `changed`. An outline is named without its values. */
  differences: v.array(
    v.object({
      field: v.string(),
      before: v.optional(v.unknown()),
      after: v.optional(v.unknown()),
    }),
  ),
});
export type ChangedRecord = v.InferOutput<typeof changedRecordSchema>;

export type UndoObstacle =
  | { reason: "already_undone" }
  | { reason: "changed_since"; record: RecordRef; updatedAt: string; updatedBy: string }
  /** `record` would be left without its operator. */
  | { reason: "operator_needed"; record: RecordRef };

export interface RecordTally {
  count: number;
  /** The first `MAX_LISTED_RECORDS`. */
  records: RecordRef[];
}

/** What an import did or would do to zones and car parks. */
export interface ImportOutcome extends Record<ChangeEffect, RecordTally> {
  /** Staff's edit or deletion stands against the file. Other fields may still be `changed`. */
  kept: RecordTally;
  unchanged: number;
  /** How many operators were added or changed. */
  operators: number;
  /** Null after a dry run, and when nothing changed. */
  changeId: number | null;
}
