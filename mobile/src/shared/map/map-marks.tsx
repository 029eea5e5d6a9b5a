import type { LatLng } from "@kvarter/core";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { corner, faded } from "@/theme/tokens";
import { paletteStyles, usePalette } from "@/theme/use-palette";
import type { Mark } from "./canvas/drawing";

export const PIN = { width: 32, height: 42 };
export const HALO_SIDE = 40;

function PositionDot() {
  const styles = useSheet();
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

function Pin() {
  const { accent, onAccent } = usePalette();
  return (
    <View testID="pin" aria-hidden collapsable={false}>
      <Svg {...PIN}>
        <Path
          d="M16 41C12 32 2 26 2 16a14 14 0 0 1 28 0c0 10-10 16-14 25Z"
          fill={accent}
          stroke={onAccent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={16} cy={16} r={5} fill={onAccent} />
      </Svg>
    </View>
  );
}

const PLANTED_PIN = <Pin />;
const POSITION_DOT = <PositionDot />;

export function spotMarks(pin: LatLng | null, fix: LatLng | null = null): Mark[] {
  return [
    ...(fix ? [{ key: "position", point: fix, view: POSITION_DOT, zIndex: 3 }] : []),
    ...(pin
      ? [{ key: "pin", point: pin, view: PLANTED_PIN, zIndex: 4, standingHeight: PIN.height }]
      : []),
  ];
}

const useSheet = paletteStyles((palette) => {
  const circle = (side: number) => ({ width: side, height: side, borderRadius: corner.pill });
  return {
    halo: {
      ...circle(HALO_SIDE),
      alignItems: "center",
      justifyContent: "center",
      backgroundColor: faded(palette.accent, 0.3),
    },
    dot: {
      ...circle(HALO_SIDE / 2),
      borderWidth: 3,
      borderColor: palette.onAccent,
      backgroundColor: palette.accent,
    },
  };
});
