import { DAY_MINUTES, dayChart, wallClock } from "@kvarter/core";
import type { DayChart, Instant, Terms, Timeline } from "@kvarter/core";
import { bandFill } from "@kvarter/core/colors";
import { memo } from "react";
import { View, useWindowDimensions } from "react-native";
import { Icon } from "@/components/icon";
import { Text } from "@/components/text";
import { statusLook } from "@/theme/status-look";
import { TIGHT_TEXT_SCALE, corner, size, space, typeface, type ToneName } from "@/theme/tokens";
import { paletteStyles, usePalette } from "@/theme/use-palette";
import { usePhrases } from "@/hooks/use-phrases";

/** The widest that a caption's letters run on average. Measuring would cost a second render. */
const LETTER_WIDTH = 6.4;
const ICON_LETTERS = 2.5;
const TICK_WIDTH = 56;

const share = (minutes: number) => `${(minutes / DAY_MINUTES) * 100}%` as const;

interface DayBarProps {
  timeline: Timeline;
  at: Instant;
  /** How much of the screen's width lies to each side of the bar. By default, as in a card. */
  inset?: number;
}

/** The day of `at` from midnight to midnight, with a needle at that time. */
export const DayBar = memo(function DayBar({ timeline, at, inset = space.xxl }: DayBarProps) {
  const { day, minute } = wallClock(at);
  const chart = dayChart(timeline, day);
  return (
    <View style={useSheet().bar}>
      <DayTrack chart={chart} needle={minute} margins={2 * inset} />
      <Ticks minutes={chart.ticks} />
    </View>
  );
});

export function Ticks({ minutes }: { minutes: readonly number[] }) {
  return (
    <View aria-hidden style={useSheet().ticks}>
      {minutes.map((minute, index) => (
        <Tick key={index} minute={minute} />
      ))}
    </View>
  );
}

const Tick = memo(function Tick({ minute }: { minute: number }) {
  return (
    <Text
      variant="caption"
      weight="mono"
      ink="quiet"
      align="center"
      maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
      style={[useSheet().tick, { left: share(minute) }]}
    >
      {usePhrases().tick(minute)}
    </Text>
  );
});

/** What a paid band's colour leaves unsaid: that it also has a limit, or free minutes. */
export function underlineOf({ priceRule, maxMinutes, freeMinutes }: Terms): ToneName | null {
  if (priceRule && maxMinutes !== null) return "caution";
  return freeMinutes > 0 ? "good" : null;
}

interface DayTrackProps {
  chart: DayChart;
  needle?: number;
  /** The width of the screen that the track does not get. */
  margins: number;
}

export function DayTrack({ chart, needle, margins }: DayTrackProps) {
  const styles = useSheet();
  const palette = usePalette();
  const phrases = usePhrases();
  const { width, fontScale } = useWindowDimensions();
  const letterWidth = LETTER_WIDTH * Math.min(fontScale, TIGHT_TEXT_SCALE);
  const minutesPerLetter = (DAY_MINUTES * letterWidth) / (Math.min(width, size.column) - margins);
  const bands = chart.bands.map((band) => {
    const minutes = band.endMinute - band.startMinute;
    const fits = (letters: number) => (letters + 1) * minutesPerLetter <= minutes;
    const label = phrases.bandLabels(band.terms).find(({ length }) => fits(length));
    const letters = label?.length ?? (fits(ICON_LETTERS) ? ICON_LETTERS : 0);
    const fromNeedle = Math.abs(band.startMinute + minutes / 2 - (needle ?? Infinity));
    const crossed = letters > 0 && fromNeedle < ((letters + 1) / 2) * minutesPerLetter;
    return { ...band, label, letters, crossed, underline: underlineOf(band.terms) };
  });
  return (
    <View accessible role="img" aria-label={phrases.dayChart(chart)} style={styles.track}>
      {bands.map(({ label, underline, ...band }, index) => (
        <View
          key={index}
          style={[
            styles.band,
            {
              left: share(band.startMinute),
              right: share(DAY_MINUTES - band.endMinute),
              backgroundColor: bandFill(palette.scheme, band),
            },
          ]}
        >
          {label ? (
            <Text
              variant="caption"
              weight="semibold"
              numberOfLines={1}
              maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            >
              {label}
            </Text>
          ) : (
            band.letters > 0 && <Icon name={statusLook[band.terms.status].icon} size={14} />
          )}
          {underline && (
            <View style={[styles.underline, { backgroundColor: palette.tones[underline].shape }]} />
          )}
        </View>
      ))}
      {needle !== undefined && (
        <View
          style={[
            styles.needle,
            bands.some(({ crossed }) => crossed) && styles.parted,
            { left: share(needle) },
          ]}
        />
      )}
    </View>
  );
}

const useSheet = paletteStyles((palette) => ({
  bar: { paddingTop: space.xs },
  track: { height: 28 },
  band: {
    position: "absolute",
    height: "100%",
    marginHorizontal: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.chip,
    overflow: "hidden",
  },
  underline: { position: "absolute", left: 0, right: 0, bottom: 0, height: 3 },
  needle: {
    position: "absolute",
    top: -space.xs,
    bottom: -space.xs,
    width: 2,
    marginLeft: -1,
    backgroundColor: palette.text.main,
  },
  // The needle leaves a gap for a label that it would strike through.
  parted: {
    backgroundColor: "transparent",
    borderColor: palette.text.main,
    borderTopWidth: 10,
    borderBottomWidth: 10,
  },
  ticks: { height: typeface.caption.lineHeight, marginTop: space.xs },
  tick: { position: "absolute", width: TICK_WIDTH, marginLeft: -TICK_WIDTH / 2 },
}));
