import { ZONE_KINDS } from "@kvarter/core";
import type { ExpressionSpecification } from "maplibre-gl";
import { KIND_LOOK, type Tone } from "@/components/tones";

export function mapColor(token: Tone | "primary" | "primary-foreground") {
  const color = getComputedStyle(document.documentElement).getPropertyValue(`--color-${token}`);
  return color as `#${string}`;
}

/** Colours a feature by its `kind`. */
export function colorByKind(): ExpressionSpecification {
  const colors = ZONE_KINDS.map((kind) => [kind, mapColor(KIND_LOOK[kind].tone)]);
  return ["get", ["get", "kind"], ["literal", Object.fromEntries(colors)]];
}
