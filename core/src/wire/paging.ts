import * as v from "valibot";
import { count, filterText, wholeNumber } from "../schemas/fields.ts";

const position = v.object({ page: wholeNumber(1, 1_000_000), pageSize: wholeNumber(1, 200) });
const page = v.object({ ...position.entries, total: count });

export const pagingSchema = v.partial(position);
export type Paging = v.InferOutput<typeof pagingSchema>;

export const searchQuerySchema = v.object({ ...pagingSchema.entries, q: filterText });

export const pagedSchema = (row: v.GenericSchema) =>
  v.object({ rows: v.array(row), ...page.entries });
export type Paged<Row> = v.InferOutput<typeof page> & { rows: Row[] };
