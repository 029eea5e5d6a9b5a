// A backup is gzipped lines of JSON: a heading, then batches of rows. Gzip's checksum and length
// reveal a file that is damaged or cut short.
import { createReadStream, createWriteStream, existsSync, statSync } from "node:fs";
import { rename, rm } from "node:fs/promises";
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

async function* entriesOf(file: string): AsyncGenerator<unknown> {
  try {
    const input = createReadStream(file).compose(createGunzip());
    for await (const line of createInterface({ input })) yield JSON.parse(line);
  } catch (cause) {
    if ("syscall" in (cause as Error)) throw cause;
    throw new Error(`${file} is damaged, or is not a Kvarter backup.`, { cause });
  }
}

export async function openBackup(file: string) {
  const entries = entriesOf(file);
  const heading = (await entries.next()).value as Heading | undefined;
  if (heading?.format !== BACKUP_FORMAT) throw new Error(`${file} is not a Kvarter backup.`);
  return { heading, batches: entries as AsyncGenerator<Batch> };
}

async function refuseToReplaceOtherFile(file: string) {
  if (!existsSync(file) || (statSync(file).isFile() && statSync(file).size === 0)) return;
  const earlier = statSync(file).isFile() && (await openBackup(file).catch(() => null));
  if (!earlier) throw new Error(`${file} exists and is not a backup, so it was left alone.`);
  await earlier.batches.return(undefined);
}

/** An earlier backup is replaced only once the new one is whole and on the disk. */
export async function saveBackup(file: string, entries: AsyncIterable<Heading | Batch>) {
  await refuseToReplaceOtherFile(file);
  async function* lines() {
    for await (const entry of entries) yield `${JSON.stringify(entry)}\n`;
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
