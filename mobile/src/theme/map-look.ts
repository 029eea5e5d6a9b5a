import type { ZoneKind } from "@kvarter/core";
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
}

export function zonePaint({ scheme }: Palette, kind: ZoneKind, kerb: boolean): AreaPaint {
  const color = statusColor(scheme, kind);
  return { fill: faded(color, kerb ? 0.6 : 0.12), stroke: faded(color, 0.6), strokeWidth: 1 };
}

/** Drawn over the zone that the card is about. */
export function emphasisPaint({ scheme }: Palette, kind: ZoneKind): AreaPaint {
  const color = statusColor(scheme, kind);
  return { fill: faded(color, 0.1), stroke: color, strokeWidth: 2.5 };
}

export function accuracyPaint({ accent }: Palette): AreaPaint {
  return { fill: faded(accent, 0.16), stroke: faded(accent, 0.6), strokeWidth: 1 };
}
