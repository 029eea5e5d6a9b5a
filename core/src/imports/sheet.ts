import * as v from "valibot";
import { count } from "../schemas/fields.ts";
import { checkerOf } from "../schemas/problems.ts";

/** What a column in a sheet of car parks can hold. */
export const SHEET_COLUMNS = [
  "id",
  "name",
  "lat",
  "lng",
  "operator",
  "entry",
  "price",
  "hours",
  "capacity",
  "access",
  "version",
] as const;
export type SheetColumn = (typeof SHEET_COLUMNS)[number];

/** What the editor has settled about a sheet. */
const sheetMappingSchema = v.object({
  /** By heading. Null leaves a column unread. */
  columns: v.optional(v.record(v.string(), v.nullable(v.picklist(SHEET_COLUMNS)))),
  /** Rows that are new car parks, although one with another name stands at the same position. */
  separateRows: v.optional(v.array(count)),
});
export type SheetMapping = v.InferOutput<typeof sheetMappingSchema>;

export const checkSheetMapping = checkerOf(sheetMappingSchema);
