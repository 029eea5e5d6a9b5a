import type { ImportSource, SheetMapping, ZoneMapping } from "@kvarter/core";
import { Refusal } from "../errors.ts";
import type { ImportScope } from "../services/catalogue/import-plan.ts";
import { downloadLayer, type Download } from "./download.ts";
import type { Feature } from "./files/feature.ts";
import { featuresOf, unreadProperties } from "./files/geojson.ts";
import { jsonOf } from "./files/text.ts";
import type { Batch, ExistingRecords } from "./batch.ts";
import { datasetOf } from "./names.ts";
import { readLayer } from "./pipeline.ts";
import { aarhus } from "./sources/aarhus.ts";
import { readCarParkSheet } from "./sources/car-park-sheet.ts";
import { readCatalogueFile } from "./sources/catalogue.ts";
import { copenhagenCarParks } from "./sources/copenhagen-car-parks.ts";
import { copenhagenKerbs } from "./sources/copenhagen-kerbs.ts";
import { copenhagenZones } from "./sources/copenhagen-zones.ts";
import { frederiksberg } from "./sources/frederiksberg.ts";
import { readOsm } from "./sources/osm.ts";
import { ownGeojson } from "./sources/own-geojson.ts";
import { vejle } from "./sources/vejle.ts";

export interface ImportInput {
  source: ImportSource;
  /** Without a file, the publisher is asked. */
  file?: Uint8Array;
  /** In place of `file`, for the source `osm`, which reads it piece by piece. */
  largeFile?: Blob;
  /** For the source `geojson`. */
  mapping?: ZoneMapping;
  /** For the source `car-parks`. */
  sheet?: SheetMapping;
  /** Set for an upload, which has other limits too. */
  maxFeatures?: number;
  download: Download;
}

const LAYERS = {
  "copenhagen-zones": copenhagenZones,
  "copenhagen-kerbs": copenhagenKerbs,
  "copenhagen-car-parks": copenhagenCarParks,
  frederiksberg,
  aarhus,
  vejle,
};

const PUBLISHED_LAYERS: Partial<Record<ImportSource, string[]>> = {
  "copenhagen-zones": ["p_zoner_kbh"],
  "copenhagen-kerbs": ["p_pladser"],
  "copenhagen-car-parks": ["p_hus"],
  "copenhagen-backdrop": [
    "karre_oversigtskort",
    "vand_oversigtskort",
    "park_groent_omr_oversigtskort",
    "bydel",
  ],
};

function fileOf({ source, file }: ImportInput): Uint8Array {
  if (file) return file;
  throw new Refusal("invalid", `No address is known for ${source}, so it needs a file.`);
}

function mappingOf({ mapping }: ImportInput): ZoneMapping {
  if (mapping) return mapping;
  throw new Refusal("invalid", "A publisher's own GeoJSON needs a mapping.", {
    mapping: "required",
  });
}

/** An import replaces what the same origin gave before. */
export function originOf(input: ImportInput): string {
  return input.source === "geojson" ? `geojson:${datasetOf(mappingOf(input))}` : input.source;
}

export async function layersOf(input: ImportInput): Promise<Feature[][]> {
  const { source, file, maxFeatures, download } = input;
  const published = PUBLISHED_LAYERS[source];
  if (file || !published) {
    return [featuresOf(jsonOf(fileOf(input), { isUpload: Boolean(maxFeatures) }), maxFeatures)];
  }
  return Array.fromAsync(published, async (name) =>
    featuresOf(await downloadLayer(name, download)),
  );
}

export async function batchOf(
  input: ImportInput,
  readKnown: () => Promise<ExistingRecords>,
): Promise<Batch & Partial<ImportScope>> {
  const { source, maxFeatures } = input;
  if (source === "catalogue") return readCatalogueFile(fileOf(input), maxFeatures);
  if (source === "osm") {
    const { largeFile = new Blob([fileOf(input) as Uint8Array<ArrayBuffer>]), download } = input;
    return readOsm(largeFile, await readKnown(), { maxFeatures, onProgress: download.onProgress });
  }
  if (source === "car-parks") {
    return {
      ...(await readCarParkSheet(fileOf(input), await readKnown(), input.sheet, maxFeatures)),
      removeMissing: false,
      byStaff: true,
    };
  }
  const features = (await layersOf(input)).flat();
  const known = await readKnown();
  const layer =
    source === "geojson"
      ? ownGeojson(mappingOf(input), known)
      : LAYERS[source as keyof typeof LAYERS];
  const batch = await readLayer(layer, features, known);
  const remarks = { unread: unreadProperties(features) };
  return { ...batch, remarks, replacesStarter: layer.replacesStarter };
}
