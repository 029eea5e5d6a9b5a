import type { Cursor } from "../../repositories/catalogue/records.ts";
import { isoOf } from "../../repositories/catalogue/records.ts";
import { readInstant } from "../../validators/instant.ts";

/** A position after every record of a write. */
export const WHOLE_WRITE = 2 ** 31 - 1;

export const BEGINNING: Cursor = { stamp: 0, position: WHOLE_WRITE };

export const cursorText = ({ stamp, position }: Cursor) => `${isoOf(stamp)}~${position}`;

/** Reads a plain time, or a time and the position at which a page ended. */
export function readCursor(text: string): Cursor | null {
  const [, time = "", position] = /^([^~]+)(?:~(\d{1,9}))?$/.exec(text) ?? [];
  // The plus of an offset that was not escaped arrives as a space.
  const stamp = readInstant(time.replace(/(?<=:.+) (?=\d\d:?\d\d$)/, "+"));
  return stamp === null ? null : { stamp, position: Number(position ?? WHOLE_WRITE) };
}

export type { Cursor };
