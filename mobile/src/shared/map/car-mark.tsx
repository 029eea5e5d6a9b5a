import { MAP_SCALES, centreOf, toScreen, type LatLng } from "@kvarter/core";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { palettes, roadside, size } from "@/theme/tokens";
import { viewThrough, type Camera, type Frame, type Mark } from "./canvas/drawing";

/** Keeps both marks clear of the edges, and of what floats along them. */
const MARGIN_POINTS = 56;

const CAR_SHAPE =
  "M15.5 19.5l1.5-4a1.5 1.5 0 0 1 1.4-1h7.2a1.5 1.5 0 0 1 1.4 1l1.5 4 1.5 1.5v8h-3v-2H17v2h-3v-8Z";

const { shape: green } = palettes.dark.tones.good;

const CAR = (
  <View aria-hidden collapsable={false}>
    <Svg width={size.touch} height={size.touch} viewBox="0 0 44 44">
      <Circle cx={22} cy={22} r={16} fill={green} stroke={roadside.white} strokeWidth={2} />
      <Path d={CAR_SHAPE} fill={roadside.black} />
      <Path d="M17.5 19.5l1.2-3.3h6.6l1.2 3.3Z" fill={green} />
      <Circle cx={17.5} cy={23.5} r={1.3} fill={green} />
      <Circle cx={26.5} cy={23.5} r={1.3} fill={green} />
    </Svg>
  </View>
);

export function carMark({ lat, lng }: LatLng, action?: Mark["action"]): Mark {
  return { key: "car", point: { lat, lng }, view: CAR, zIndex: 4, action };
}

/** As close as the map can go with both points in view. */
export function cameraForBoth(one: LatLng, other: LatLng, frame: Frame): Camera {
  const centre = centreOf([one.lng, one.lat, other.lng, other.lat]);
  const view = viewThrough(frame, { centre, metersPerPoint: 1 });
  const [from, to] = [toScreen(view, one), toScreen(view, other)];
  const scale = (meters: number, points: number) =>
    Math.abs(meters) / Math.max(points - 2 * MARGIN_POINTS, MARGIN_POINTS);
  const fitting = Math.max(scale(from.x - to.x, view.width), scale(from.y - to.y, view.height));
  return { centre, metersPerPoint: Math.max(fitting, MAP_SCALES.lot) };
}
