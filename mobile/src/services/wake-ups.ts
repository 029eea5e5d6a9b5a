import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

// NetInfo would otherwise probe a third party's server to see whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Calls back when the app returns to the front or the network changes. These are only hints to try
 * again: NetInfo can say "offline" while our server is in reach, so it never blocks a request.
 */
export function onWakeUp(signal: AbortSignal, listener: () => void) {
  const foreground = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  // A new listener is first told the present state, which is no change.
  let reports = 0;
  const stopWatchingNetwork = NetInfo.addEventListener(() => {
    if (reports++ > 0) listener();
  });
  signal.addEventListener("abort", () => {
    foreground.remove();
    stopWatchingNetwork();
  });
}
