// What each page keeps in its address. A value that makes no sense is dropped.
import {
  ATTENTIONS,
  IMPORT_SOURCE_NAMES,
  PRICE_LIST_STATES,
  RECORD_TYPES,
  REPORT_STATES,
  ZONE_KINDS,
  ZONE_SORTS,
} from "@kvarter/core";
import * as v from "valibot";
import { COVERAGES, MUNICIPALITY_SORTS } from "./municipalities/coverage";

const maybe = <Schema extends v.GenericSchema>(schema: Schema) =>
  v.fallback(v.optional(schema), undefined);

const text = maybe(
  v.pipe(v.union([v.pipe(v.string(), v.nonEmpty()), v.number()]), v.transform(String)),
);

const list = { q: text, page: maybe(v.pipe(v.number(), v.integer(), v.minValue(1))) };

export const searchParams = {
  signIn: v.object({ next: maybe(v.pipe(v.string(), v.regex(/^\/\w/))) }),
  list: v.object(list),
  zones: v.object({
    ...list,
    kind: maybe(v.picklist(ZONE_KINDS)),
    municipality: text,
    operatorId: text,
    attention: maybe(v.picklist(ATTENTIONS)),
    sort: maybe(v.picklist(ZONE_SORTS)),
  }),
  prices: v.object({ ...list, state: maybe(v.picklist(PRICE_LIST_STATES)) }),
  carParks: v.object({ ...list, municipality: text, operatorId: text }),
  municipalities: v.object({
    q: text,
    coverage: maybe(v.picklist(COVERAGES)),
    sort: maybe(v.picklist(MUNICIPALITY_SORTS)),
  }),
  reports: v.object({ page: list.page, state: maybe(v.picklist(REPORT_STATES)) }),
  import: v.object({ source: maybe(v.picklist(IMPORT_SOURCE_NAMES)), saved: text }),
  history: v.object({ ...list, recordType: maybe(v.picklist(RECORD_TYPES)), recordId: text }),
};
