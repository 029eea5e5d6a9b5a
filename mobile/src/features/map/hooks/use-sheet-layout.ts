import { useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useSize } from "@/hooks/use-size";

export const HANDLE_HEIGHT = 20;

const USUAL_CARD_HEIGHT = 264;
/** The operator and the zone's name. */
const CARD_HEADING_HEIGHT = 52;
/** However tall the card is, this much of the map stays free to tap. The card scrolls instead. */
export const LEAST_MAP_HEIGHT = 76;

export type SheetLayout = ReturnType<typeof useSheetLayout>;

/** A line about places nearby follows its card by a moment. The sheet does not dip meanwhile. */
const SHRINK_AFTER_MS = 400;

function useSlowToShrink(height: number): number {
  const [held, setHeld] = useState(height);
  if (height > held) setHeld(height);
  useEffect(() => {
    if (height === held) return;
    const timer = setTimeout(setHeld, SHRINK_AFTER_MS, height);
    return () => clearTimeout(timer);
  }, [height, held]);
  return held;
}

/** The sheet is as tall as its card, within the `room` below the top bar, or folded to its heading. */
export function useSheetLayout(room: number) {
  const { fontScale } = useWindowDimensions();
  const [card, measureCard] = useSize({ width: 0, height: USUAL_CARD_HEIGHT });
  const wanted = HANDLE_HEIGHT + useSlowToShrink(card.height);
  const [folded, fold] = useState(false);

  const foldedHeight = HANDLE_HEIGHT + CARD_HEADING_HEIGHT * Math.min(fontScale, 2);
  const fitted = Math.min(wanted, room - LEAST_MAP_HEIGHT);
  const openHeight = Math.max(foldedHeight + 1, fitted);
  return {
    folded,
    fold,
    measureCard,
    foldedHeight,
    openHeight,
    overflows: wanted > openHeight,
    height: folded ? foldedHeight : openHeight,
  };
}
