import { DAY_MS, MINUTE_MS, instantAt, type Instant } from "@kvarter/core";

const ISO_TIME =
  /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d(?::\d\d(?:\.\d{1,9})?)?)(Z|[+-]\d\d:?\d\d)?)?$/;

/** An ISO 8601 time, taken as Copenhagen's if it has no offset. Null if there is no such time. */
export function readInstant(text: string): Instant | null {
  const [, date, time = "00:00", offset] = ISO_TIME.exec(text.trim().toUpperCase()) ?? [];
  const at = Date.parse(`${date}T${time}${offset ?? "Z"}`);
  // Date.parse lets 30 February roll over into March.
  if (!date || Number.isNaN(at) || new Date(date).getUTCDate() !== Number(date.slice(8)))
    return null;
  if (offset) return at;
  const day = Math.floor(at / DAY_MS);
  return Math.round(instantAt(day, (at - day * DAY_MS) / MINUTE_MS));
}
