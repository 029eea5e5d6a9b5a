import type { LatLng } from "@kvarter/core";
import type { Clock } from "@/services/clock";
import { devicePosition } from "@/services/device-position";
import type { PositionSource } from "@/services/position";
import { createStoredState } from "@/services/stored-state";

export interface Simulation {
  /** How far the app's clock runs ahead of the device's. */
  clockOffsetMs: number;
  position: "device" | "denied" | LatLng;
}

export const useSimulation = createStoredState<Simulation>("pretence", {
  clockOffsetMs: 0,
  position: "device",
});

export const simulatedClock: Clock = {
  now: () => Date.now() + useSimulation.getState().clockOffsetMs,
  onJump: (listener) =>
    useSimulation.subscribe((now, before) => {
      if (now.clockOffsetMs !== before.clockOffsetMs) listener();
    }),
};

function currentSource(): PositionSource {
  const { position } = useSimulation.getState();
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

export const simulatedPosition: PositionSource = {
  async permission() {
    // The map asks at launch, before the stored choice has been read.
    const { hasHydrated, onFinishHydration } = useSimulation.persist;
    if (!hasHydrated()) await new Promise(onFinishHydration);
    return currentSource().permission();
  },
  requestPermission: () => currentSource().requestPermission(),
  watch: (listener) => currentSource().watch(listener),
};
