import { asFunction, asValue } from "awilix";
import { DOWNLOAD_POLICY } from "../importers/download.ts";
import { importThreads } from "../services/imports/import-threads.ts";

export const importParts = {
  downloadPolicy: asValue(DOWNLOAD_POLICY),
  importThreads: asFunction(importThreads)
    .singleton()
    .disposer((threads) => threads.stop()),
};
