import { checkOutline, partsOf, type OutlinePart } from "@kvarter/core";
import { AREAS, municipalityNamed } from "../../municipalities/register.ts";
import type { Feature } from "../files/feature.ts";
import { Skip, fileRefusal } from "../refusals.ts";
import type { SkipList } from "../skip-list.ts";

/** DAGI's exports have `kode` and `navn`, or `KOMKODE` and `KOMNAVN`. */
function valueOf(feature: Feature, field: "kode" | "navn"): string {
  const spellings = [field, `kom${field}`, `kommune${field}`];
  const key = Object.keys(feature.properties).find((it) => spellings.includes(it.toLowerCase()));
  return (key && feature.text(key)) ?? "";
}

/** Number and name must agree, since many other layers say which municipality they lie in. */
function municipalityOf(feature: Feature): string | undefined {
  const name = municipalityNamed(valueOf(feature, "navn"));
  return name === AREAS[Number(valueOf(feature, "kode"))] ? name : undefined;
}

/** One shape for each municipality in the file, which may have a feature for each island. */
export function readBorders(features: Feature[], skips: SkipList) {
  if (!features.some(municipalityOf)) {
    throw fileRefusal(
      "wrong_layer",
      "The file is not the municipalities' borders, with kode and navn.",
    );
  }
  const parts = new Map<string, OutlinePart[][]>();
  features.forEach((feature, index) =>
    skips.attempt(index + 1, valueOf(feature, "navn") || null, () => {
      const name = municipalityOf(feature);
      if (!name) throw new Skip("bad_value", "kode, navn");
      const outline = feature.outline();
      if (!checkOutline(outline).value) throw new Skip("bad_shape");
      if (!parts.has(name)) parts.set(name, []);
      parts.get(name)!.push(partsOf(outline));
    }),
  );
  if (parts.size === 0) throw skips.nothingUsable("feature");
  return Array.from(parts, ([name, pieces]) => ({
    name,
    polygon: { type: "MultiPolygon" as const, coordinates: pieces.flat() },
  }));
}
