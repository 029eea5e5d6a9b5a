import type { Paging } from "./staff-wire.ts";

export const RECORD_TYPES = ["zone", "carPark", "operator"] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export interface RecordRef {
  type: RecordType;
  id: string;
  name: string;
}

export const CHANGE_ACTIONS = [
  "create",
  "edit",
  "delete",
  "shared_rules",
  "import",
  "undo",
] as const;
export type ChangeAction = (typeof CHANGE_ACTIONS)[number];

export const CHANGE_EFFECTS = ["added", "changed", "removed"] as const;
export type ChangeEffect = (typeof CHANGE_EFFECTS)[number];

/** One step in the history, with the number of records that it added, changed and removed. */
export interface ChangeEntry extends Record<ChangeEffect, number> {
  id: number;
  at: string;
  actor: string;
  action: ChangeAction;
  /** The first record that it touched. */
  subject: RecordRef;
  /** The source of an import, also on the step that undoes one. */
  origin: string | null;
  undoes: number | null;
  undoneBy: number | null;
}

export interface ChangeQuery extends Paging {
  /** Every word must be in the actor, the origin or the subject's name. */
  q?: string;
  /** With `recordId`: only the steps that touched that record. */
  recordType?: RecordType;
  recordId?: string;
}

export interface ChangedRecord extends RecordRef {
  effect: ChangeEffect;
  /** Set for `changed`. An outline is named without its values. */
  differences: { field: string; before?: unknown; after?: unknown }[];
}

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
