import type { Layer } from "../pipeline.ts";
import { TOWNS } from "../towns/index.ts";
import { tariffOf, townZone } from "../zone-terms.ts";

const NAME = "Frederiksberg";
const CODE = "2000";

export const frederiksberg: Layer = {
  title: 'Frederiksberg\'s paid zone (features whose municipality is "frb")',
  idPrefix: "frb",
  replacesStarter: true,
  recognises: (feature) => feature.text("municipality") === "frb",
  nameOf: () => NAME,
  idOf: (feature) => feature.required("id"),
  read: (feature) =>
    townZone(TOWNS.frederiksberg, {
      name: NAME,
      code: CODE,
      polygon: feature.outline(),
      rules: tariffOf(TOWNS.frederiksberg, CODE),
    }),
};
