import * as v from "valibot";
import type { Clock } from "@/services/clock";
import { devicePosition } from "@/services/device-position";
import type { PositionSource } from "@/services/position";
import { createStoredState } from "@/services/stored-state";

// Stored under the name that the first release gave it.
export const useSimulation = createStoredState("pretence", {
  belongsToPhone: true,
  fields: {
    /** How far the app's clock runs ahead of the device's. */
    clockOffsetMs: v.fallback(v.number(), 0),
    position: v.fallback(
      v.union([v.picklist(["device", "denied"]), v.object({ lat: v.number(), lng: v.number() })]),
      "device",
    ),
  },
});

export type Simulation = ReturnType<typeof useSimulation.getState>;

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
