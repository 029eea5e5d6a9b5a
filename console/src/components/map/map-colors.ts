import { ZONE_KINDS, type ZoneKind } from "@kvarter/core";
import { statusColor, type Tone } from "@kvarter/core/colors";
import type { ExpressionSpecification } from "maplibre-gl";
import { useScheme } from "@/services/preferences";

export function mapColor(token: Tone | "primary" | "primary-foreground") {
  const color = getComputedStyle(document.documentElement).getPropertyValue(`--color-${token}`);
  return color as `#${string}`;
}

export const kindColor = (kind: ZoneKind | "no_data") => statusColor(useScheme.getState(), kind);

/** Colours a feature by its `shownKind`. */
export function colorByKind(): ExpressionSpecification {
  const colors = [...ZONE_KINDS, "no_data" as const].map((kind) => [kind, kindColor(kind)]);
  return ["get", ["get", "shownKind"], ["literal", Object.fromEntries(colors)]];
}
