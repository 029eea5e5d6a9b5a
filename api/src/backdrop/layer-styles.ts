import { MAP_COLORS, type Scheme } from "@kvarter/core/colors";

/** The layers of the Protomaps schema that we draw. */
export type Subject = "earth" | "landuse" | "buildings" | "water" | "roads" | "places";

/** A MapLibre layer without its source. It draws its subject, wherever that comes from. */
export interface LayerStyle {
  id: string;
  subject: Subject;
  type: "fill" | "line" | "symbol";
  filter?: unknown;
  minzoom?: number;
  maxzoom?: number;
  layout?: object;
  paint: object;
}

/** The style names no glyph server, so MapLibre sets text in whichever of these the page loaded. */
const REGULAR = ["Inter_400Regular", "Inter Variable"];
const MEDIUM = ["Inter_500Medium", "Inter Variable"];

const among = (key: string, values: string[]) => ["match", ["get", key], values, true, false];
const kind = (...kinds: string[]) => among("kind", kinds);
const shaped = (type: string) => ["==", ["geometry-type"], type];
const byZoom = (...stops: unknown[]) => ["interpolate", ["exponential", 1.6], ["zoom"], ...stops];

const GREEN = kind(
  ...["park", "garden", "cemetery", "forest", "wood", "nature_reserve", "golf_course", "zoo"],
  ...["grass", "grassland", "meadow", "scrub", "village_green", "allotments", "pitch"],
);
const IN_THE_OPEN = ["!=", ["get", "is_tunnel"], true];
const LANE = among("kind_detail", ["service", "pedestrian"]);
const THROUGH_ROAD = among("kind_detail", ["motorway", "trunk", "primary"]);
const POPULATION = ["coalesce", ["get", "population"], 0];

/** From the narrowest. Widths are points at each zoom, and near the true width when close in. */
const ROADS = [
  {
    id: "paths",
    color: "path",
    filter: [
      "all",
      kind("path"),
      ["!", LANE],
      ["!", among("kind_detail", ["sidewalk", "crossing"])],
    ],
    widths: { 14: 0.6, 16: 1.6, 19: 14 },
  },
  {
    id: "lanes",
    color: "path",
    filter: among("kind_detail", ["service"]),
    widths: { 13: 0.5, 15: 2, 17: 10, 19: 48 },
  },
  {
    id: "walks",
    color: "path",
    filter: among("kind_detail", ["pedestrian"]),
    widths: { 12: 0.5, 14: 1.8, 15: 3, 17: 14, 19: 60 },
  },
  {
    id: "streets",
    color: "street",
    filter: ["all", kind("minor_road"), ["!", LANE]],
    widths: { 11: 0.3, 14: 1.8, 15: 3.4, 17: 19, 19: 84 },
  },
  {
    id: "main-streets",
    color: "mainRoad",
    filter: ["all", kind("major_road", "highway"), ["!", THROUGH_ROAD]],
    widths: { 9: 0.3, 12: 1, 14: 2.8, 15: 5, 17: 26, 19: 110 },
  },
  {
    id: "through-roads",
    color: "mainRoad",
    filter: THROUGH_ROAD,
    widths: { 4: 0.4, 9: 0.8, 12: 1.7, 14: 4.2, 15: 7.5, 17: 36, 19: 150 },
  },
] as const;

