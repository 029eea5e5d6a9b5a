import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TIGHT_TEXT_SCALE } from "@/theme/tokens";

/** Whether the screen is a small phone's, or large text has made it as good as one. */
export function useNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 360;
}

/** Whether the map and a full card cannot both have room. */
export function useShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return (height - top - bottom) / Math.sqrt(fontScale) < 600;
}

export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > TIGHT_TEXT_SCALE;
}
