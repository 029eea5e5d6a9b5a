import { useWindowDimensions } from "react-native";

/** Whether the screen is a small phone's, or large text has made it as good as one. */
export function useNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 360;
}
