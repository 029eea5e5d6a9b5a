import { useWindowDimensions } from "react-native";
import { TIGHT_TEXT_SCALE } from "@/theme/tokens";

/** Whether the screen is a small phone's, or large text has made it as good as one. */
export function useNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 360;
}

export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > TIGHT_TEXT_SCALE;
}
