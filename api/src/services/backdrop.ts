import { hash } from "node:crypto";
import type { Scheme } from "@kvarter/core/colors";
import type { Feature } from "geojson";
import { placeNames } from "../backdrop/place-names.ts";
import { backdropStyle, type BackdropLayer, type StoredLayer } from "../backdrop/style.ts";
import { Refusal } from "../errors.ts";
import type { BackdropLayers } from "../repositories/backdrop-layers.ts";

/** Five decimals are about a metre, which is all that a backdrop needs. */
const toMetre = (_key: string, value: unknown) =>
  typeof value === "number" ? Math.round(value * 1e5) / 1e5 : value;

export type Backdrop = ReturnType<typeof backdrop>;

/** The plain map under the zones in a browser. Phones use the platform's own map. */
export function backdrop({ backdropLayers }: { backdropLayers: BackdropLayers }) {
  return {
    async style(theme: Scheme) {
      const stored = await backdropLayers.digests();
      return backdropStyle(theme, {
        coast: "/map/layers/coast",
        names: "/map/layers/names",
        ...Object.fromEntries(
          stored.map(({ name, digest }) => [name, `/map/layers/${name}?v=${digest}`]),
        ),
      });
    },

    async geojsonOf(layer: BackdropLayer): Promise<string> {
      if (layer === "names") return JSON.stringify(placeNames);
      if (layer === "coast") {
        const coast = await import("../backdrop/coast.json", { with: { type: "json" } });
        return JSON.stringify(coast.default);
      }
      const geojson = await backdropLayers.geojsonOf(layer);
      if (!geojson) throw new Refusal("not_found", `The layer ${layer} has not been imported.`);
      return geojson;
    },

    /** Keeps only each feature's shape and name. */
    async replaceLayer(
      name: StoredLayer,
      features: readonly Pick<Feature, "geometry" | "properties">[],
      { dryRun = false } = {},
    ): Promise<"added" | "changed" | "unchanged"> {
      const drawn = features.map(({ geometry, properties }) => ({
        type: "Feature",
        properties: { name: properties?.name },
        geometry,
      }));
      const geojson = JSON.stringify({ type: "FeatureCollection", features: drawn }, toMetre);
      const digest = hash("sha256", geojson).slice(0, 16);
      const before = (await backdropLayers.digests()).find((layer) => layer.name === name);
      if (before?.digest === digest) return "unchanged";
      if (!dryRun) await backdropLayers.save({ name, geojson, digest });
      return before ? "changed" : "added";
    },
  };
}
