import { MAX_UPLOAD_FEATURES, type ImportReport } from "@kvarter/core";
import type { Cradle } from "../../container/container.ts";
import { featuresOf, summarise } from "../../importers/files/geojson.ts";
import { jsonOf } from "../../importers/files/text.ts";
import { writeCarParkSheet } from "../../importers/sources/car-park-sheet.ts";
import type { ImportRequest } from "./import-service.ts";

type Parts = Pick<Cradle, "importService" | "catalogueReader">;

/** Staff's work that is too long to do on the thread that answers drivers. */
export const JOBS = {
  import: ({ importService }: Parts, request: ImportRequest): Promise<ImportReport> =>
    importService.run({ ...request, maxFeatures: MAX_UPLOAD_FEATURES }),

  summary: (_parts: Parts, file: Uint8Array) =>
    summarise(featuresOf(jsonOf(file), MAX_UPLOAD_FEATURES)),

  catalogueExport: async ({ catalogueReader }: Parts): Promise<Blob> =>
    new Blob([JSON.stringify(await catalogueReader.whole())]),

  carParkExport: async ({ catalogueReader }: Parts): Promise<string> =>
    writeCarParkSheet(await catalogueReader.carParks(), await catalogueReader.operators()),
};
