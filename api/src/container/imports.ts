import { asClass, asValue } from "awilix";
import { DOWNLOAD_POLICY } from "../importers/download.ts";
import { ImportThreads } from "../services/imports/import-threads.ts";

export const importParts = {
  downloadPolicy: asValue(DOWNLOAD_POLICY),
  importThreads: asClass(ImportThreads)
    .singleton()
    .disposer((threads) => threads.stop()),
};
