import { hash } from "node:crypto";
import { open, type FileHandle } from "node:fs/promises";
import { Compression, PMTiles, TileType, bytesToHeader, type Source } from "pmtiles";

const SIGNATURE = "PMTiles\x03";
const HEADER_BYTES = 127;

const CONTENT_ENCODINGS: Partial<Record<Compression, string>> = {
  [Compression.Gzip]: "gzip",
  [Compression.Brotli]: "br",
  [Compression.Zstd]: "zstd",
};

function sourceOn(file: FileHandle): Source {
  return {
    getKey: () => "map",
    async getBytes(position, length) {
      const { buffer } = await file.read(new Uint8Array(length), { position });
      return { data: buffer.buffer };
    },
  };
}

async function checkedHeader(source: Source, size: number) {
  const { data } = await source.getBytes(0, HEADER_BYTES);
  if (!Buffer.from(data).toString("latin1").startsWith(SIGNATURE)) {
    throw new Error("It is not a PMTiles file of version 3.");
  }
  const header = bytesToHeader(data);
  const wholeSize = Math.max(
    HEADER_BYTES,
    header.jsonMetadataOffset + header.jsonMetadataLength,
    header.leafDirectoryOffset + (header.leafDirectoryLength ?? 0),
    header.tileDataOffset + (header.tileDataLength ?? 0),
  );
  if (size < wholeSize) throw new Error(`It is cut short, at ${size} of ${wholeSize} bytes.`);
  if (header.tileType !== TileType.Mvt) throw new Error("Its tiles are not MVT vector tiles.");

  const metadata = (await new PMTiles(source).getMetadata()) as {
    vector_layers?: { id: string }[];
  };
  const missing = ["earth", "roads"].find(
    (name) => !metadata.vector_layers?.some(({ id }) => id === name),
  );
  if (missing) throw new Error(`It has no layer "${missing}", as the Protomaps schema does.`);
  return header;
}

export type MapFile = Awaited<ReturnType<typeof openMapFile>>;

/** Opens a PMTiles file in the Protomaps schema, or says what is wrong with it. */
export async function openMapFile(path: string) {
  let file: FileHandle | undefined;
  try {
    file = await open(path);
    const { size, mtimeMs } = await file.stat();
    const source = sourceOn(file);
    const header = await checkedHeader(source, size);
    // Tiles are sent as they are stored, and the browser unpacks them.
    const archive = new PMTiles(source, undefined, async (packed) => packed);
    return {
      digest: hash("sha256", `${size} ${mtimeMs}`).slice(0, 16),
      extent: {
        minzoom: header.minZoom,
        maxzoom: header.maxZoom,
        bounds: [header.minLon, header.minLat, header.maxLon, header.maxLat],
      },
      encoding: CONTENT_ENCODINGS[header.tileCompression],
      tile: async (z: number, x: number, y: number) => (await archive.getZxy(z, x, y))?.data,
      close: file.close.bind(file),
    };
  } catch (cause) {
    await file?.close();
    throw new Error(`The map file ${path} cannot be used. ${(cause as Error).message}`, { cause });
  }
}
