// The outside of an .osm.pbf file: a row of blocks, each with its length before it.
import { inflateSync } from "node:zlib";
import { PbfReader } from "pbf";
import { fileRefusal } from "../refusals.ts";

/** The format's own limits. */
const MOST_HEADING_BYTES = 64 * 1024;
const MOST_BLOCK_BYTES = 32 * 1024 * 1024;

/** Small enough to be read whole, for a more exact cause. */
const SMALL_FILE_BYTES = 64 * 1024;

const READABLE_FEATURES = ["OsmSchema-V0.6", "DenseNodes"];

const bytesOf = async (blob: Blob) => Buffer.from(await blob.arrayBuffer());

/** Whatever a decoder throws means that the bytes are not what the format says. */
export function decoded<Result>(decode: () => Result): Result {
  try {
    return decode();
  } catch {
    throw fileRefusal(
      "damaged",
      "The file is damaged: one of its blocks cannot be read. Download it again.",
    );
  }
}

const unsupported = (what: string) =>
  fileRefusal("unsupported_pbf", `The file ${what}. Use an ordinary extract, such as Geofabrik's.`);

/** How every such file begins, but for its fourth byte, which is a length. */
const SIGNATURE = "\0\0\0\n\tOSMHeader";

/** Judged by its first bytes, so that a large file of another kind is not read at all. */
export async function formatOf(file: Blob): Promise<"pbf" | "text"> {
  const start = (await bytesOf(file.slice(0, SIGNATURE.length + 1))).toString("latin1");
  if (start && SIGNATURE.startsWith(start.slice(0, 3) + start.slice(4))) return "pbf";
  if (/^[^!-~]*([{[<]|$)/.test(start) || (file.size < SMALL_FILE_BYTES && !start.includes("\0")))
    return "text";
  throw fileRefusal("not_osm", "The file is neither an .osm.pbf extract nor GeoJSON.");
}

function blockSizeIn(heading: Buffer): number {
  let size = 0;
  new PbfReader(heading).readFields((field, _, pbf) => {
    if (field === 3) size = pbf.readVarint();
  }, null);
  if (!(size > 0 && size <= MOST_BLOCK_BYTES)) throw new RangeError("No block has this size.");
  return size;
}

/** Finds the blocks without reading them, so that a cut file is refused at once. */
export async function blocksOf(file: Blob): Promise<Blob[]> {
  const blocks: Blob[] = [];
  let reached = 0;
  function take(size: number): Blob {
    if (reached + size <= file.size) return file.slice(reached, (reached += size));
    throw fileRefusal(
      "truncated",
      "The file is truncated: it stops within a block. Download it again.",
    );
  }
  while (reached < file.size) {
    const headingSize = (await bytesOf(take(4))).readUInt32BE();
    const heading = await bytesOf(take(headingSize <= MOST_HEADING_BYTES ? headingSize : 0));
    blocks.push(take(decoded(() => blockSizeIn(heading))));
  }
  return blocks;
}

export async function contentOf(block: Blob): Promise<Buffer> {
  const bytes = await bytesOf(block);
  let content: Buffer | undefined;
  decoded(() =>
    new PbfReader(bytes).readFields((field, _, pbf) => {
      if (field === 1) content = Buffer.from(pbf.readBytes());
      if (field === 3)
        content = inflateSync(pbf.readBytes(), { maxOutputLength: MOST_BLOCK_BYTES });
    }, null),
  );
  if (!content) throw unsupported("is packed with something other than zlib");
  return content;
}

interface Header {
  /** When the data was taken from OpenStreetMap. */
  timestamp?: string;
  /** Nodes come first, then ways, then relations. */
  sorted?: boolean;
}

export function readHeader(content: Buffer): Header {
  const needs: string[] = [];
  const header: Header = {};
  decoded(() =>
    new PbfReader(content).readFields((field, _, pbf) => {
      if (field === 4) needs.push(pbf.readString());
      if (field === 5 && pbf.readString() === "Sort.Type_then_ID") header.sorted = true;
      if (field === 32) header.timestamp = new Date(pbf.readVarint() * 1000).toISOString();
    }, null),
  );
  const unknown = needs.find((feature) => !READABLE_FEATURES.includes(feature));
  if (unknown)
    throw unsupported(`needs ${JSON.stringify(unknown.slice(0, 60))}, which is not read`);
  return header;
}
