import { DENMARK_BOUNDS, boundsContain, type Position } from "@kvarter/core";
import proj4 from "proj4";
import { fileRefusal } from "../refusals.ts";

/** Gives longitude and latitude, or null for a position outside Denmark. */
export type Projection = (x: number, y: number) => Position | null;

const UTM_ZONES: Record<string, number> = { 25832: 32, 32632: 32, 25833: 33, 32633: 33 };
const DEGREES = ["4326", "4258", "84"];

/** Seven decimals are about a centimetre. */
export function rounded([lng, lat]: Position): Position {
  return [Math.round(lng * 1e7) / 1e7, Math.round(lat * 1e7) / 1e7];
}

/** GeoJSON has spelt it as a name, a code, a URN and a link over the years. */
function nameOf(crs: unknown): string {
  const { name, code, urn, href } = Object(Object(crs).properties);
  const given: unknown = name ?? code ?? urn ?? href ?? crs ?? "EPSG:4326";
  return typeof given === "object" ? "a system with no name" : String(given).slice(-80);
}

/** Metres are taken as EPSG:25832 unless the file names another zone: Danish exports often name none. */
export function projectionOf(crs: unknown): Projection {
  const name = nameOf(crs);
  const code = name.match(/(\d{2,})(\/[a-z]\w*)?\/?$/)?.[1] ?? "";
  if (!DEGREES.includes(code) && !UTM_ZONES[code]) {
    const message = `The file's coordinates are in ${JSON.stringify(name)}. Export it as EPSG:4326 or EPSG:25832.`;
    throw fileRefusal("unknown_projection", message);
  }
  const fromMetres = proj4(`+proj=utm +zone=${UTM_ZONES[code] ?? 32} +ellps=GRS80`, "WGS84");
  return (x, y) => {
    if (!Number.isFinite(x + y)) return null;
    const [lng, lat] = Math.abs(x) > 360 ? fromMetres.forward<Position>([x, y]) : [x, y];
    return boundsContain(DENMARK_BOUNDS, { lat, lng }) ? rounded([lng, lat]) : null;
  };
}
