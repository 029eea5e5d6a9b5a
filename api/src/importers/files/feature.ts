import { boundsOfRings } from "@kvarter/core";
import type { LatLng, Outline, OutlinePart, Position } from "@kvarter/core";
import { Skip } from "../refusals.ts";
import { inPieces } from "./long-lines.ts";
import { rounded, type Projection } from "./projection.ts";
import { widenLines } from "./widen-lines.ts";

const stripAlong = (lines: Position[][]) => inPieces(lines).flatMap((piece) => widenLines(piece));

/** One feature of a file that nobody has checked. What cannot be read skips the feature. */
export class Feature {
  readonly id: unknown;
  readonly properties: Record<string, unknown>;
  readonly geometry: { type?: unknown; coordinates?: unknown };
  /** The properties that have been read, of this feature or any other in its file. */
  readonly asked: Set<string>;
  readonly #project: Projection;

  constructor(raw: unknown, project: Projection, asked = new Set<string>()) {
    const { id, properties, geometry } = Object(raw);
    this.id = id;
    this.properties = Object(properties);
    this.geometry = Object(geometry);
    this.asked = asked;
    this.#project = project;
  }

  has(property: string): boolean {
    return Object.hasOwn(this.properties, property);
  }

  /** Null when missing or blank. */
  text(property: string): string | null {
    this.asked.add(property);
    const value = this.has(property) ? this.properties[property] : null;
    if (value === null) return null;
    return typeof value === "object"
      ? "{…}"
      : String(value).normalize("NFC").replaceAll("\u00a0", " ").trim() || null;
  }

  required(property: string): string {
    const text = this.text(property);
    if (text === null) throw new Skip("missing_value", property);
    return text;
  }

  /** The date in the first of these properties that holds one. */
  date(...properties: string[]): string | undefined {
    const dates = properties.map((property) => this.text(property)?.match(/^\d{4}-\d\d-\d\d/)?.[0]);
    return dates.find((date) => date && Date.parse(date));
  }

  /** A line counts as the strip along it. */
  outline(widen = stripAlong): Outline {
    const parts =
      this.#shape === "LineString" ? widen(this.#members(this.#line)) : this.#polygons();
    if (parts.length === 0) throw new Skip("no_shape");
    return parts.length > 1
      ? { type: "MultiPolygon", coordinates: parts }
      : { type: "Polygon", coordinates: parts[0]! };
  }

  /** An area counts as its middle. */
  location(): LatLng {
    const rings = this.isPoint ? [this.#members(this.#position)] : this.#polygons().flat();
    const [west, south, east, north] = boundsOfRings(rings);
    const [lng, lat] = rounded([(west + east) / 2, (south + north) / 2]);
    return { lat, lng };
  }

  get isPoint(): boolean {
    return this.#shape === "Point";
  }

  get #shape(): string {
    const { type } = this.geometry;
    return typeof type === "string" ? type.replace(/^Multi/, "") : "";
  }

  #polygons(): OutlinePart[] {
    if (this.#shape && this.#shape !== "Polygon") throw new Skip("bad_shape", this.#shape);
    return this.#members((rings) => listIn(rings).map((ring) => this.#line(ring)));
  }

  #members<Member>(read: (this: Feature, coordinates: unknown) => Member): Member[] {
    const { type, coordinates } = this.geometry;
    const members = this.#shape === type ? [coordinates] : this.#shape ? coordinates : [];
    const filled = Array.isArray(members)
      ? members.filter((member) => member?.length !== 0)
      : members;
    if (Array.isArray(filled) && filled.length === 0) throw new Skip("no_shape");
    return listIn(filled).map(read, this);
  }

  #line(positions: unknown): Position[] {
    return listIn(positions).map((position) => this.#position(position));
  }

  #position(position: unknown): Position {
    const [x, y] = listIn(position);
    if (typeof x !== "number" || typeof y !== "number")
      throw new Skip("bad_shape", "coordinates", { expected: "number" });
    const inDenmark = this.#project(x, y);
    if (!inDenmark) throw new Skip("outside_denmark", `${x}, ${y}`);
    return inDenmark;
  }
}

function listIn(value: unknown): unknown[] {
  if (!Array.isArray(value) || value.length === 0) throw new Skip("bad_shape");
  return value;
}
