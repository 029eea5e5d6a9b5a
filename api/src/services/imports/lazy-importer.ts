import type { ImportRequest, Needs } from "./importer.ts";

/** The readers of files are slow to load, and neither `serve` nor most other verbs need them. */
export function lazyImporter(needs: Needs) {
  return {
    run: async (request: ImportRequest) =>
      (await import("./importer.ts")).runImport(needs, request),
    carParkTemplate: async () =>
      (await import("../../importers/sources/car-park-sheet.ts")).carParkTemplate(),
  };
}
