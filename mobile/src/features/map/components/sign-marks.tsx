import { MAP_SCALES, boundsContain, drawnBounds, metersBetween, type MapView } from "@kvarter/core";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { useSteady } from "@/hooks/use-steady";
import type { Mark } from "@/shared/map/canvas/drawing";
import { placePin } from "@/state/focus";
import { useKeptSigns } from "@/state/kept-signs";
import { palettes, roadside, size } from "@/theme/tokens";

/** Tall enough for its plate to show above a pin on the same spot. */
export const SIGN_MARK = { width: size.touch, height: 72 };

const FURTHEST_SCALE = 4 * MAP_SCALES.nearby;
/** Each mark is a view that moves with the map, and more would hide the streets anyway. */
const MOST_MARKS = 20;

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

/** A mark's key says where it stands. */
const alike = (a: Mark, b: Mark) => a.action?.label === b.action?.label;

/** The driver's own signs nearest the middle of the map. A tap on one brings up its card. */
export function useSignMarks(view: MapView): Mark[] {
  const { t } = useTranslation("parking");
  const { kept } = useKeptSigns();
  const marks = useMemo((): Mark[] => {
    if (view.metersPerPoint > FURTHEST_SCALE) return [];
    const bounds = drawnBounds(view);
    return kept
      .filter((sign) => boundsContain(bounds, sign))
      .sort((a, b) => metersBetween(view.centre, a) - metersBetween(view.centre, b))
      .slice(0, MOST_MARKS)
      .map(({ lat, lng }) => ({
        key: `sign/${lat}/${lng}`,
        point: { lat, lng },
        view: SIGN,
        zIndex: 2,
        standingHeight: SIGN_MARK.height,
        action: { label: t("yourSign"), onPress: () => placePin({ lat, lng }) },
      }));
  }, [kept, view, t]);
  return useSteady(marks, alike);
}
