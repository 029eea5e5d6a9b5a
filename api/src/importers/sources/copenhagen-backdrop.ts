import type { Outline } from "@kvarter/core";
import type { StoredLayer } from "../../backdrop/style.ts";
import type { Feature } from "../files/feature.ts";
import { fileRefusal } from "../refusals.ts";
import type { SkipList } from "../skip-list.ts";

const LAYERS_BY_OBJECT = new Map<string | null, StoredLayer>([
  ["Karré", "blocks"],
  ["Sø", "water"],
  ["Hav", "water"],
  ["Park", "parks"],
]);

function layerOf(feature: Feature): StoredLayer | undefined {
  return feature.has("bydel_nr") ? "districts" : LAYERS_BY_OBJECT.get(feature.text("objekt_type"));
}

/** Tells from its features which of the four layers a file is. */
export function readBackdrop(features: Feature[], skips: SkipList) {
  const name = features.map(layerOf).find(Boolean);
  if (!name) {
    throw fileRefusal(
      "wrong_layer",
      "The file is not Copenhagen's blocks, water, parks or districts.",
    );
  }
  const shapes: { geometry: Outline; properties: { name?: string } }[] = [];
  features.forEach((feature, index) => {
    skips.attempt(index + 1, name, () => {
      const properties = name === "districts" ? { name: feature.required("navn") } : {};
      shapes.push({ geometry: feature.outline(), properties });
    });
  });
  if (shapes.length === 0) throw skips.nothingUsable("feature");
  return { name, shapes };
}
