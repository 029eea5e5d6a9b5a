import { MAP_SCALES, boundsContain, drawnBounds, type MapView } from "@kvarter/core";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import type { Mark } from "@/shared/map/canvas/drawing";
import { placePin } from "@/state/focus";
import { useKeptSigns } from "@/state/kept-signs";
import { palettes, roadside, size } from "@/theme/tokens";

/** Tall enough for its plate to show above a pin on the same spot. */
export const SIGN_MARK = { width: size.touch, height: 72 };

const FURTHEST_SCALE = 4 * MAP_SCALES.nearby;

const { accent } = palettes.dark;

const SIGN = (
  <View aria-hidden collapsable={false}>
    <Svg {...SIGN_MARK}>
      <Rect x={20.5} y={26} width={3} height={44} fill={roadside.pole} />
      <Circle cx={22} cy={69} r={3} fill={accent} />
      <Rect
        x={6}
        y={2}
        width={32}
        height={25}
        rx={6}
        fill={roadside.white}
        stroke={accent}
        strokeWidth={3}
      />
      <Path
        d="M14 11h16M17 18h10"
        stroke={roadside.black}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </Svg>
  </View>
);

/** The driver's own signs. A tap on one brings up the card that offers it. */
export function useSignMarks(view: MapView): Mark[] {
  const { t } = useTranslation("parking");
  const { kept } = useKeptSigns();
  return useMemo(() => {
    if (view.metersPerPoint > FURTHEST_SCALE) return [];
    const bounds = drawnBounds(view);
    return kept
      .filter((sign) => boundsContain(bounds, sign))
      .map(({ lat, lng }) => ({
        key: `sign/${lat}/${lng}`,
        point: { lat, lng },
        view: SIGN,
        zIndex: 2,
        standingHeight: SIGN_MARK.height,
        action: { label: t("yourSign"), onPress: () => placePin({ lat, lng }) },
      }));
  }, [kept, view, t]);
}
