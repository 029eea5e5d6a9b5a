import { ZONE_SLOTS, slotLayer } from "@kvarter/core";
import { MAP_COLORS, type Scheme } from "@kvarter/core/colors";
import { layerStylesFor, type LayerStyle, type Subject } from "./layer-styles.ts";

/** Copenhagen's own map, as `copenhagen-backdrop` imports it. */
export const STORED_LAYERS = ["districts", "blocks", "parks", "water"] as const;
export type StoredLayer = (typeof STORED_LAYERS)[number];

export const BACKDROP_LAYERS = ["coast", "names", "sketch", ...STORED_LAYERS] as const;
export type BackdropLayer = (typeof BACKDROP_LAYERS)[number];

/** MapLibre's sources by name. `tiles` is the map file, and the others are GeoJSON. */
export type Sources = Partial<Record<BackdropLayer | "tiles", object>>;

/** The map file and the sketch hold every subject. Each other source holds one. */
const SUBJECTS: Record<string, Subject> = {
  coast: "earth",
  districts: "earth",
  blocks: "buildings",
  parks: "landuse",
  water: "water",
  names: "places",
};

/** Further out than this, the coast and the towns show the country better than a map file does. */
const COUNTRY_ZOOM = 7;

const NOT_TOO_CLOSE = ["<", ["zoom"], ["coalesce", ["get", "max_zoom"], 99]];

function layerFrom(
  sources: Sources,
  source: string,
  { subject, filter = true, ...style }: LayerStyle,
) {
  const layer = { ...style, id: `${source}-${style.id}`, source, filter, metadata: { subject } };
  if (source === "tiles") {
    return {
      ...layer,
      "source-layer": subject,
      minzoom: Math.max(style.minzoom ?? 0, COUNTRY_ZOOM),
    };
  }
  if (source === "sketch") {
    return {
      ...layer,
      filter: ["all", ["==", ["get", "subject"], subject], NOT_TOO_CLOSE, filter],
    };
  }
  if (SUBJECTS[source] !== subject) return [];
  return source === "names" && sources.tiles ? { ...layer, maxzoom: COUNTRY_ZOOM } : layer;
}

/** The one MapLibre style. It draws all its sources alike, the later over the earlier. */
export function backdropStyle(theme: Scheme, sources: Sources) {
  const { ground, ways, names } = layerStylesFor(theme);
  const drawn = (styles: LayerStyle[], from = Object.keys(sources)) =>
    styles.flatMap((style) => from.flatMap((source) => layerFrom(sources, source, style)));
  return {
    version: 8,
    sources,
    layers: [
      { id: "sea", type: "background", paint: { "background-color": MAP_COLORS[theme].water } },
      ...Object.keys(sources).flatMap((source) => drawn(ground, [source])),
      slotLayer(ZONE_SLOTS.fills),
      ...drawn(ways),
      slotLayer(ZONE_SLOTS.lines),
      ...drawn(names),
    ],
  };
}
