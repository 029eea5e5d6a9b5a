// Stored records are the drafts that core checks, with the ids and stamps that saving adds.
import { carParkSchema, operatorSchema, ruleSchema, zoneSchema } from "@kvarter/core";
import * as v from "valibot";

export const text = v.string();
export const count = v.pipe(v.number(), v.integer());
export const time = v.pipe(v.string(), v.isoTimestamp());

const rules = v.array(v.object({ ...ruleSchema.entries, id: text, zoneId: text }));

export const stored = {
  zone: v.object({ ...zoneSchema.entries, id: text, rules, updatedAt: time }),
  carPark: v.object({ ...carParkSchema.entries, id: text, rules }),
  operator: v.object({ ...operatorSchema.entries, id: text }),
};

export const syncPage = v.object({
  catalogueId: v.pipe(text, v.description("Start again if it is not the one that you knew.")),
  zones: v.array(v.omit(stored.zone, ["rules"])),
  rules: v.pipe(rules, v.description("All the rules of this page's zones.")),
  operators: v.array(stored.operator),
  privateCarParks: v.array(stored.carPark),
  removed: v.object(v.entriesFromList(["zones", "operators", "privateCarParks"], v.array(text))),
  next: text,
  more: v.boolean(),
});
