import * as v from "valibot";

export const bounds = v.pipe(
  v.strictTuple([v.number(), v.number(), v.number(), v.number()]),
  v.description("West, south, east, north."),
);
