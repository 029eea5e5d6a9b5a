import type { MarkedChange } from "../../db/catalogue-tables.ts";
import type { Cursor } from "../../repositories/catalogue/records.ts";
import { isoOf } from "../../repositories/catalogue/records.ts";
import { readInstant } from "../../validators/instant.ts";

/** Where a phone left off, and the latest change that its copy rests on. */
export interface SyncCursor extends Cursor {
  seen: Partial<MarkedChange>;
}

/** A position after every record of a write. */
export const WHOLE_WRITE = 2 ** 31 - 1;

export const BEGINNING: SyncCursor = { stamp: 0, position: WHOLE_WRITE, seen: {} };

const CURSOR = /^([^~_]+)(?:~(\d{1,9}))?(?:_(\d{1,15})\.(\d{1,9}))?$/;

export function cursorText({ stamp, position }: Cursor, seen: MarkedChange) {
  const within = position === WHOLE_WRITE ? "" : `~${position}`;
  return `${isoOf(stamp)}${within}_${seen.id}.${seen.mark}`;
}

/** Reads a plain time, or the `next` of a page. */
export function readCursor(text: string): SyncCursor | null {
  const [, time = "", position, id, mark] = CURSOR.exec(text) ?? [];
  // The plus of an offset that was not escaped arrives as a space.
  const stamp = readInstant(time.replace(/(?<=:.+) (?=\d\d:?\d\d$)/, "+"));
  if (stamp === null) return null;
  const cursor = { stamp, position: Number(position ?? WHOLE_WRITE) };
  return { ...cursor, seen: id ? { id: Number(id), mark: Number(mark) } : {} };
}
