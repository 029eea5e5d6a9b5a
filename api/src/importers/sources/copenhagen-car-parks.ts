import type { Operator } from "@kvarter/core";
import type { Feature } from "../files/feature.ts";
import { comparable } from "../names.ts";
import { COMPANIES, OPERATORS } from "../operators.ts";
import type { Layer } from "../pipeline.ts";
import { Skip } from "../refusals.ts";

// The layer has no names or operators, but its remarks mention some.
const LANDMARKS = /Magasin|Illum|BLOX|DGI-byen|Industriens Hus|Det Grønne P-hus/;
const NOT_BUILT = /\bko+m+ende\b/i;

const remarkOf = (feature: Feature) => feature.text("bemaerkning") ?? "";

function companyOf(feature: Feature): Operator | undefined {
  const remark = comparable(remarkOf(feature));
  return COMPANIES.find(({ name }) => remark.includes(comparable(name)));
}

function nameOf(feature: Feature): string | null {
  const street = feature.text("vejnavn");
  const title = companyOf(feature)?.name ?? "Parkering";
  const address = street && `${title} ${street} ${feature.text("husnr") ?? ""}`.trim();
  return remarkOf(feature).match(LANDMARKS)?.[0] ?? address;
}

export const copenhagenCarParks: Layer = {
  title: "Copenhagen's car parks (the layer p_hus)",
  idPrefix: "cph-park",
  recognises: (feature) => feature.has("p_hus_type") || feature.has("ejer_status"),
  nameOf,
  idOf: (feature) => feature.required("id"),
  read(feature) {
    if (NOT_BUILT.test(remarkOf(feature))) throw new Skip("not_in_force", remarkOf(feature));
    const municipal =
      feature.text("ejer_status") === "Kommune" || /\bkommune?al/i.test(remarkOf(feature));
    return {
      operator: companyOf(feature) ?? (municipal ? OPERATORS.copenhagen : OPERATORS.unknown),
      carPark: {
        name: nameOf(feature) ?? feature.required("vejnavn"),
        location: feature.location(),
        entryMethod: null,
        pricePerHourDkk: null,
        openHours: null,
        capacity: Number(feature.text("antal_pladser")) || null,
        rules: [],
        source: {
          publisher: OPERATORS.copenhagen.name,
          outlineDate: feature.date("ret_dato", "opret_dato"),
        },
      },
    };
  },
};
