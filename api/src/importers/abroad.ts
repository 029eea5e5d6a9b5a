import { ZoneIndex, boundsOf, centreOf, metersPerDegreeLng, movedBy, partsOf } from "@kvarter/core";
import { METERS_PER_DEGREE_LAT, type LatLng, type Outline } from "@kvarter/core";
import { once } from "es-toolkit/function";
import Flatbush from "flatbush";
import coast from "../backdrop/coast.json" with { type: "json" };

/** The coast and the border are simplified, so what lies this near to Denmark counts as Danish. */
const MARGIN_METERS = 500;
const AROUND = [[0, 0], [0, 1], [1, 0], [0, -1], [-1, 0]] as const; // prettier-ignore

const EAST_SCALE = metersPerDegreeLng(56) / METERS_PER_DEGREE_LAT;

const countries = once(() => {
  const lands = coast.features.map(({ properties, geometry }) => ({
    isDenmark: properties.country === "DNK",
    polygon: geometry as Outline,
  }));
  const shores = lands.flatMap(({ isDenmark, polygon }) =>
    partsOf(polygon)
      .flat(2)
      .map(([lng, lat]) => ({ isDenmark, lng, lat })),
  );
  const shoreIndex = new Flatbush(shores.length);
  for (const { lng, lat } of shores) shoreIndex.add(lng * EAST_SCALE, lat);
  shoreIndex.finish();
  return { landIndex: new ZoneIndex(lands), shores, shoreIndex };
});

export const middleOf = (place: { polygon: Outline } | { location: LatLng }): LatLng =>
  "polygon" in place ? centreOf(boundsOf(place.polygon)) : place.location;

/** In Sweden or Germany, of which the box around Denmark holds a part. A quay goes by its nearest shore. */
export function isAbroad(point: LatLng): boolean {
  const { landIndex, shores, shoreIndex } = countries();
  const nearDenmark = AROUND.some(([east, north]) =>
    landIndex
      .at(movedBy(point, east * MARGIN_METERS, north * MARGIN_METERS))
      .some(({ isDenmark }) => isDenmark),
  );
  if (nearDenmark) return false;
  if (landIndex.at(point).length > 0) return true;
  const [nearest] = shoreIndex.neighbors(point.lng * EAST_SCALE, point.lat, 1);
  return !shores[nearest!]!.isDenmark;
}
