import { openAsBlob } from "node:fs";
import { readFile, stat } from "node:fs/promises";
import type { ImportSource } from "@kvarter/core";

/** A country's OpenStreetMap file is left on the disk. A pipe can only be read whole. */
export async function fileAt(path: string, source: ImportSource) {
  const staysOnDisk = source === "osm" && (await stat(path)).isFile();
  return staysOnDisk ? { largeFile: await openAsBlob(path) } : { file: await readFile(path) };
}
