import {
  MAP_SCALES,
  boundsContain,
  isPin,
  metersBetween,
  movedBy,
  viewBounds,
} from "@kvarter/core";
import type { MapView, Spot } from "@kvarter/core";
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from "react";
import { GLIDE_MS } from "@/shared/map/canvas/drawing";
import { PIN } from "@/shared/map/map-marks";
import { useSpotDownload } from "@/state/surroundings";
import { aimCamera, presentScale, scaleAt } from "../camera-store";

const PIN_MARGIN_POINTS = PIN.height / 2 + 12;
const POSITION_MARGIN_POINTS = 36;
/** A pin this far out of view may just have been covered by its card. */
const CARD_GROWTH_POINTS = 240;
/** A position that moves this far at once has been found anew. */
const LEAP_METERS = 300;

/** The middle of the spot's mark. A pin stands above its point. */
const markOf = (spot: Spot, metersPerPoint: number) =>
  isPin(spot) ? movedBy(spot, 0, (PIN.height / 2) * metersPerPoint) : spot;

const centreOn = (spot: Spot, scale: number) => aimCamera(markOf(spot, scale), scale);

/**
 * Moves the map when the spot nears its edge, unless the driver has dragged it away on purpose.
 * When a stay is chosen, it steps back to show the places that are compared.
 */
export function useKeepInView(
  view: MapView,
  spot: Spot | null,
  { comparing, folded }: Record<"comparing" | "folded", boolean>,
) {
  const zonesKnown = useSpotDownload(spot) === "complete";
  const previous = useRef<Spot | null>(null);

  const follow = useEffectEvent((to: Spot, from: Spot | null) => {
    const margin = isPin(to) ? PIN_MARGIN_POINTS : POSITION_MARGIN_POINTS;
    const leaving = !boundsContain(viewBounds(view, -margin), markOf(to, view.metersPerPoint));
    if (isPin(to)) {
      // A pin that lands out of view was sent from the card, perhaps to a kerb too small to see.
      const sent = to !== from && !boundsContain(viewBounds(view), to);
      const closer = sent && scaleAt(to) < MAP_SCALES.district ? scaleAt(to) : Infinity;
      const covered = !folded && boundsContain(viewBounds(view, CARD_GROWTH_POINTS), to);
      if (leaving && (to !== from || covered)) centreOn(to, Math.min(presentScale(), closer));
    } else if (from === null || metersBetween(from, to) > LEAP_METERS) {
      centreOn(to, comparing ? MAP_SCALES.nearby : scaleAt(to));
    } else if (leaving && boundsContain(viewBounds(view), from)) aimCamera(to);
  });

  useLayoutEffect(() => {
    if (spot) follow(spot, previous.current);
    // The scale depends on the zone, so the position counts as new until the zones have come.
    previous.current = zonesKnown ? spot : null;
  }, [spot, view.height, zonesKnown]);

  // When the card changes height, the map tells only afterwards which ground is left in view.
  const lookAgain = useEffectEvent(() => spot && follow(spot, spot));
  useEffect(() => {
    const timer = setTimeout(lookAgain, 1.5 * GLIDE_MS);
    return () => clearTimeout(timer);
  }, [view.height]);

  const stepBack = useEffectEvent(() => spot && centreOn(spot, MAP_SCALES.nearby));
  useEffect(() => {
    if (comparing) stepBack();
  }, [comparing]);
}
