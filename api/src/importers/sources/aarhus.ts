import type { Feature } from "../files/feature.ts";
import type { Layer } from "../pipeline.ts";
import { TOWNS } from "../towns/index.ts";
import { tariffOf, townZone } from "../zone-terms.ts";

const nameOf = (feature: Feature) => feature.text("navn")?.concat(" zone") ?? null;

export const aarhus: Layer = {
  title: 'Aarhus\'s paid zones (features whose municipality is "aar")',
  idPrefix: "aarhus",
  replacesStarter: true,
  recognises: (feature) => feature.text("municipality") === "aar",
  nameOf,
  read(feature) {
    const code = feature.required("navn");
    return townZone(TOWNS.aarhus, {
      name: nameOf(feature),
      code,
      kind: "paid",
      polygon: feature.outline(),
      rules: tariffOf(TOWNS.aarhus, code),
      source: { licence: "CC BY 4.0" },
    });
  },
};