/** In the order of drawing. Zones' fills go after `ground`, and their outlines after `ways`. */
export function layerStylesFor(theme: Scheme): Record<"ground" | "ways" | "names", LayerStyle[]> {
  const colors = MAP_COLORS[theme];

  const area = (
    id: string,
    subject: Subject,
    color: unknown,
    rest?: Partial<LayerStyle>,
  ): LayerStyle => ({
    id,
    subject,
    type: "fill",
    paint: { "fill-color": color },
    ...rest,
  });

  function road({ id, color, filter, widths }: (typeof ROADS)[number], edge = false): LayerStyle {
    const stops = Object.entries(widths).flatMap(([zoom, width]) => [
      Number(zoom),
      edge ? width + Math.min(1.5 * width, 2.2) : width,
    ]);
    return {
      id: edge ? `${id}-edges` : id,
      subject: "roads",
      type: "line",
      filter,
      minzoom: stops[0],
      layout: { "line-cap": "round", "line-join": "round" },
      paint: { "line-color": colors[edge ? "streetEdge" : color], "line-width": byZoom(...stops) },
    };
  }

  const lettering = (
    id: string,
    subject: Subject,
    { layout, ...rest }: Partial<LayerStyle>,
  ): LayerStyle => ({
    id,
    subject,
    type: "symbol",
    layout: {
      "text-field": ["coalesce", ["get", "name:da"], ["get", "name"]],
      "text-font": REGULAR,
      "text-size": 12,
      ...layout,
    },
    ...rest,
    paint: {
      "text-color": colors.name,
      "text-halo-color": colors.land,
      "text-halo-width": 1.4,
      ...rest.paint,
    },
  });
  const alongTheStreet = { "symbol-placement": "line", "symbol-spacing": 300, "text-padding": 6 };
  const edged = colors.streetEdge === colors.land ? [] : ROADS.slice(2);

  return {
    ground: [
      area("land", "earth", [
        "match",
        ["coalesce", ["get", "country"], "DNK"],
        "DNK",
        colors.land,
        colors.abroad,
      ]),
      {
        id: "shore",
        subject: "earth",
        type: "line",
        filter: among("country", ["DNK"]),
        maxzoom: 10,
        paint: { "line-color": colors.railway, "line-width": 0.6 },
      },
      area("green", "landuse", colors.green, { filter: ["any", GREEN, ["!", ["has", "kind"]]] }),
      area("buildings", "buildings", colors.building, { minzoom: 11 }),
    ],
    ways: [
      area("water", "water", colors.water, { filter: shaped("Polygon") }),
      {
        id: "rivers",
        subject: "water",
        type: "line",
        filter: ["all", shaped("LineString"), kind("river", "canal")],
        minzoom: 11,
        layout: { "line-cap": "round", "line-join": "round" },
        paint: { "line-color": colors.water, "line-width": byZoom(11, 1, 14, 4.5, 19, 110) },
      },
      area("piers", "landuse", colors.land, { filter: kind("pier") }),
      {
        id: "railways",
        subject: "roads",
        type: "line",
        filter: ["all", kind("rail"), IN_THE_OPEN, ["!", among("kind_detail", ["subway"])]],
        minzoom: 11,
        paint: { "line-color": colors.railway, "line-width": byZoom(11, 0.5, 15, 1, 19, 6) },
      },
      ...edged.map((rank) => road(rank, true)),
      ...ROADS.map((rank) => road(rank)),
    ],
    // Where names collide, the later layer wins.
    names: [
      lettering("street-names", "roads", {
        filter: ["any", kind("minor_road"), LANE],
        minzoom: 13.8,
        layout: alongTheStreet,
      }),
      lettering("landmark-names", "places", {
        filter: kind("landmark"),
        minzoom: 13.3,
        layout: { "text-max-width": 6 },
        paint: { "text-color": colors.quietName, "text-halo-width": 0 },
      }),
      lettering("main-street-names", "roads", {
        filter: kind("major_road", "highway"),
        minzoom: 12.5,
        layout: alongTheStreet,
      }),
      lettering("district-names", "places", {
        filter: ["all", kind("neighbourhood", "macrohood", "locality"), ["<", POPULATION, 200_000]],
        minzoom: 11,
        maxzoom: 16.5,
        layout: {
          "text-font": MEDIUM,
          "text-transform": "uppercase",
          "text-letter-spacing": 0.1,
          // A town's name stands clear of a driver at its very centre.
          "text-offset": ["case", kind("locality"), ["literal", [0, -2.6]], ["literal", [0, 0]]],
          "text-padding": 8,
        },
      }),
      lettering("town-names", "places", {
        filter: [
          "all",
          kind("locality"),
          [">=", POPULATION, ["step", ["zoom"], 13_000, 6, 5000, 7, 0]],
        ],
        maxzoom: 11,
        layout: {
          "text-font": MEDIUM,
          "text-size": ["step", POPULATION, 12, 100_000, 14],
          // Above its town, or it would hide the dot that says there is data.
          "text-offset": [0, -1.2],
          "text-padding": 8,
          "symbol-sort-key": ["-", POPULATION],
        },
        paint: { "text-color": ["step", POPULATION, colors.quietName, 50_000, colors.name] },
      }),
    ],
  };
}
