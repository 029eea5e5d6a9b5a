import { LABEL, type LatLng, type ZoneLabel } from "@kvarter/core";
import { memo } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { Text, useInk } from "@/components/text";
import { statusLook } from "@/theme/status-look";
import { corner, faded, size } from "@/theme/tokens";
import { paletteStyles, usePalette } from "@/theme/use-palette";
import type { Mark } from "./canvas/drawing";

export const PIN = { width: 32, height: 42 };
export const HALO_SIDE = 40;
export const CALLOUT_HEIGHT = LABEL.height + LABEL.stem;

/** Text on the map keeps its size, as the map's own names do. The card says the same, and scales. */
export const TermsLabel = memo(function TermsLabel({
  text,
  status,
  callout,
}: Pick<ZoneLabel, "text" | "status" | "callout">) {
  const styles = useSheet();
  const ink = statusLook[status].tone;
  const backgroundColor = useInk(ink);
  return (
    <View collapsable={false} style={callout && styles.callout}>
      <View style={styles.label}>
        <Text variant="note" weight="semibold" ink={ink} numberOfLines={1} allowFontScaling={false}>
          {text}
        </Text>
      </View>
      {callout && <View style={[styles.stem, { backgroundColor }]} />}
    </View>
  );
});

export const CarParkSign = memo(function CarParkSign() {
  const styles = useSheet();
  return (
    <View collapsable={false} style={styles.target}>
      <View style={styles.carPark}>
        <Text variant="note" weight="bold" ink="onAccent" allowFontScaling={false}>
          P
        </Text>
      </View>
    </View>
  );
});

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
    <View aria-hidden collapsable={false}>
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
  const square = (side: number, borderRadius: number) =>
    ({
      width: side,
      height: side,
      borderRadius,
      alignItems: "center",
      justifyContent: "center",
    }) as const;
  const solid = { borderColor: palette.onAccent, backgroundColor: palette.accent };
  return {
    label: {
      height: LABEL.height,
      justifyContent: "center",
      paddingHorizontal: LABEL.padding / 2,
      borderRadius: corner.pill,
      borderWidth: 1,
      borderColor: palette.firmOutline,
      backgroundColor: palette.card,
    },
    callout: { alignItems: "center" },
    stem: { width: 1.5, height: LABEL.stem },
    target: square(size.touch, 0),
    carPark: { ...square(24, corner.chip), ...solid, borderWidth: 1.5 },
    halo: { ...square(HALO_SIDE, corner.pill), backgroundColor: faded(palette.accent, 0.3) },
    dot: { ...square(HALO_SIDE / 2, corner.pill), ...solid, borderWidth: 3 },
  };
});
