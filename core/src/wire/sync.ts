import * as v from "valibot";
import { carParkSchema, operatorSchema, zoneSchema } from "../schemas/catalogue.ts";
import { ruleSchema } from "../schemas/rule.ts";

const text = v.string();

/** One page of `GET /zones?since=`. */
export const syncPageSchema = v.object({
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
export type SyncPage = v.InferOutput<typeof syncPageSchema>;

/** The answer to `POST /zones/square`. */
export const syncSquareSchema = v.object({
  ...v.pick(syncPageSchema, ["format", "zones", "rules", "operators", "privateCarParks"]).entries,
  edition: v.pipe(text, v.description("Only squares of the same edition fit together.")),
});
export type SyncSquare = v.InferOutput<typeof syncSquareSchema>;
