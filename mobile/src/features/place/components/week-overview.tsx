import { wallClock, weekChart, weekdayOf } from "@kvarter/core";
import type { DayChart, Instant, Timeline } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Divider } from "@/components/card";
import { Section } from "@/components/section";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { usePhrases } from "@/hooks/use-phrases";
import { DayTrack, Ticks, underlineOf } from "@/shared/place/day-bar";
import { TIGHT_TEXT_SCALE, corner, space } from "@/theme/tokens";
import { usePalette } from "@/theme/use-palette";

const NAME_WIDTH = 44;

export function WeekOverview({ timeline, at }: { timeline: Timeline; at: Instant }) {
  const { t } = useTranslation("place");
  const { tones } = usePalette();
  const { day, minute } = wallClock(at);
  const { days, ticks, nextHoliday } = weekChart(timeline, day);
  const bands = [...days, nextHoliday].flatMap((chart) => chart?.bands ?? []);
  const underlines = new Set(bands.flatMap(({ terms }) => underlineOf(terms) ?? []));
  return (
    <Card testID="week">
      <Section overline={t("week.title")}>
        <Column gap="xs">
          {days.map((chart) => (
            <DayRow key={chart.day} chart={chart} needle={chart.day === day ? minute : undefined} />
          ))}
          <View style={styles.indented}>
            <Ticks minutes={ticks} />
          </View>
        </Column>
        {nextHoliday && (
          <>
            <Divider />
            <DayRow chart={nextHoliday} later />
          </>
        )}
        {[...underlines].map((tone) => (
          <Row key={tone} gap="sm">
            <View style={[styles.swatch, { backgroundColor: tones[tone].shape }]} />
            <Text variant="note" ink="quiet">
              {t(tone === "good" ? "week.freeMinutes" : "week.alsoLimited")}
            </Text>
          </Row>
        ))}
      </Section>
    </Card>
  );
}

function DayRow({ chart, needle, later }: { chart: DayChart; needle?: number; later?: boolean }) {
  const { t } = useTranslation("place");
  const phrases = usePhrases();
  const { day, holiday } = chart;
  return (
    <Column gap="xs">
      <Row gap="none">
        <Text
          variant="note"
          weight="semibold"
          ink={holiday ? "bad" : needle === undefined ? "quiet" : "main"}
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          style={styles.name}
        >
          {phrases.dayName(weekdayOf(day))}
        </Text>
        <Column fill>
          <DayTrack chart={chart} needle={needle} margins={2 * space.xxl + NAME_WIDTH} />
        </Column>
      </Row>
      {holiday && (
        <Text variant="caption" weight="regular" ink="quiet" style={styles.indented}>
          {t(later ? "week.nextHoliday" : "week.holiday", {
            name: phrases.names.holiday[holiday],
            date: phrases.dayAndMonth(day),
          })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { width: NAME_WIDTH },
  indented: { marginLeft: NAME_WIDTH },
  swatch: { width: space.lg, height: 3, borderRadius: corner.pill },
});
