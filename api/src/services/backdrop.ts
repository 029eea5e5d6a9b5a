import type { Scheme } from "@kvarter/core/colors";
import type { Language } from "@kvarter/phrasebook";
import { memoize } from "es-toolkit/function";
import type { Feature } from "geojson";
import { openMapFile, type MapFile } from "../backdrop/map-file.ts";
import { placeNames } from "../backdrop/place-names.ts";
import { STORED_LAYERS, backdropStyle } from "../backdrop/style.ts";
import type { BackdropLayer, Sources } from "../backdrop/style.ts";
import { Refusal } from "../errors.ts";
import { digestOf, type BackdropLayers } from "../repositories/backdrop-layers.ts";
import type { Settings } from "../settings.ts";

/** The best map that the server has: the map file, Copenhagen's blocks, or just the coast. */
export type Basis = "file" | "blocks" | "coast";

/** What a composition root draws on that map. Each feature has a `subject`, and a map file's properties. */
export type MapSketch = (basis: Basis) => { features: Feature[]; approximate: boolean };

const CREDITS = {
  en: { sketch: "Sketch", osm: "© OpenStreetMap contributors" },
  da: { sketch: "Skitse", osm: "© OpenStreetMap-bidragydere" },
};
const CITY_CREDIT = "Københavns Kommune";

/** Five decimals are about a metre, which is all that a backdrop needs. */
const toMetre = (_key: string, value: unknown) =>
  typeof value === "number" ? Math.round(value * 1e5) / 1e5 : value;

const collectionOf = (features: object[], replacer?: typeof toMetre) =>
  JSON.stringify({ type: "FeatureCollection", features }, replacer);

/** A layer as it is stored, with only each feature's shape and name. */
export function layerText(features: readonly Pick<Feature, "geometry" | "properties">[]): string {
  const drawn = features.map(({ geometry, properties }) => ({
    type: "Feature",
    properties: { name: properties?.name },
    geometry,
  }));
  return collectionOf(drawn, toMetre);
}

const geojsonSource = (layer: BackdropLayer, digest?: string) => ({
  type: "geojson",
  data: `/map/layers/${layer}${digest ? `?v=${digest}` : ""}`,
});

interface Parts {
  backdropLayers: BackdropLayers;
  mapSketch: MapSketch | null;
  settings: Settings;
}

/** The map under the zones in a browser. Phones use the platform's own map. */
export function backdrop({ backdropLayers, mapSketch, settings }: Parts) {
  let file: MapFile | undefined;
  const names = collectionOf(placeNames);

  const sketchOn = memoize((basis: Basis) => {
    if (!mapSketch) return null;
    const { features, approximate } = mapSketch(basis);
    const geojson = collectionOf(features);
    return { geojson, digest: digestOf(geojson), approximate };
  });

  async function contents() {
    const stored = file ? [] : await backdropLayers.digests();
    const digests = new Map(stored.map(({ name, digest }) => [name, digest]));
    return {
      digests,
      sketch: sketchOn(file ? "file" : digests.has("blocks") ? "blocks" : "coast"),
    };
  }

  return {
    /** Refuses a map file that cannot be drawn. Only a server needs it open. */
    async open() {
      if (settings.mapFile) file ??= await openMapFile(settings.mapFile);
    },

    close: () => file?.close(),

    async style(theme: Scheme, language: Language) {
      const { digests, sketch } = await contents();
      const words = CREDITS[language];
      const credits = [
        sketch?.approximate && words.sketch,
        words.osm,
        digests.has("blocks") && CITY_CREDIT,
      ];
      // The coast also lies under the map file, so that land beyond the file's edge is not sea.
      const sources: Sources = {
        coast: { ...geojsonSource("coast"), attribution: credits.filter(Boolean).join(" · ") },
        names: geojsonSource("names", digestOf(names)),
      };
      if (file) {
        const tiles = [`/map/tiles/{z}/{x}/{y}?v=${file.digest}`];
        sources.tiles = { type: "vector", tiles, ...file.extent };
      }
      for (const layer of STORED_LAYERS) {
        if (digests.has(layer)) sources[layer] = geojsonSource(layer, digests.get(layer));
      }
      if (sketch) sources.sketch = geojsonSource("sketch", sketch.digest);
      return backdropStyle(theme, sources);
    },

    async tile(z: number, x: number, y: number) {
      if (!file) throw new Refusal("not_found", "This server has no map file.");
      if (Math.max(x, y) >= 2 ** z) throw new Refusal("not_found", "There is no such tile.");
      const bytes = await file.tile(z, x, y);
      return bytes ? { bytes: Buffer.from(bytes), encoding: file.encoding } : { bytes: "" };
    },

    async geojsonOf(layer: BackdropLayer): Promise<string> {
      if (layer === "names") return names;
      if (layer === "coast") {
        const coast = await import("../backdrop/coast.json", { with: { type: "json" } });
        return JSON.stringify(coast.default);
      }
      const geojson =
        layer === "sketch"
          ? (await contents()).sketch?.geojson
          : await backdropLayers.geojsonOf(layer);
      if (!geojson) throw new Refusal("not_found", `This server has no layer ${layer}.`);
      return geojson;
    },
  };
}
