import type { Spot } from "@kvarter/core";
import { useLayoutEffect, useState } from "react";
import { services } from "@/services/services";
import { useFocusedSpot } from "@/state/focus";
import { openPoleAt } from "../store";

/**
 * Where the pole stands. With neither a pin nor a position the page is opened for the middle of the
 * map, which gives way to the position if that arrives.
 */
export function usePoleSpot(openedFor: Spot) {
  const focused = useFocusedSpot();
  const [openedBlind] = useState(focused === null);
  useLayoutEffect(() => openPoleAt(openedFor, services().clock.now()), [openedFor]);
  return { spot: (openedBlind && focused) || openedFor, assumed: openedBlind && !focused };
}
