import { CommonActions, createNavigationContainerRef } from "@react-navigation/native";
import type { StackRoutes } from "./routes";

/** For navigating from outside a screen: a tapped reminder, a 401, a 403. */
export const navigator = createNavigationContainerRef<StackRoutes>();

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

/** Opens a page over whatever is showing. If it is open already, it keeps its `next`. */
export function openOnTop(page: "SignIn" | "Paywall") {
  whenNavigable(() => {
    if (navigator.getCurrentRoute()?.name !== page) navigator.navigate(page, {});
  });
}

/** Closes the pages above the tabs, apart from a sign-in that is under way. */
export function closePages() {
  if (!isNavigable()) return;
  const state = navigator.getRootState()!;
  const routes = state.routes.filter(({ name }) => name === "Tabs" || name === "SignIn");
  if (routes.length === state.routes.length) return;
  navigator.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
}
