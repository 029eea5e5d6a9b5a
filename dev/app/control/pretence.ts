import type { LatLng } from "@kvarter/core";
import type { Clock } from "@/services/clock";
import { devicePosition } from "@/services/device-position";
import type { PositionSource } from "@/services/position";
import { createStoredState } from "@/services/stored-state";

export interface Pretence {
  /** How far the app's clock runs ahead of the device's. */
  clockOffsetMs: number;
  position: "device" | "denied" | LatLng;
}

export const usePretence = createStoredState<Pretence>("pretence", {
  clockOffsetMs: 0,
  position: "device",
});

export const chosenClock: Clock = {
  now: () => Date.now() + usePretence.getState().clockOffsetMs,
  onJump: (listener) =>
    usePretence.subscribe((now, before) => {
      if (now.clockOffsetMs !== before.clockOffsetMs) listener();
    }),
};

function currentSource(): PositionSource {
  const { position } = usePretence.getState();
  if (position === "device") return devicePosition;
  const permission = async () => (position === "denied" ? position : "granted");
  return {
    permission,
    requestPermission: permission,
    watch(listener) {
      listener(position === "denied" ? null : { ...position, accuracyMeters: 8 });
      return () => {};
    },
  };
}

export const chosenPosition: PositionSource = {
  async permission() {
    // The map asks at launch, before the stored choice has been read.
    const { hasHydrated, onFinishHydration } = usePretence.persist;
    if (!hasHydrated()) await new Promise(onFinishHydration);
    return currentSource().permission();
  },
  requestPermission: () => currentSource().requestPermission(),
  watch: (listener) => currentSource().watch(listener),
};
