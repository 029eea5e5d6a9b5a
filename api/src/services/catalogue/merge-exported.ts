// Staff's edits travel in an export, so that a publisher's file leaves them alone on any server.
import { fieldsOf } from "@kvarter/core";
import type { ExportedProvenance, RecordType } from "@kvarter/core";
import type { RecordRow, RecordState } from "../../db/catalogue-tables.ts";
import type { Content } from "../../repositories/catalogue/records.ts";
import type { Revision } from "./journal.ts";
import { mergePublished } from "./merge-published.ts";
import { EVERY_FIELD, EXPORTED, namedFields, withStaffFields } from "./staff-fields.ts";

/** The origin of a record that came in an export which named none. */
const CATALOGUE = "catalogue";

/** Nothing for a record that an import would give the same provenance anyway. */
export function provenanceOf(row: RecordRow): ExportedProvenance[] {
  const { type, id, origin, body } = row;
  if (!body || (origin === CATALOGUE && !row.staffFields)) return [];
  const staffFields = namedFields(
    row.staffFields === EVERY_FIELD
      ? withStaffFields("", Object.keys(fieldsOf(JSON.parse(body))))
      : row.staffFields,
  );
  return [{ type, id, origin, ...(staffFields.length > 0 && { staffFields }) }];
}

/** What staff have edited on this server. What came with an export gives way to the next one. */
export const editedHere = ({ staffFields }: RecordState) =>
  staffFields.startsWith(EXPORTED) ? "" : staffFields;

export function mergeExported(
  type: RecordType,
  exported: Content,
  before: RecordState,
  { origin = CATALOGUE, staffFields: theirs = [] }: Partial<ExportedProvenance> = {},
): Revision {
  const ours = editedHere(before);
  const arriving = theirs.length > 0 ? [EXPORTED, ...theirs].join(" ") : "";
  return {
    ...mergePublished(type, exported, { ...before, staffFields: ours }, origin),
    before,
    staffFields: ours ? withStaffFields(ours, theirs) : arriving,
  };
}
