import { MAP_COLORS, type Scheme } from "@kvarter/core/colors";

export const STORED_LAYERS = ["districts", "blocks", "parks", "water", "streets"] as const;
export type StoredLayer = (typeof STORED_LAYERS)[number];

export const BACKDROP_LAYERS = ["coast", "names", ...STORED_LAYERS] as const;
export type BackdropLayer = (typeof BACKDROP_LAYERS)[number];

/** The style names no glyph server, so MapLibre sets text in whichever of these the page loaded. */
const FONTS = ["Inter_500Medium", "Inter Variable"];

const GREATER_COPENHAGEN = {
  type: "Polygon",
  coordinates: [
    [
      [12, 55.4],
      [13, 55.4],
      [13, 56],
      [12, 56],
      [12, 55.4],
    ],
  ],
};

const COAST_CREDIT = "© OpenStreetMap contributors";
const CITY_CREDIT = "Københavns Kommune";

/** A MapLibre style that draws the layers for which there is an address. */
export function backdropStyle(theme: Scheme, addresses: Partial<Record<BackdropLayer, string>>) {
  const colors = MAP_COLORS[theme];
  const area = (source: BackdropLayer, color: unknown, minzoom = 0) => ({
    id: `backdrop-${source}`,
    type: "fill",
    source,
    minzoom,
    paint: { "fill-color": color },
  });
  const lettering = (layout: object) => ({
    type: "symbol",
    layout: { "text-field": ["get", "name"], "text-font": FONTS, "text-size": 12, ...layout },
    paint: { "text-color": colors.name, "text-halo-color": colors.land, "text-halo-width": 1.2 },
  });
  const names = (rank: string, minzoom: number, maxzoom: number, layout: object) => ({
    id: `backdrop-${rank}-names`,
    source: "names",
    filter: ["==", ["get", "rank"], rank],
    minzoom,
    maxzoom,
    ...lettering(layout),
  });

  // The gaps between the city's blocks draw its streets better than lines do.
  const streets = {
    source: "streets",
    filter: addresses.blocks ? ["!", ["within", GREATER_COPENHAGEN]] : true,
  };

  const layers = [
    area("coast", ["match", ["get", "country"], "DNK", colors.land, colors.abroad]),
    area("districts", colors.land, 10),
    area("blocks", colors.building, 11),
    area("parks", colors.green, 10),
    area("water", colors.water, 10),
    {
      id: "backdrop-streets",
      type: "line",
      ...streets,
      minzoom: 10,
      layout: { "line-cap": "round", "line-join": "round" },
      paint: {
        "line-color": colors.street,
        "line-width": ["interpolate", ["exponential", 1.7], ["zoom"], 10, 0.7, 17, 22],
      },
    },
    {
      id: "backdrop-street-names",
      ...streets,
      minzoom: 13,
      ...lettering({ "symbol-placement": "line", "symbol-spacing": 400 }),
    },
    names("district", 10.5, 12.5, { "text-transform": "uppercase", "text-letter-spacing": 0.08 }),
    names("town", 6.5, 14, {}),
    names("city", 0, 10.5, { "text-size": 15 }),
  ];

  const attribution = addresses.blocks ? `${COAST_CREDIT} · ${CITY_CREDIT}` : COAST_CREDIT;
  return {
    version: 8,
    sources: Object.fromEntries(
      Object.entries(addresses).map(([name, data]) => [
        name,
        { type: "geojson", data, attribution },
      ]),
    ),
    layers: [
      { id: "backdrop-sea", type: "background", paint: { "background-color": colors.water } },
      ...layers.filter(({ source }) => source in addresses),
    ],
  };
}
