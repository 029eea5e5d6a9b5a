import type { Position } from "@kvarter/core";
import { fileRefusal, refuseTooMany } from "../refusals.ts";
import { partsWithin } from "./multipolygon.ts";
import { blocksOf, contentOf, decoded, readHeader } from "./pbf-blocks.ts";
import { objectsIn, type OsmObject } from "./pbf-objects.ts";
import { isLot, isTaggedStreet } from "./street-sides.ts";

const LOW_BITS = 2 ** 22 - 1;
/** As osmium and Osmosis write them. */
const OBJECTS_IN_FULL_BLOCK = 8000;

function isAboutParking({ type, tags }: OsmObject): boolean {
  if (!tags) return false;
  if (type === "relation") return isLot(tags) && tags.type === "multipolygon";
  return isLot(tags) || (type === "way" && isTaggedStreet(tags));
}

const isWholeLine = (line?: unknown[]): line is Position[] =>
  Boolean(line?.length && line.every(Boolean));

/** The objects that are about parking, and the ways and nodes that they are drawn with. */
class Gathering {
  readonly objects = new Map<string, OsmObject>();
  /** Null until it has been found. */
  readonly #ways = new Map<number, number[] | null>();
  readonly #nodes = new Map<number, Position | null>();
  /** Turns most ids away by their low bits, which is far quicker than asking a Map. */
  readonly #sieve = new Uint8Array(LOW_BITS + 1);

  readonly mayBeSought = (id: number) => this.#sieve[id & LOW_BITS] === 1;

  get sought() {
    return this.#ways.size + this.#nodes.size;
  }

  get isWhole() {
    return [this.#ways, this.#nodes].every((parts) => parts.values().every(Boolean));
  }

  #seek(parts: Map<number, unknown>, ids: number[]) {
    for (const id of ids) {
      if (!parts.has(id)) parts.set(id, null);
      this.#sieve[id & LOW_BITS] = 1;
    }
  }

  consider(object: OsmObject) {
    const wanted = isAboutParking(object);
    if (wanted) this.objects.set(`${object.type}/${object.id}`, object);
    if (object.type === "node") {
      if (this.#nodes.has(object.id)) this.#nodes.set(object.id, object.position);
    } else if (object.type === "way") {
      const isMember = this.#ways.has(object.id);
      if (isMember) this.#ways.set(object.id, object.parts);
      if (isMember || wanted) this.#seek(this.#nodes, object.parts);
    } else if (wanted) this.#seek(this.#ways, object.parts);
  }

  /** Null if a part is missing, as at the edge of an extract. */
  geometryOf(object: OsmObject) {
    if (object.type === "node") return { type: "Point", coordinates: object.position };
    const ways =
      object.type === "way" ? [object.parts] : object.parts.map((id) => this.#ways.get(id));
    const lines = ways.map((nodes) => nodes?.map((id) => this.#nodes.get(id)));
    if (!lines.every(isWholeLine)) return null;
    return isLot(object.tags!)
      ? { type: "MultiPolygon", coordinates: partsWithin(lines) }
      : { type: "LineString", coordinates: lines[0] };
  }
}

export interface Reading {
  maxFeatures?: number;
  onProgress(message: string): void;
}

/**
 * Cut between two blocks, a file is still valid. But an extract ends with relations, and a smaller
 * file with whatever was left over, so a last block that is full of nodes or ways gives it away.
 */
async function refuseIfCut(lastBlock: Blob) {
  const content = await contentOf(lastBlock);
  const objects = decoded(() => objectsIn(content, () => true));
  if (objects.length !== OBJECTS_IN_FULL_BLOCK || objects.at(-1)!.type === "relation") return;
  const message = `The file is truncated: it stops among its ${objects.at(-1)!.type}s. Download it again.`;
  throw fileRefusal("truncated", message);
}

/**
 * The parking in an .osm.pbf file. Only one block of the file is in memory at a time, and each
 * GeoJSON feature is made when it is asked for.
 */
export async function parkingInPbf(file: Blob, { maxFeatures, onProgress }: Reading) {
  const [first, ...blocks] = await blocksOf(file);
  const header = readHeader(await contentOf(first!));
  if (header.sorted && blocks.length > 0) await refuseIfCut(blocks.at(-1)!);
  const gathering = new Gathering();

  // An extract has nodes, then ways, then relations. Read from its end, each object comes before
  // its parts, and one pass finds everything. A file in another order takes up to three.
  let soughtBefore;
  do {
    soughtBefore = gathering.sought;
    let [bytes, tenths] = [0, 0];
    for (const block of blocks.toReversed()) {
      const content = await contentOf(block);
      const objects = decoded(() => objectsIn(content, gathering.mayBeSought));
      for (const object of objects) gathering.consider(object);
      refuseTooMany(gathering.objects.size, maxFeatures);
      const reached = Math.floor((10 * (bytes += block.size)) / file.size);
      if (reached > tenths && blocks.length > 10) onProgress(`Reading the file: ${reached}0%`);
      tenths = reached;
    }
  } while (!header.sorted && !gathering.isWhole && gathering.sought > soughtBefore);

  if (gathering.objects.size === 0) {
    throw fileRefusal("wrong_layer", "The file is from OpenStreetMap, but has no parking in it.");
  }
  const features = () =>
    gathering.objects.entries().map(([id, object]) => ({
      id,
      properties: object.tags,
      geometry: gathering.geometryOf(object),
    }));
  return { timestamp: header.timestamp, features };
}
