import type { FileFault, FileFaultDetails, SkipCause, SkipReason } from "@kvarter/core";
import { Refusal } from "../errors.ts";

const CODES: Partial<Record<FileFault, Refusal["code"]>> = {
  too_many_features: "too_large",
  too_deep: "too_large",
  too_much: "too_large",
  no_answer: "publisher_failed",
  partial_download: "publisher_failed",
  changed_since_review: "conflict",
  large_removal: "conflict",
};

/** Stops a whole import before anything is written. */
export function fileRefusal(
  fault: FileFault,
  message: string,
  details?: FileFaultDetails,
): Refusal {
  return new Refusal(CODES[fault] ?? "invalid", message, { file: fault }, details);
}

export function refuseTooMany(count: number, limit = Infinity) {
  if (count <= limit) return;
  const most = limit.toLocaleString("en");
  throw fileRefusal("too_many_features", `The file has more than ${most} records. Split it up.`);
}

export const tooMuch = () =>
  fileRefusal("too_much", "The file holds more than the server can read at once. Split it up.");

/** Thrown to leave out one feature or row. Not an Error: most kerbs are skipped, and stacks are slow. */
export class Skip {
  readonly reason: SkipReason;
  readonly cause: SkipCause;

  constructor(reason: SkipReason, detail: string | null = null, more?: Omit<SkipCause, "detail">) {
    this.reason = reason;
    this.cause = { detail, ...more };
  }
}
