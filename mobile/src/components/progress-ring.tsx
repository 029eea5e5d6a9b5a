import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import Svg, { Circle } from "react-native-svg";
import type { ToneName } from "@/theme/tokens";
import { usePalette } from "@/theme/use-palette";
import { Column } from "./stack";

const STROKE = 14;
/** What fits inside a card on the narrowest phone. */
const WIDEST = 250;

interface ProgressRingProps {
  /** From 0 to 1, clockwise from the top. */
  share: number;
  tone: ToneName;
  diameter?: number;
  children: ReactNode;
}

export function ProgressRing({ share, tone, diameter = 168, children }: ProgressRingProps) {
  const { track, tones } = usePalette();
  const side = Math.min(diameter * Math.max(1, useWindowDimensions().fontScale), WIDEST);
  const centre = side / 2;
  const circle = {
    cx: centre,
    cy: centre,
    r: centre - STROKE / 2,
    strokeWidth: STROKE,
    fill: "none",
  };
  const length = 2 * Math.PI * circle.r;
  return (
    <Column
      gap="xs"
      align="center"
      style={{ width: side, height: side, justifyContent: "center", alignSelf: "center" }}
    >
      <Svg aria-hidden width={side} height={side} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={track} />
        {share > 0 && (
          <Circle
            {...circle}
            stroke={tones[tone].shape}
            strokeLinecap="round"
            strokeDasharray={[length * Math.min(share, 1), length]}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
      {children}
    </Column>
  );
}
