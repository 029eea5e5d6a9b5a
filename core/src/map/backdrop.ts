// What the server's MapLibre style, the web app and the console must agree on.
import { MAP_COLORS, type Scheme } from "../colors/index.ts";

/** Hidden layers that mark where zones go among the backdrop's own. */
export const ZONE_SLOTS = {
  /** Over buildings, and under water, streets and names. */
  fills: "slot-zone-fills",
  /** Over streets, and under names. */
  lines: "slot-zone-lines",
};

export const slotLayer = (id: string) =>
  ({ id, type: "background", layout: { visibility: "none" } }) as const;

/** In a style that is not ours, zones go under the names at its top and over all else. */
export function withZoneSlots<Style extends { layers: { id: string; type: string }[] }>(
  style: Style,
): Style {
  if (style.layers.some(({ id }) => id === ZONE_SLOTS.fills)) return style;
  const layers = [...style.layers];
  const names = layers.findLastIndex(({ type }) => type !== "symbol") + 1;
  layers.splice(names, 0, ...Object.values(ZONE_SLOTS).map(slotLayer));
  return { ...style, layers };
}

const plainLand = (scheme: Scheme) =>
  withZoneSlots({
    version: 8 as const,
    sources: {},
    layers: [
      {
        id: "land",
        type: "background" as const,
        paint: { "background-color": MAP_COLORS[scheme].land },
      },
    ],
  });

/** Needs no server, so that zones have a map to lie on until the real style has come. */
export const PLAIN_BACKDROP = { dark: plainLand("dark"), light: plainLand("light") };

export const BACKDROP_TIMEOUT_MS = 10_000;
export const BACKDROP_RETRY_MS = 4_000;

interface TileAddress {
  x: number;
  y: number;
  z: number;
}

interface Failure {
  sourceId?: string;
  tile?: { tileID: { canonical: TileAddress } };
}

interface Reloadable {
  serialize(): { data?: unknown; url?: string };
  setData?(address: string): unknown;
  setUrl?(address: string): unknown;
}

interface MapWithSources {
  on(type: "error", listener: (event: object) => void): { unsubscribe(): void };
  getSource(id: string): Reloadable | undefined;
  refreshTiles(sourceId: string, tiles: TileAddress[]): void;
}

function retry(map: MapWithSources, { sourceId = "", tile }: Failure) {
  const source = map.getSource(sourceId);
  if (!source) return;
  const { data, url } = source.serialize();
  // A tile must be named: reloading its whole source leaves a failed one loading for ever.
  if (tile) map.refreshTiles(sourceId, [tile.tileID.canonical]);
  else if (typeof data === "string") source.setData?.(data);
  else if (url) source.setUrl?.(url);
}

/** MapLibre never asks again for what it failed to load. Returns the function that stops this. */
export function retryFailedSources(
  map: MapWithSources,
  later: (retry: () => void, ms: number) => unknown,
): () => void {
  return map.on("error", (failure) => later(() => retry(map, failure), BACKDROP_RETRY_MS))
    .unsubscribe;
}
