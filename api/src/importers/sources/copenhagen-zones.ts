import type { ZoneKind } from "@kvarter/core";
import type { Feature } from "../files/feature.ts";
import type { Layer } from "../pipeline.ts";
import { Skip } from "../refusals.ts";
import { TOWNS } from "../towns/index.ts";
import { tariffOf, townZone } from "../zone-terms.ts";

/** The other categories concern permits. "Uden for betalingszoner" does not mean free. */
const KINDS = new Map<string, ZoneKind>([
  ["betalingszone", "paid"],
  ["zone med tidsrestriktion", "time_limited"],
]);

const kindOf = (feature: Feature) => KINDS.get(feature.text("kategori")?.toLowerCase() ?? "");

function nameOf(feature: Feature): string | null {
  const code = feature.text("navn");
  if (kindOf(feature) === "paid") return code && `${code} zone`;
  return feature.text("beskrivelse")?.replace(/^Zone med \S+ restriktion /, "") ?? code;
}

export const copenhagenZones: Layer = {
  title: "Copenhagen's parking zones (the layer p_zoner_kbh)",
  idPrefix: "cph",
  replacesStarter: true,
  recognises: (feature) => feature.has("kategori") && !feature.has("municipality"),
  nameOf,
  idOf: (feature) => feature.required("id"),
  read(feature) {
    const category = feature.required("kategori");
    const kind = kindOf(feature);
    if (!kind) {
      throw new Skip(
        /^(Tidligere|Kommende)/i.test(category) ? "not_in_force" : "not_for_visitors",
        category,
      );
    }
    const code = feature.required("navn");
    return townZone(TOWNS.copenhagen, {
      name: nameOf(feature),
      code,
      kind,
      polygon: feature.outline(),
      rules: tariffOf(TOWNS.copenhagen, code),
      source: { outlineDate: feature.date("ret_dato", "opret_dato") },
    });
  },
};
