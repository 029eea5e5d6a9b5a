import type { ShapeLook } from "@kvarter/core";
import { MAP_COLORS, statusColor } from "@kvarter/core/colors";
import type { MapStyleElement } from "react-native-maps";
import { faded, type Palette } from "./tokens";

/** Mutes Google's map, so that only the zones carry colour. */
export function googleMapStyle({ scheme }: Palette): MapStyleElement[] {
  const { land, street, mainRoad, green, water, name } = MAP_COLORS[scheme];
  const tint = (featureType: string, elementType: string, color: string) => {
    return { featureType, elementType, stylers: [{ color }] };
  };
  return [
    tint("all", "geometry", land),
    tint("road", "geometry", street),
    tint("road.highway", "geometry", mainRoad),
    tint("poi.park", "geometry", green),
    tint("water", "geometry", water),
    tint("all", "labels.text.fill", name),
    tint("all", "labels.text.stroke", land),
    { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
  ];
}

export interface AreaPaint {
  fill: string;
  stroke: string;
  strokeWidth: number;
  /** Its fill lies over the streets, where the map has a way to put others under them. */
  raised?: boolean;
}

/** For each of `PRICE_SHADES`. */
const PAID_FILLS = [0.06, 0.1, 0.145, 0.2];
const FILLS = { district: 0.12, lot: 0.32, kerb: 0.55 };
const FAINT_FILL = 0.06;

export function zonePaint({ scheme }: Palette, look: ShapeLook, faint = false): AreaPaint {
  const { size, shade } = look;
  const color = statusColor(scheme, look.color);
  const outline = { stroke: faded(color, size === "district" ? 0.6 : 0.9), strokeWidth: 1 };
  if (size !== "district") return { ...outline, fill: faded(color, FILLS[size]), raised: true };
  const fill = look.color === "paid" ? PAID_FILLS[shade]! : FILLS.district;
  return { ...outline, fill: faded(color, faint ? FAINT_FILL : fill) };
}

/** Drawn around the zone that the card is about. It has no fill, which would pass for a price. */
export function emphasisPaint({ scheme, text }: Palette, { color, size }: ShapeLook): AreaPaint {
  const stroke = size === "kerb" ? text.main : statusColor(scheme, color);
  return { fill: faded(stroke, 0), stroke, strokeWidth: size === "kerb" ? 1.5 : 2.5 };
}

/** A dot that says, from far out, that there is data here. */
export function overviewPaint({ tones: { accent } }: Palette): AreaPaint {
  return {
    fill: faded(accent.shape, 0.45),
    stroke: faded(accent.shape, 0.6),
    strokeWidth: 1,
    raised: true,
  };
}

export function accuracyPaint({ accent }: Palette): AreaPaint {
  return { fill: faded(accent, 0.16), stroke: faded(accent, 0.6), strokeWidth: 1 };
}
