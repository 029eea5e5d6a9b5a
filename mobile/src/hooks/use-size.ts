import { useState } from "react";
import { Dimensions, type LayoutChangeEvent } from "react-native";
import { size as sizes } from "@/theme/tokens";

export interface Size {
  width: number;
  height: number;
}

function pageSize(): Size {
  const { width, height } = Dimensions.get("window");
  return { width: Math.min(width, sizes.column), height: height - sizes.tabBar };
}

/** A view's size and its `onLayout`. Until it is measured, the guess stands in: a whole page. */
export function useSize(guess = pageSize()) {
  const [size, setSize] = useState(guess);
  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    // In a browser, a page that another one covers measures nothing.
    if (width > 0 && (width !== size.width || height !== size.height)) setSize({ width, height });
  }
  return [size, measure] as const;
}
