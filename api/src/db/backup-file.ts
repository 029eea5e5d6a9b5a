// A backup is gzipped lines of JSON: a heading, then batches of rows. Gzip's checksum and length
// reveal a file that is damaged or cut short.
import assert from "node:assert/strict";
import { createReadStream, createWriteStream, statSync } from "node:fs";
import { access, constants, rename, rm } from "node:fs/promises";
import path from "node:path";
import { createInterface } from "node:readline";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";
import type { Stamp } from "./catalogue-tables.ts";
import type { Tables } from "./tables.ts";

export const BACKUP_FORMAT = "kvarter-backup";

export interface Heading {
  format: typeof BACKUP_FORMAT;
  migrations: string[];
  stamp: Stamp;
}

export interface Batch {
  table: keyof Tables;
  rows: object[];
}

/** Reads the file to its end, where the checksum is, and keeps only how it begins. */
export async function verifiedHeading(file: string): Promise<Heading> {
  try {
    const opening = await pipeline(createReadStream(file), createGunzip(), async (chunks) => {
      let first;
      for await (const chunk of chunks) first ??= chunk;
      return String(first);
    });
    const heading: Heading = JSON.parse(opening.split("\n", 1)[0]!);
    assert.equal(heading.format, BACKUP_FORMAT);
    return heading;
  } catch (cause) {
    if ("path" in (cause as Error)) throw cause;
    throw new Error(`${file} is damaged, or is not a Kvarter backup.`, { cause });
  }
}

export async function* batchesOf(file: string): AsyncGenerator<Batch> {
  for await (const line of createInterface({
    input: createReadStream(file).pipe(createGunzip()),
  })) {
    const entry: Heading | Batch = JSON.parse(line);
    if ("table" in entry) yield entry;
  }
}

/** The first batch of any of these tables. Empty also for a file that is missing or is no backup. */
export async function firstRowsIn(file: string, tables: readonly (keyof Tables)[]) {
  if (!(await verifiedHeading(file).catch(() => null))) return [];
  for await (const { table, rows } of batchesOf(file)) if (tables.includes(table)) return rows;
  return [];
}

async function refuseToReplaceOtherFile(file: string) {
  const found = statSync(file, { throwIfNoEntry: false });
  if (!found) return;
  if (found.isFile() && (found.size === 0 || (await verifiedHeading(file).catch(() => null))))
    return;
  throw new Error(`${file} exists and is not a backup, so it was left alone.`);
}

/** JSON leaves Unicode's own line breaks as they are, and readline would end a line at them. */
function lineOf(entry: Heading | Batch): string {
  return `${JSON.stringify(entry).replaceAll("\u2028", "\\u2028").replaceAll("\u2029", "\\u2029")}\n`;
}

/** An earlier backup is replaced only once the new one is whole and on the disk. */
export async function saveBackup(file: string, entries: AsyncIterable<Heading | Batch>) {
  await access(path.dirname(file), constants.W_OK);
  await refuseToReplaceOtherFile(file);
  async function* lines() {
    for await (const entry of entries) yield lineOf(entry);
  }
  const unfinished = `${file}.${process.pid}.part`;
  try {
    await pipeline(
      lines,
      createGzip(),
      createWriteStream(unfinished, { mode: 0o600, flush: true }),
    );
    await rename(unfinished, file);
  } finally {
    await rm(unfinished, { force: true });
  }
}
