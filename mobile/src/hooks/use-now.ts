import { MINUTE_MS, type Instant } from "@kvarter/core";
import { useCallback, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { services } from "@/services/services";

/** The time, rounded down to a step. The caller renders again each time that it moves on. */
export function useNow(stepMs = MINUTE_MS): Instant {
  const { clock } = services();
  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      const tick = () => {
        clearTimeout(timer);
        timer = setTimeout(tick, stepMs - (clock.now() % stepMs));
        notify();
      };
      tick();
      // Timers sleep while the app is in the background.
      const foreground = AppState.addEventListener("change", tick);
      const stopListening = clock.onJump(tick);
      return () => {
        clearTimeout(timer);
        foreground.remove();
        stopListening();
      };
    },
    [clock, stepMs],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(clock.now() / stepMs) * stepMs);
}
