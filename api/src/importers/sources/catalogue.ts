import { checkProvenance, type Catalogue } from "@kvarter/core";
import { checkedContents } from "../../validators/catalogue-file.ts";
import { validOrRefused } from "../../validators/staff-refusal.ts";
import { jsonOf } from "../files/text.ts";
import { fileRefusal, refuseTooMany } from "../refusals.ts";

const LISTS = ["zones", "rules", "operators", "privateCarParks"] as const;

/** Our own export. All of its records are taken, or none. */
export function readCatalogueFile(bytes: Uint8Array, limit?: number) {
  const catalogue: Catalogue = Object(jsonOf(bytes, { isUpload: Boolean(limit) }));
  const missing = LISTS.find((list) => !Array.isArray(catalogue[list]));
  if (missing)
    throw fileRefusal(
      "wrong_layer",
      `The file is not a catalogue: it has no list named "${missing}".`,
    );
  if (LISTS.every((list) => catalogue[list].length === 0))
    throw fileRefusal("empty", "The catalogue is empty.");
  refuseTooMany(catalogue.zones.length + catalogue.privateCarParks.length, limit);
  const { provenance } = validOrRefused("The export", checkProvenance(catalogue));
  return { contents: checkedContents(catalogue), provenance, skipped: [], retain: [] };
}
