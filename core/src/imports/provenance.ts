import * as v from "valibot";
import { RECORD_TYPES } from "../editing/choices.ts";
import * as field from "../schemas/fields.ts";
import { checkerOf } from "../schemas/problems.ts";

/** What an export says about a record, beside what drivers are told. */
const exportedProvenanceSchema = v.object({
  type: v.picklist(RECORD_TYPES),
  id: field.recordId,
  /** The import that brought it. Null if staff made it. */
  origin: field.textOrNull(field.TEXT_LIMITS.name),
  /** What staff have edited, such as `rules` or `source.priceYear`. */
  staffFields: v.optional(field.listOf(v.pipe(v.string(), v.regex(/^[a-z][a-zA-Z.]{0,39}$/)), 100)),
  /** Set if staff deleted it. */
  deleted: v.optional(v.object({ name: field.text(field.TEXT_LIMITS.name), at: field.timestamp })),
});
export type ExportedProvenance = v.InferOutput<typeof exportedProvenanceSchema>;

export const checkProvenance = checkerOf(
  v.object({ provenance: v.optional(v.array(exportedProvenanceSchema)) }),
);
