import { carParkSchema, operatorSchema, ruleSchema, zoneSchema } from "@kvarter/core";
import * as v from "valibot";

const text = v.string();

export const syncPage = v.object({
  format: v.pipe(v.number(), v.description("The newest that both you and the server know.")),
  catalogueId: v.pipe(text, v.description("Start again if it is not the one that you knew.")),
  zones: v.array(zoneSchema),
  rules: v.pipe(v.array(ruleSchema), v.description("All the rules of this page's zones.")),
  operators: v.array(operatorSchema),
  privateCarParks: v.array(carParkSchema),
  removed: v.object(v.entriesFromList(["zones", "operators", "privateCarParks"], v.array(text))),
  next: text,
  more: v.boolean(),
});
