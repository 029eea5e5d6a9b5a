import { NO_MUNICIPALITY, ZoneIndex, boundsAround, boundsOf, centreOf } from "@kvarter/core";
import { deepestPointOf, nearestEdge, partsOf } from "@kvarter/core";
import type { LatLng, Outline } from "@kvarter/core";
import { minBy } from "es-toolkit/array";
import type { Db } from "../db/connect.ts";
import { backdropLayers } from "../repositories/backdrop-layers.ts";
import type { Content } from "../repositories/catalogue/records.ts";
import { municipalityNamed } from "./register.ts";

/** They are stored as a map layer, so that their import is in the history and can be undone. */
export const BORDERS_LAYER = "municipalities";

/** Simplified borders leave out piers, beaches and new harbours. */
const OFFSHORE_METERS = 2000;
/** About 500 m. The middle of a larger zone's box may lie in the town that it surrounds. */
const SMALL_DEGREES = 0.005;

export interface Border {
  name: string;
  polygon: Outline;
}

function pointIn(outline: Outline): LatLng {
  const bounds = boundsOf(outline);
  const small = bounds[3] - bounds[1] < SMALL_DEGREES;
  return small ? centreOf(bounds) : deepestPointOf(partsOf(outline)[0]!);
}

export class Borders {
  readonly all: readonly Border[];
  readonly #index: ZoneIndex<Border>;

  /** Takes the stored layer. Until that is imported, there are no borders. */
  constructor(geojson?: string) {
    const features: { properties: { name: string }; geometry: Outline }[] = geojson
      ? JSON.parse(geojson).features
      : [];
    this.all = features.map(({ properties, geometry }) => ({ ...properties, polygon: geometry }));
    this.#index = new ZoneIndex(this.all);
  }

  #nameAt(point: LatLng): string | undefined {
    const [inside] = this.#index.at(point);
    if (inside) return inside.name;
    const near = this.#index.within(boundsAround(point, OFFSHORE_METERS)).flatMap((border) => {
      const edge = nearestEdge(border.polygon, point, OFFSHORE_METERS);
      return edge ? { ...border, ...edge } : [];
    });
    return minBy(near, ({ distanceMeters }) => distanceMeters)?.name;
  }

  /** The record with its municipality. A zone keeps the one that its publisher or staff gave it. */
  readonly locate = <Record extends Content>(record: Record): Record => {
    const place: Content = record;
    if (!("operatorId" in place)) return record;
    const found =
      "location" in place
        ? this.#nameAt(place.location)
        : place.municipality === NO_MUNICIPALITY
          ? this.#nameAt(pointIn(place.polygon))
          : municipalityNamed(place.municipality);
    return found && found !== place.municipality ? { ...record, municipality: found } : record;
  };
}

let recent = { digest: undefined as string | undefined, borders: new Borders() };

export async function storedBorders(db: Db): Promise<Borders> {
  const layers = backdropLayers({ db });
  const digest = (await layers.digests()).find(({ name }) => name === BORDERS_LAYER)?.digest;
  if (digest !== recent.digest) {
    recent = { digest, borders: new Borders(await layers.geojsonOf(BORDERS_LAYER)) };
  }
  return recent.borders;
}
