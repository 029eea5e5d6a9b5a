import { MAX_UPLOAD_FEATURES, type ImportReport } from "@kvarter/core";
import type { Cradle } from "../../container/container.ts";
import { featuresOf, summarise } from "../../importers/files/geojson.ts";
import { jsonOf } from "../../importers/files/text.ts";
import { writeCarParkSheet } from "../../importers/sources/car-park-sheet.ts";
import { runImport, type ImportRequest } from "./run-import.ts";

/** Staff's work that is too long to do on the thread that answers drivers. */
export const JOBS = {
  import: (cradle: Cradle, request: ImportRequest): Promise<ImportReport> =>
    runImport(cradle, { ...request, maxFeatures: MAX_UPLOAD_FEATURES }),

  summary: (_cradle: Cradle, file: Uint8Array) =>
    summarise(featuresOf(jsonOf(file), MAX_UPLOAD_FEATURES)),

  catalogueExport: async ({ catalogueReader }: Cradle): Promise<Blob> =>
    new Blob([JSON.stringify(await catalogueReader.whole())]),

  carParkExport: async ({ catalogueReader }: Cradle): Promise<string> =>
    writeCarParkSheet(await catalogueReader.carParks(), await catalogueReader.operators()),
};
