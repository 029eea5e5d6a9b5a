import { boundsOfRings, centreOf, metersBetween, type Bounds } from "@kvarter/core";

const ONE_TOWN_METERS = 20_000;

export function collectionOf<Item>(
  items: readonly Item[],
  describe: (item: Item) => Pick<GeoJSON.Feature, "geometry" | "properties">,
): GeoJSON.FeatureCollection {
  return {
    type: "FeatureCollection",
    features: items.map((item) => ({ type: "Feature", ...describe(item) })),
  };
}

/** Frames the town that holds most of the boxes: seen from further out, zones are specks. */
export function busiestTown(boxes: readonly Bounds[]): Bounds | undefined {
  const [town] = boxes
    .map((box) =>
      boxes.filter((other) => metersBetween(centreOf(box), centreOf(other)) < ONE_TOWN_METERS),
    )
    .sort((a, b) => b.length - a.length);
  return (
    town &&
    boundsOfRings(
      town.map(([west, south, east, north]) => [
        [west, south],
        [east, north],
      ]),
    )
  );
}
