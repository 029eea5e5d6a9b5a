import * as v from "valibot";
import { createState } from "../app-state";
import { services } from "../services";
import { createStoredState, orNull } from "../stored-state";

/** When the phone last caught up with the server's catalogue. */
export const useLastCheck = createStoredState("rules-checked", {
  belongsToPhone: true,
  fields: { checkedAt: orNull(v.pipe(v.number(), v.minValue(0), v.maxValue(2 ** 42))) },
});

/** Whether the latest try at that failed. */
export const useCheckFailed = createState({ failed: false }, { belongsToPhone: true });

export function noteCheck(caughtUp: boolean) {
  useCheckFailed.setState({ failed: !caughtUp });
  if (caughtUp) useLastCheck.setState({ checkedAt: services().clock.now() });
}
