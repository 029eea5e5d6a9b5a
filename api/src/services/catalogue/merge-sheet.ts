// A sheet is staff's own work, but it may be older than what they have done in the console.
import { differingFields } from "@kvarter/core";
import type { RecordType } from "@kvarter/core";
import { takeRightWhile } from "es-toolkit/array";
import type { RecordState, Stamp } from "../../db/catalogue-tables.ts";
import type { stepsOf } from "../../repositories/catalogue/changes.ts";
import type { Content } from "../../repositories/catalogue/records.ts";
import { checkedContent } from "../../validators/catalogue-records.ts";
import type { Revision } from "./journal.ts";
import { EVERY_FIELD, keepStaffFields, staffRevision } from "./staff-fields.ts";

interface Past {
  steps: Awaited<ReturnType<typeof stepsOf>>;
  /** The record's stamp when the row was exported. */
  version: Stamp | undefined;
}

/** The fields in which the row differs from the stored record, and must give way. */
function laterEdits(row: Content, stored: Content, { steps, version }: Past): string[] {
  const states: (Content | null)[] = [...steps.map(({ body }) => body && JSON.parse(body)), stored];
  const edits = steps.flatMap(({ changeId, origin }, at) => {
    const [before, after] = [states[at], states[at + 1]];
    if (!before || !after) return [];
    return { changeId, before, byHand: origin === null, fields: differingFields(before, after) };
  });
  const exportedAt = steps.findIndex(({ changeId }) => changeId === version);
  const exported = exportedAt === -1 ? null : states[exportedAt + 1];

  return differingFields(row, stored).filter((field) => {
    const agree = (a: Content, b: Content) => !differingFields(a, b).includes(field);
    const ofField = edits.filter(({ fields }) => fields.includes(field));
    if (!exported) {
      // With no version to go by, a value that an editor has replaced shows the row to be older.
      return takeRightWhile(ofField, (edit) => edit.byHand).some(({ before }) =>
        agree(before, row),
      );
    }
    const editedSince = ofField.some(({ byHand, changeId }) => byHand && changeId > version!);
    return agree(exported, row) || (editedSince && !agree(exported, stored));
  });
}

/** What the row changes counts as staff's edit. It has no content if they deleted the record. */
export function mergeRow(
  type: RecordType,
  row: Content,
  before: RecordState,
  origin: string,
  past: Past,
): Revision {
  const untouched = { id: row.id, before, origin: before.origin, staffFields: before.staffFields };
  if (!before.body) {
    const goneSinceExport = past.steps.some(({ changeId }) => changeId === past.version);
    if (before.staffFields || goneSinceExport) return { ...untouched, content: null };
    return { ...untouched, content: row, origin, staffFields: EVERY_FIELD };
  }
  const stored: Content = JSON.parse(before.body);
  const kept = laterEdits(row, stored, past).join(" ");
  const content = kept ? checkedContent(type, keepStaffFields(kept, stored, row)) : row;
  return staffRevision(before, content) ?? { ...untouched, content: stored };
}
