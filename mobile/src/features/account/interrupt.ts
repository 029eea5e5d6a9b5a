import { navigator } from "@/app/routes";

/** Opens a page over whatever is showing. At launch the server can answer before any page is. */
export function interruptWith(page: "SignIn" | "Paywall") {
  if (!navigator.isReady()) {
    const stopWaiting = navigator.addListener("ready", () => {
      stopWaiting();
      interruptWith(page);
    });
  } else if (navigator.getCurrentRoute()?.name !== page) {
    navigator.navigate(page, {});
  }
}
