import { navigator } from "./routes";

/** At launch, a server's answer or a tapped reminder can come before any page is showing. */
export function whenNavigable(navigate: () => void) {
  if (navigator.isReady()) return navigate();
  const stopWaiting = navigator.addListener("ready", () => {
    stopWaiting();
    navigate();
  });
}
