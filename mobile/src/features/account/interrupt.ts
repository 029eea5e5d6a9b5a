import { navigator } from "@/app/routes";
import { whenNavigable } from "@/app/when-navigable";

/** Opens a page over whatever is showing. If it is open already, it keeps its `next`. */
export function interruptWith(page: "SignIn" | "Paywall") {
  whenNavigable(() => {
    if (navigator.getCurrentRoute()?.name !== page) navigator.navigate(page, {});
  });
}
