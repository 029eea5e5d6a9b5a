// Writes .osm.pbf files. An object is {type, id, tags} with {lat, lng}, `nodes` or `ways`.
import { deflateSync } from "node:zlib";
import { PbfWriter } from "pbf";

const OBJECTS_IN_BLOCK = 8000;

function message(write) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function framed(type, content, { packing = 3 }) {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(packing, packing === 3 ? deflateSync(content, { level: 1 }) : content);
  });
  const heading = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.from([0, 0, 0, heading.length]), heading, blob]);
}

const deltas = (numbers) => numbers.map((number, at) => number - (numbers[at - 1] ?? 0));

function dataBlock(objects) {
  const strings = new Map([["", 0]]);
  const indexOf = (text) => strings.get(text) ?? strings.set(text, strings.size).size - 1;

  function denseNodes(_, pbf) {
    pbf.writePackedSVarint(1, deltas(objects.map(({ id }) => id)));
    pbf.writePackedSVarint(8, deltas(objects.map(({ lat }) => Math.round(lat * 1e7))));
    pbf.writePackedSVarint(9, deltas(objects.map(({ lng }) => Math.round(lng * 1e7))));
    const pairs = [];
    for (const { tags } of objects) {
      for (const key in tags) pairs.push(indexOf(key), indexOf(tags[key]));
      pairs.push(0);
    }
    pbf.writePackedVarint(10, pairs);
  }

  function wayOrRelation({ id, tags = {}, nodes, ways }, pbf) {
    pbf.writeVarintField(1, id);
    pbf.writePackedVarint(2, Object.keys(tags).map(indexOf));
    pbf.writePackedVarint(3, Object.values(tags).map(indexOf));
    if (nodes) return pbf.writePackedSVarint(8, deltas(nodes));
    pbf.writePackedVarint(8, Array(ways.length).fill(0));
    pbf.writePackedSVarint(9, deltas(ways));
    pbf.writePackedVarint(10, Array(ways.length).fill(1));
  }

  const group = message((pbf) => {
    if (objects[0].type === "node") return pbf.writeMessage(2, denseNodes);
    for (const it of objects) pbf.writeMessage(it.type === "way" ? 3 : 4, wayOrRelation, it);
  });
  const table = message((pbf) => strings.keys().forEach((text) => pbf.writeStringField(1, text)));
  return message((pbf) => {
    pbf.writeBytesField(1, table);
    pbf.writeBytesField(2, group);
  });
}

/** `packing` is the field that holds a block: 1 is raw, 3 is zlib and 7 is zstd. */
export function* pbfBlocks(objects, options = {}) {
  const { needs = [], sorted = true, timestamp = "2026-12-08T21:00:00Z" } = options;
  const header = message((pbf) => {
    for (const need of ["OsmSchema-V0.6", "DenseNodes", ...needs]) pbf.writeStringField(4, need);
    if (sorted) pbf.writeStringField(5, "Sort.Type_then_ID");
    pbf.writeVarintField(32, Date.parse(timestamp) / 1000);
  });
  yield framed("OSMHeader", header, options);
  const waiting = [];
  for (const object of objects) {
    const full =
      waiting.length === OBJECTS_IN_BLOCK || (waiting[0] && waiting[0].type !== object.type);
    if (full) yield framed("OSMData", dataBlock(waiting.splice(0)), options);
    waiting.push(object);
  }
  if (waiting.length > 0) yield framed("OSMData", dataBlock(waiting), options);
}

export const pbfOf = (objects, options) => Buffer.concat([...pbfBlocks(objects, options)]);
