// The inside of a block: a PrimitiveBlock of osmformat.proto. General readers build every object,
// which takes several times as long when fewer than one in fifty is wanted.
import type { Position } from "@kvarter/core";
import { PbfReader } from "pbf";

type Tags = Record<string, string>;

/** Only an object that mentions parking has its tags. */
export type OsmObject = { id: number; tags?: Tags } & (
  | { type: "node"; position: Position }
  /** A way's parts are its nodes, and a relation's are its ways. */
  | { type: "way" | "relation"; parts: number[] }
);

/** The field of a PrimitiveGroup that holds each. */
const [NODE, DENSE_NODES, WAY, RELATION] = [1, 2, 3, 4];
const WAY_MEMBER = 1;

/** A damaged length would otherwise be read to its end, billions of numbers away. */
class GroupReader extends PbfReader {
  override readPackedEnd(): number {
    const end = super.readPackedEnd();
    if (end > this.length) throw new RangeError("A field reaches beyond its block.");
    return end;
  }
}

function runningSums(deltas: number[]): number[] {
  for (let at = 1; at < deltas.length; at++) deltas[at]! += deltas[at - 1]!;
  return deltas;
}

function readBlock(content: Buffer) {
  const strings: string[] = [];
  const groups: PbfReader[] = [];
  const nanodegrees = { step: 100, lat: 0, lng: 0 };
  new PbfReader(content).readFields((field, _, pbf) => {
    if (field === 1) pbf.readMessage(() => strings.push(pbf.readString()), null);
    else if (field === 2) groups.push(new GroupReader(pbf.readBytes()));
    else if (field === 17) nanodegrees.step = pbf.readVarint();
    else if (field === 19) nanodegrees.lat = pbf.readVarint(true);
    else if (field === 20) nanodegrees.lng = pbf.readVarint(true);
  }, null);
  const { step, lat, lng } = nanodegrees;
  const positionAt = (x: number, y: number): Position => [
    (lng + step * x) / 1e9,
    (lat + step * y) / 1e9,
  ];
  return { strings, groups, positionAt };
}

/** The objects that mention parking in a tag, and those whose id may be sought. */
export function objectsIn(content: Buffer, mayBeSought: (id: number) => boolean): OsmObject[] {
  const { strings, groups, positionAt } = readBlock(content);
  const mentions = Uint8Array.from(strings, (text) => Number(text.startsWith("parking")));
  const isMention = (index: number) => mentions[index] === 1;
  const tagsOf = (keys: number[], values: number[]): Tags | undefined =>
    keys.some(isMention) || values.some(isMention)
      ? Object.fromEntries(keys.map((key, at) => [strings[key], strings[values[at]!] ?? ""]))
      : undefined;
  const objects: OsmObject[] = [];

  function readDenseNodes(pbf: PbfReader, end: number) {
    const [ids, lats, lngs, pairs]: [number[], number[], number[], number[]] = [[], [], [], []];
    for (let field; (field = pbf.nextField(end));) {
      if (field === 1) pbf.readPackedSVarint(ids);
      else if (field === 8) pbf.readPackedSVarint(lats);
      else if (field === 9) pbf.readPackedSVarint(lngs);
      else if (field === 10) pbf.readPackedVarint(pairs);
    }
    [ids, lats, lngs].forEach(runningSums);
    // Each node has its keys and values in turn, and then a zero.
    for (let at = 0, next = 0; at < ids.length; at++, next++) {
      let keys: number[] | undefined;
      let values: number[] | undefined;
      for (; pairs[next]; next += 2) {
        (keys ??= []).push(pairs[next]!);
        (values ??= []).push(pairs[next + 1]!);
      }
      const tags = keys && tagsOf(keys, values!);
      if (!tags && !mayBeSought(ids[at]!)) continue;
      objects.push({
        type: "node",
        id: ids[at]!,
        tags,
        position: positionAt(lngs[at]!, lats[at]!),
      });
    }
  }

  /** Nodes, ways and relations number their fields alike, and differ in what the last ones mean. */
  function readObject(pbf: PbfReader, end: number, kind: number) {
    let id = 0;
    const [keys, values, eighth, ninth, memberTypes]: [
      number[],
      number[],
      number[],
      number[],
      number[],
    ] = [[], [], [], [], []];
    for (let field; (field = pbf.nextField(end));) {
      if (field === 1) id = kind === NODE ? pbf.readSVarint() : pbf.readVarint(true);
      else if (field === 2) pbf.readPackedVarint(keys);
      else if (field === 3) pbf.readPackedVarint(values);
      else if (field === 8) pbf.readPackedSVarint(eighth);
      else if (field === 9) pbf.readPackedSVarint(ninth);
      else if (field === 10) pbf.readPackedVarint(memberTypes);
    }
    const tags = tagsOf(keys, values);
    if (!tags && !mayBeSought(id)) return;
    if (kind === NODE)
      objects.push({ type: "node", id, tags, position: positionAt(ninth[0]!, eighth[0]!) });
    else if (kind === WAY) objects.push({ type: "way", id, tags, parts: runningSums(eighth) });
    else if (kind === RELATION) {
      const parts = runningSums(ninth).filter((_, at) => memberTypes[at] === WAY_MEMBER);
      objects.push({ type: "relation", id, tags, parts });
    }
  }

  for (const pbf of groups) {
    for (let kind; (kind = pbf.nextField());) {
      const end = pbf.readPackedEnd();
      if (kind === DENSE_NODES) readDenseNodes(pbf, end);
      else readObject(pbf, end, kind);
    }
  }
  return objects;
}
