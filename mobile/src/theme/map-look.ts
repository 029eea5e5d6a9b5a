import type { ZoneKind } from "@kvarter/core";
import type { MapStyleElement } from "react-native-maps";
import { statusLook } from "./status-look";
import { faded, type Palette } from "./tokens";

export const ground = {
  dark: { land: "#131519", block: "#20232A", park: "#13251D", water: "#050B16" },
  light: { land: "#FAFBFD", block: "#E7EAF0", park: "#D7EADB", water: "#C9DCF3" },
};

/** Mutes Google's map, so that only the zones carry colour. */
export function googleMapStyle({ scheme, text }: Palette): MapStyleElement[] {
  const { land, block, park, water } = ground[scheme];
  const tint = (featureType: string, elementType: string, color: string) => {
    return { featureType, elementType, stylers: [{ color }] };
  };
  return [
    tint("all", "geometry", block),
    tint("road", "geometry", land),
    tint("poi.park", "geometry", park),
    tint("water", "geometry", water),
    tint("all", "labels.text.fill", text.quiet),
    tint("all", "labels.text.stroke", land),
    { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
  ];
}

export interface AreaPaint {
  fill: string;
  stroke: string;
  strokeWidth: number;
}

export function zonePaint({ tones }: Palette, kind: ZoneKind, kerb: boolean): AreaPaint {
  const color = tones[statusLook[kind].tone].shape;
  return { fill: faded(color, kerb ? 0.6 : 0.12), stroke: faded(color, 0.6), strokeWidth: 1 };
}

/** Drawn over the zone that the card is about. */
export function emphasisPaint({ tones }: Palette, kind: ZoneKind): AreaPaint {
  const color = tones[statusLook[kind].tone].shape;
  return { fill: faded(color, 0.1), stroke: color, strokeWidth: 2.5 };
}

export function accuracyPaint({ accent }: Palette): AreaPaint {
  return { fill: faded(accent, 0.16), stroke: faded(accent, 0.6), strokeWidth: 1 };
}
