import type { Position } from "@kvarter/core";
import { OSMTransform, parse } from "osm-pbf-parser-node";
import { fileRefusal, refuseTooMany } from "../refusals.ts";
import { partsWithin } from "./multipolygon.ts";
import { blocksOf, contentOf, decoded, readHeader } from "./pbf-blocks.ts";
import { isLot, isTaggedStreet } from "./street-sides.ts";

type OsmObject = { id: number; tags?: Record<string, string> } & (
  | { type: "node"; lat: number; lon: number }
  | { type: "way"; refs: number[] }
  | { type: "relation"; members: { type: string; ref: number }[] }
);

const WITH_TAGS = new OSMTransform({ withTags: true });
const WITHOUT_TAGS = new OSMTransform({ withTags: false });

function isAboutParking({ type, tags }: OsmObject): boolean {
  if (!tags) return false;
  if (type === "relation") return isLot(tags) && tags.type === "multipolygon";
  return isLot(tags) || (type === "way" && isTaggedStreet(tags));
}

const waysOf = ({ members }: OsmObject & { type: "relation" }) =>
  members.flatMap(({ type, ref }) => (type === "way" ? ref : []));

/** The objects that are about parking, and the ways and nodes that they are drawn with. */
class Gathering {
  readonly objects = new Map<string, OsmObject>();
  /** Null until it has been found. */
  readonly #ways = new Map<number, number[] | null>();
  readonly #nodes = new Map<number, Position | null>();

  get sought() {
    return this.#ways.size + this.#nodes.size;
  }

  get isWhole() {
    return [this.#ways, this.#nodes].every((parts) => parts.values().every(Boolean));
  }

  consider(object: OsmObject) {
    const wanted = isAboutParking(object);
    if (wanted) this.objects.set(`${object.type}/${object.id}`, object);
    if (object.type === "node") {
      if (this.#nodes.has(object.id)) this.#nodes.set(object.id, [object.lon, object.lat]);
    } else if (object.type === "way") {
      const isMember = this.#ways.has(object.id);
      if (isMember) this.#ways.set(object.id, object.refs);
      if (isMember || wanted) seek(this.#nodes, object.refs);
    } else if (wanted) seek(this.#ways, waysOf(object));
  }

  /** Null if a part is missing, as at the edge of an extract. */
  geometryOf(object: OsmObject) {
    if (object.type === "node") return { type: "Point", coordinates: [object.lon, object.lat] };
    const ways =
      object.type === "way" ? [object.refs] : waysOf(object).map((id) => this.#ways.get(id));
    const lines = ways.map((refs) => refs?.map((id) => this.#nodes.get(id)));
    if (!lines.every((line): line is Position[] => Boolean(line?.length && line.every(Boolean))))
      return null;
    return isLot(object.tags!)
      ? { type: "MultiPolygon", coordinates: partsWithin(lines) }
      : { type: "LineString", coordinates: lines[0] };
  }
}

function seek(parts: Map<number, unknown>, ids: number[]) {
  for (const id of ids) if (!parts.has(id)) parts.set(id, null);
}

export interface Reading {
  maxFeatures?: number;
  onProgress(message: string): void;
}

/** The parking in an .osm.pbf file, as GeoJSON. Only one block of the file is in memory at a time. */
export async function geojsonOfPbf(file: Blob, { maxFeatures, onProgress }: Reading) {
  const [first, ...blocks] = await blocksOf(file);
  const header = readHeader(await contentOf(first!));
  const gathering = new Gathering();

  // An extract has nodes, then ways, then relations. Read from its end, each object comes before
  // its parts, and one pass finds everything. A file in another order takes up to three.
  let soughtBefore;
  do {
    soughtBefore = gathering.sought;
    let [bytes, tenths] = [0, 0];
    for (const block of blocks.toReversed()) {
      const content = await contentOf(block);
      const tags = content.includes("parking") ? WITH_TAGS : WITHOUT_TAGS;
      for (const object of decoded(() => parse(content, tags)))
        gathering.consider(object as OsmObject);
      refuseTooMany(gathering.objects.size, maxFeatures);
      const reached = Math.floor((10 * (bytes += block.size)) / file.size);
      if (reached > tenths && blocks.length > 10) onProgress(`Reading the file: ${reached}0%`);
      tenths = reached;
    }
  } while (!header.sorted && !gathering.isWhole && gathering.sought > soughtBefore);

  if (gathering.objects.size === 0) {
    throw fileRefusal("wrong_layer", "The file is from OpenStreetMap, but has no parking in it.");
  }
  const features = Array.from(gathering.objects, ([id, object]) => ({
    id,
    properties: object.tags,
    geometry: gathering.geometryOf(object),
  }));
  return { type: "FeatureCollection", timestamp: header.timestamp, features };
}
