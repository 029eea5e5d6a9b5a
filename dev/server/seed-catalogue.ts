import type { Dependencies } from "@kvarter/api/container/container";
import { importOpenDataFolder } from "@kvarter/api/importers/open-data-folder";
import type { Catalogue } from "@kvarter/core";
import { EXAMPLES_WITH_HIGH_STREET } from "./example-high-street.ts";
import { starterCatalogue } from "./starter/catalogue.ts";

const EXAMPLES_ORIGIN = "examples";

/** Fills a new development database. Real files replace the sketches, town by town. */
export async function seedCatalogue(
  deps: Dependencies,
  openData: string | null,
  onProgress: (step: string) => void,
) {
  const { db, catalogueReader, catalogueWriter } = deps;
  const loadedBefore = db.selectFrom("changes").select("id").where("origin", "=", EXAMPLES_ORIGIN);
  if (await loadedBefore.executeTakeFirst()) return;

  const load = (origin: string, catalogue: Catalogue) =>
    catalogueWriter.applyImport({ origin, catalogue, actor: "npm start" });

  onProgress("Loading the starter set");
  const { zones } = await catalogueReader.whole();
  await load("starter", starterCatalogue(zones.map((zone) => zone.municipality)));
  if (openData) await importOpenDataFolder(deps, openData, onProgress);
  // Last, so that a first start that was cut short is begun again.
  await load(EXAMPLES_ORIGIN, EXAMPLES_WITH_HIGH_STREET);
}
