import * as v from "valibot";
import { CHANGE_EFFECTS, RECORD_TYPES } from "../editing/choices.ts";
import { count, filterText, timestamp } from "../schemas/fields.ts";
import { pagingSchema } from "./paging.ts";

const recordRef = v.object({ type: v.picklist(RECORD_TYPES), id: v.string(), name: v.string() });
export type RecordRef = v.InferOutput<typeof recordRef>;

/** What a change can touch: a record, or a layer of the map behind the zones. */
export const subjectSchema = v.object({
  ...recordRef.entries,
  type: v.picklist([...RECORD_TYPES, "backdrop"]),
});
export type ChangeSubject = v.InferOutput<typeof subjectSchema>;

/** An outline is named without its values. */
export const differenceSchema = v.object({
  field: v.string(),
  before: v.optional(v.unknown()),
  after: v.optional(v.unknown()),
});
export type FieldDifference = v.InferOutput<typeof differenceSchema>;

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
  subject: subjectSchema,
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
  ...subjectSchema.entries,
  effect: v.picklist(CHANGE_EFFECTS),
  /** Set for `changed`. */
  differences: v.array(differenceSchema),
});
export type ChangedRecord = v.InferOutput<typeof changedRecordSchema>;

export type UndoObstacle =
  | { reason: "already_undone" }
  | { reason: "changed_since"; record: ChangeSubject; updatedAt: string; updatedBy: string }
  /** `record` would be left without its operator. */
  | { reason: "operator_needed" | "name_taken"; record: RecordRef };
