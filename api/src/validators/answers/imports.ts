import * as v from "valibot";
import { count, stored, text } from "./catalogue.ts";
import { undoable } from "./staff.ts";

const listing = (item: v.ObjectEntries) => v.object({ count, items: v.array(v.object(item)) });

const skippedFeatures = listing({
  position: count,
  name: v.nullable(text),
  detail: v.nullable(text),
  expected: v.optional(v.union([v.literal("number"), v.array(text)])),
  problem: v.optional(v.object({ path: text, code: text, limit: v.optional(v.number()) })),
});

export const importReport = v.object({
  source: text,
  applied: v.boolean(),
  fingerprint: v.pipe(text, v.description("Send it as `apply` to apply what was reviewed.")),
  ...undoable.entries,
  ...v.entriesFromList(
    ["added", "changed", "removed", "kept"],
    listing({ type: text, id: text, name: text }),
  ),
  unchanged: count,
  skipped: v.array(v.object({ reason: text, ...skippedFeatures.entries })),
  incomplete: listing(v.pick(stored.zone, ["id", "name", "gaps"]).entries),
});

export const fileSummary = v.object({
  features: count,
  properties: v.array(
    v.object({
      name: text,
      filled: count,
      distinct: count,
      values: v.array(v.object({ value: text, count })),
    }),
  ),
});
