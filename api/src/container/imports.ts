import { asClass, asFunction, asValue } from "awilix";
import { DOWNLOAD_POLICY } from "../importers/download.ts";
import { createImportReader } from "../services/imports/import-reader.ts";
import { createImportService } from "../services/imports/import-service.ts";
import { ImportThreads } from "../services/imports/import-threads.ts";

export const importParts = {
  downloadPolicy: asValue(DOWNLOAD_POLICY),
  importReader: asFunction(createImportReader).singleton(),
  importService: asFunction(createImportService).singleton(),
  importThreads: asClass(ImportThreads)
    .singleton()
    .disposer((threads) => threads.stop()),
};
