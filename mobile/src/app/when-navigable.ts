import { navigator } from "./routes";

const isNavigable = () =>
  navigator.isReady() && navigator.getRootState()?.routeNames.includes("Tabs");

/** A server's answer or a tapped reminder can come before any page shows, or during onboarding. */
export function whenNavigable(navigate: () => void) {
  if (isNavigable()) return navigate();
  const stopWaiting = navigator.addListener("state", () => {
    if (!isNavigable()) return;
    stopWaiting();
    navigate();
  });
}
