import { centreOf, metersBetween, type Bounds } from "@kvarter/core";
import { useQuery } from "@tanstack/react-query";
import { minBy } from "es-toolkit";
import { send } from "./http";

const NEAR_METERS = 3000;

type PlaceNames = GeoJSON.FeatureCollection<GeoJSON.Point, { name: string; rank: string }>;

async function readDistricts() {
  const { features }: PlaceNames = await (await send("/map/layers/names", {})).json();
  return features
    .filter(({ properties }) => properties.rank === "district")
    .map(({ properties: { name }, geometry }) => {
      const [lng, lat] = geometry.coordinates as [number, number];
      return { name, lat, lng };
    });
}

/** The nearest of the districts that the map names, if one is near. */
export function useDistrictNear(bounds: Bounds): string | undefined {
  const districts = useQuery({
    queryKey: ["districts"],
    queryFn: readDistricts,
    staleTime: "static",
  });
  const centre = centreOf(bounds);
  const near = districts.data?.filter((district) => metersBetween(centre, district) < NEAR_METERS);
  return minBy(near ?? [], (district) => metersBetween(centre, district))?.name;
}
