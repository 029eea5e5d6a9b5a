import type { Position } from "@kvarter/core";
import { memo } from "react";
import { Polygon } from "react-native-maps";
import type { Area } from "./drawing";

/** A step is about a centimetre. */
const STEPS_PER_DEGREE = 1e7;

const coordinateOf = ([longitude, latitude]: Position) => ({ latitude, longitude });

/** On a return to the map, Android draws each polygon as it first was, so a new look is a new polygon. */
function keyOf({ key, rings, ...paint }: Area) {
  const checksum = rings
    .flat(2)
    .reduce((sum, degrees) => (Math.imul(sum, 31) + degrees * STEPS_PER_DEGREE) | 0, 0);
  return `${key}/${Object.values(paint)}/${checksum}`;
}

export const NativeAreas = memo(function NativeAreas({
  areas,
  layer,
}: {
  areas: Area[];
  layer: number;
}) {
  return areas.map((area) => <NativeArea {...area} key={keyOf(area)} layer={layer} />);
});

const NativeArea = memo(function NativeArea(area: Omit<Area, "key"> & { layer: number }) {
  const [outline = [], ...holes] = area.rings.map((ring) => ring.map(coordinateOf));
  return (
    <Polygon
      // A tappable shape would swallow the tap.
      tappable={false}
      coordinates={outline}
      holes={holes}
      fillColor={area.fill}
      strokeColor={area.stroke}
      strokeWidth={area.strokeWidth}
      zIndex={area.layer}
    />
  );
});
