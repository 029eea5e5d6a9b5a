import { MINUTE_MS, clockText, wallClock, type Instant } from "@kvarter/core";
import { useEffect, useId } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop, Text } from "react-native-svg";
import { useShort } from "@/hooks/use-screen-size";
import { font, motion, roadside } from "@/theme/tokens";

/** On a short screen it leaves room for the first rows of the list. */
const SIDE = { full: 200, short: 128 };
/** Drawn around the hub, so that every mark is a distance and an angle. */
const frame = { width: "100%", height: "100%", viewBox: "-100 -100 200 200" };
const plate = { x: -100, y: -100, width: 200, height: 200, rx: 20 };
const DEGREES_PER_MINUTE = 0.5;

function pointAt(degrees: number, radius: number): [x: number, y: number] {
  const radians = (degrees * Math.PI) / 180;
  return [radius * Math.sin(radians), -radius * Math.cos(radians)];
}

function marks(count: number, innerRadius: number): string {
  return Array.from({ length: count }, (_, index) => {
    const degrees = (index * 360) / count;
    return `M${pointAt(degrees, innerRadius)}L${pointAt(degrees, 82)}`;
  }).join("");
}

function arc(from: number, sweep: number, radius: number): string {
  const flags = `0 ${Number(sweep > 180)} 1`;
  return `M${pointAt(from, radius)}A${radius},${radius} ${flags} ${pointAt(from + sweep, radius)}`;
}

const QUARTER_MARKS = marks(48, 77) + marks(24, 74);
const HOUR_MARKS = marks(12, 71);
const HOURS = Array.from({ length: 12 }, (_, index) => index + 1);
const lettering = { fontFamily: font.bold, textAnchor: "middle" } as const;

/** A Danish parking disc. The time up to `until` is shaded, if it is less than one turn. */
export function ParkingDisc({ time, until }: { time: Instant; until: Instant | null }) {
  const { t } = useTranslation("checklist");
  const sheen = useId();
  const side = SIDE[useShort() ? "short" : "full"];
  const degrees = (wallClock(time).minute * DEGREES_PER_MINUTE) % 360;
  const allowed = (((until ?? time) - time) / MINUTE_MS) * DEGREES_PER_MINUTE;
  return (
    <View
      accessible
      role="img"
      aria-label={t("disc.picture", { time: clockText(time) })}
      style={{ width: side, height: side }}
    >
      <Svg aria-hidden {...frame}>
        <Defs>
          <LinearGradient id={sheen} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={roadside.white} stopOpacity={0.16} />
            <Stop offset="0.6" stopColor={roadside.white} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect {...plate} fill={roadside.blue} />
        <Rect {...plate} fill={`url(#${sheen})`} />
        <Text {...lettering} x={-80} y={-71} fontSize={24} fill={roadside.white}>
          P
        </Text>
        <Circle cy={2} r={88} fill={roadside.black} opacity={0.25} />
        <Circle r={87} fill={roadside.white} />
        {allowed > 0 && allowed < 360 && (
          <Path d={`${arc(degrees, allowed, 82)}L0,0Z`} fill={roadside.blue} opacity={0.16} />
        )}
        <Path d={QUARTER_MARKS} stroke={roadside.black} strokeWidth={1} />
        <Path d={HOUR_MARKS} stroke={roadside.black} strokeWidth={2.5} />
        {HOURS.map((hour) => {
          const [x, y] = pointAt(hour * 30, 58);
          return (
            <Text key={hour} {...lettering} x={x} y={y + 5.8} fontSize={16} fill={roadside.black}>
              {hour}
            </Text>
          );
        })}
      </Svg>
      <Pointer degrees={degrees} />
    </View>
  );
}

function Pointer({ degrees }: { degrees: number }) {
  const turned = useSharedValue(degrees - 60);
  useEffect(() => turned.set(withSpring(degrees, motion.spring)), [turned, degrees]);
  const turning = useAnimatedStyle(() => ({ transform: [{ rotate: `${turned.get()}deg` }] }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, turning]}>
      <Svg aria-hidden {...frame}>
        <Path d="M0-83 5-68H1.3L4.5 16a4.5 4.5 0 0 1-9 0L-1.3-68H-5Z" fill={roadside.red} />
        <Circle r={9} fill={roadside.red} />
        <Circle r={3.5} fill={roadside.white} />
      </Svg>
    </Animated.View>
  );
}
