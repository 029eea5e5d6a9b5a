import { isEqual } from "es-toolkit";

export function fieldsThatDiffer<Values extends object>(a: Values, b: Values) {
  const fields = Object.keys(a) as (keyof Values & string)[];
  return fields.filter((field) => !isEqual(a[field], b[field]));
}

/** `newer`, with every field that was edited since `start` as the editor has it. */
export function replayEdits<Values extends object>(start: Values, edited: Values, newer: Values) {
  const replayed = { ...newer };
  for (const field of fieldsThatDiffer(start, edited)) replayed[field] = edited[field];
  return replayed;
}
