import * as v from "valibot";
import { isBlank } from "../driver/blank.ts";
import { DENMARK_BOUNDS } from "../geo/measure.ts";
import { between, reference, timestamp, uuid } from "./fields.ts";
import { signpostSchema } from "./signpost.ts";

export const REPORT_WORDS_MAX = 300;
export const REPORT_STATES = ["open", "done", "dismissed"] as const;

const [west, south, east, north] = DENMARK_BOUNDS;

/** What a driver saw on the street. Staff get all of it, so nothing here may name the driver. */
export const reportSchema = v.object({
  id: uuid,
  lat: between(south, north),
  lng: between(west, east),
  /** Of the phone's position. Null for a spot that was picked on the map. */
  accuracyMeters: v.nullable(v.pipe(v.number(), v.minValue(0))),
  carParkId: v.nullable(reference),
  seenAt: timestamp,
  pole: v.nullable(signpostSchema),
  words: v.pipe(v.string(), v.maxLength(REPORT_WORDS_MAX)),
});
export type Report = v.InferOutput<typeof reportSchema>;

export const saysNothing = ({ pole, words }: Pick<Report, "pole" | "words">) =>
  !pole && isBlank(words);
