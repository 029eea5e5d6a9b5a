import { boundsContain, metersBetween, viewBounds } from "@kvarter/core";
import type { MapView, Spot } from "@kvarter/core";
import { useEffectEvent, useLayoutEffect, useRef } from "react";
import { useCacheState } from "@/services/zone-cache/zone-cache";
import { aimCamera, showPoint } from "../camera-store";

const PIN_MARGIN_POINTS = 12;
const POSITION_MARGIN_POINTS = 36;
/** A position that moves this far at once has been found anew. */
const LEAP_METERS = 300;

/** Moves the map when the spot nears its edge, unless the driver has dragged it away on purpose. */
export function useKeepInView(view: MapView, spot: Spot | null) {
  const zonesKnown = useCacheState(({ coverage }) => coverage.state === "complete");
  const previous = useRef<Spot | null>(null);

  const follow = useEffectEvent((to: Spot, from: Spot | null) => {
    const pinned = to.accuracyMeters === undefined;
    const margin = pinned ? PIN_MARGIN_POINTS : POSITION_MARGIN_POINTS;
    const leaving = !boundsContain(viewBounds(view, -margin), to);
    const watched = pinned || (from !== null && boundsContain(viewBounds(view), from));
    const leapt = !pinned && (from === null || metersBetween(from, to) > LEAP_METERS);
    if (leapt) showPoint(to);
    else if (leaving && watched) aimCamera(to);
  });

  useLayoutEffect(() => {
    if (spot) follow(spot, previous.current);
    // The scale depends on the zone, so the position counts as new until the zones have come.
    previous.current = zonesKnown ? spot : null;
  }, [spot, view.height, zonesKnown]);
}
