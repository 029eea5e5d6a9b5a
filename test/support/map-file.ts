// Writes small PMTiles files, byte by byte as the two formats' specifications say.
import { gzipSync } from "node:zlib";
import { scratchFile } from "./databases.ts";

const varint = (n) => (n < 128 ? [n] : [(n % 128) + 128, ...varint(Math.floor(n / 128))]);
const number = (field, n) => [field * 8, ...varint(n)];
const bytes = (field, content) => [field * 8 + 2, ...varint(content.length), ...content];
const text = (field, words) => bytes(field, Buffer.from(words));

const ACROSS_THE_TILE = [9, 0, 0, 10, 8192, 8192].flatMap(varint);

/** A vector tile with one street from corner to corner. */
export const streetTile = (name = "Prøvegade") =>
  Buffer.from(
    bytes(3, [
      ...number(15, 2),
      ...text(1, "roads"),
      ...bytes(2, [...bytes(2, [0, 0, 1, 1]), ...number(3, 2), ...bytes(4, ACROSS_THE_TILE)]),
      ...["kind", "name"].flatMap((key) => text(3, key)),
      ...["minor_road", name].flatMap((value) => bytes(4, text(1, value))),
    ]),
  );

const MAX_ZOOM = 14;
const GZIP = 2;

/** A map in which every tile is that one. */
export function streetMap({ layers = ["earth", "roads"], tileType = 1, streetName } = {}) {
  const tile = gzipSync(streetTile(streetName));
  const tileCount = (4 ** (MAX_ZOOM + 1) - 1) / 3;
  const sections = [
    gzipSync(Buffer.from([1, 0, tileCount, tile.length, 1].flatMap(varint))),
    gzipSync(JSON.stringify({ vector_layers: layers.map((id) => ({ id })) })),
    Buffer.alloc(0),
    tile,
  ];
  const header = Buffer.alloc(127);
  header.write("PMTiles\x03");
  let offset = header.length;
  sections.forEach(({ length }, index) => {
    header.writeUInt32LE(offset, 8 + index * 16);
    header.writeUInt32LE(length, 16 + index * 16);
    offset += length;
  });
  header.set([1, GZIP, GZIP, tileType, 0, MAX_ZOOM], 96);
  [8, 54, 16, 58].forEach((degrees, index) => header.writeInt32LE(degrees * 1e7, 102 + index * 4));
  return Buffer.concat([header, ...sections]);
}

export const mapFileOf = (content = streetMap()) => scratchFile(content);
