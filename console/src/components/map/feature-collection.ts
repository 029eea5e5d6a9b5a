export function featureCollection<Item>(
  items: readonly Item[],
  describe: (item: Item) => Pick<GeoJSON.Feature, "geometry" | "properties">,
): GeoJSON.FeatureCollection {
  return {
    type: "FeatureCollection",
    features: items.map((item) => ({ type: "Feature", ...describe(item) })),
  };
}
