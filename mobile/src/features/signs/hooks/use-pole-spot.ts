import type { Spot } from "@kvarter/core";
import { useLayoutEffect, useState } from "react";
import { useFocusedSpot } from "@/features/map/focus-store";
import { services } from "@/services/services";
import { walkUpTo } from "../store";

/**
 * Where the pole stands. With neither a pin nor a position the page is opened for the middle of the
 * map, which gives way to the position if that arrives.
 */
export function usePoleSpot(openedFor: Spot) {
  const focused = useFocusedSpot();
  const [openedBlind] = useState(focused === null);
  useLayoutEffect(() => walkUpTo(openedFor, services().clock.now()), [openedFor]);
  return { spot: (openedBlind && focused) || openedFor, assumed: openedBlind && !focused };
}
