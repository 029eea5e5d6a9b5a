import type { LatLng } from "@kvarter/core";

export type PermissionState = "granted" | "denied" | "undetermined";

export interface Fix extends LatLng {
  accuracyMeters: number;
}

export interface PositionSource {
  permission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Reports each new position, and null when none can be had. Returns the way to stop. */
  watch(listener: (fix: Fix | null) => void): () => void;
}
