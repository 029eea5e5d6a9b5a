import { once } from "es-toolkit/function";
import type { ImportRequest, Needs } from "./importer.ts";

/** The readers of files are slow to load, and neither `serve` nor most other verbs need them. */
export function lazyImporter(needs: Needs) {
  const load = once(() => import("./importer.ts"));
  return {
    run: async (request: ImportRequest) => (await load()).runImport(needs, request),
    carParkTemplate: async () =>
      (await import("../../importers/sources/car-park-sheet.ts")).carParkTemplate(),
  };
}
