import { MAX_UPLOAD_FEATURES, type ImportReport } from "@kvarter/core";
import type { Services } from "../../container/container.ts";
import { featuresOf, summarise } from "../../importers/files/geojson.ts";
import { jsonOf } from "../../importers/files/text.ts";
import { writeCarParkSheet } from "../../importers/sources/car-park-sheet.ts";
import type { ImportRequest } from "./importer.ts";

/** Staff's work that is too long to do on the thread that answers drivers. */
export const JOBS = {
  import: (
    { importer }: Services,
    request: ImportRequest,
    signal: AbortSignal,
  ): Promise<ImportReport> =>
    importer.run({ ...request, maxFeatures: MAX_UPLOAD_FEATURES, signal }),

  summary: (_services: Services, file: Uint8Array) =>
    summarise(featuresOf(jsonOf(file, { isUpload: true }), MAX_UPLOAD_FEATURES)),

  catalogueExport: async ({ catalogueReader }: Services): Promise<Blob> =>
    new Blob([JSON.stringify(await catalogueReader.exported())]),

  carParkExport: async ({ catalogueReader }: Services): Promise<string> =>
    writeCarParkSheet(await catalogueReader.carParks(), await catalogueReader.operators()),
};
