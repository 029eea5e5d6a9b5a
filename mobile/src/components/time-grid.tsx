import {
  holidayOn,
  instantAt,
  calendarDate,
  textOfMinute,
  wallClock,
  weekdayOf,
} from "@kvarter/core";
import type { CalendarDay, Instant } from "@kvarter/core";
import { clamp } from "es-toolkit/math";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View, useWindowDimensions } from "react-native";
import { usePhrases } from "@/hooks/use-phrases";
import { TIGHT_TEXT_SCALE, corner, size, space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";
import { Column, Row } from "./stack";
import { Text, type Ink } from "./text";

export interface TimeRange {
  min: Instant;
  max: Instant;
  stepMinutes?: 5 | 15;
}

interface TimeGridProps extends TimeRange {
  value: Instant;
  /** Nothing is chosen yet, and `value` gives what a first tap leaves open. */
  blank?: boolean;
  onChange(at: Instant): void;
}

const count = (length: number) => Array.from({ length }, (_, index) => index);

/** A calendar, hours and minutes in Copenhagen, wherever the phone's own clock is set. */
export function TimeGrid({ value, blank, min, max, stepMinutes = 15, onChange }: TimeGridProps) {
  const styles = useSheet();
  const { t } = useTranslation("place");
  const phrases = usePhrases();
  const narrow = useWindowDimensions().width < 7 * size.touch + 2 * space.xl;
  const { day, minute } = wallClock(value);
  const hourStart = minute - (minute % 60);
  const stepStart = minute - (minute % stepMinutes);

  /** A choice that stands for a stretch of a day, and moves the time to `target` on that day. */
  const choice = (on: CalendarDay, start: number, minutes: number, target: number) => ({
    chosen: !blank && on === day && minute >= start && minute < start + minutes,
    disabled: instantAt(on, start + minutes) <= min || instantAt(on, start) > max,
    onPress: () => onChange(clamp(instantAt(on, target), min, max)),
  });

  const [firstDay, lastDay] = [wallClock(min).day, wallClock(max).day];
  const monday = firstDay - weekdayOf(firstDay) + 1;
  const days = count(lastDay + 8 - weekdayOf(lastDay) - monday).map((offset) => monday + offset);

  return (
    <Column gap="sm" style={narrow && styles.wide}>
      {firstDay < lastDay && (
        <Grid label={t("picker.day")}>
          {days.slice(0, 7).map((each) => (
            <Text
              key={`name ${each}`}
              aria-hidden
              variant="caption"
              ink="quiet"
              align="center"
              maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
              style={styles.weekday}
            >
              {phrases.dayName(weekdayOf(each))}
            </Text>
          ))}
          {days.map((each) => (
            <Cell
              key={each}
              columns={7}
              text={String(calendarDate(each).dayOfMonth)}
              label={phrases.date(each, "wide")}
              ink={holidayOn(each) || weekdayOf(each) === 7 ? "bad" : "main"}
              {...choice(each, 0, 24 * 60, stepStart)}
            />
          ))}
        </Grid>
      )}
      <Grid label={t("picker.hour")}>
        {count(24).map((hour) => (
          <Cell
            key={hour}
            columns={6}
            text={phrases.tick(hour * 60)}
            {...choice(day, hour * 60, 60, hour * 60 + (stepStart % 60))}
          />
        ))}
      </Grid>
      <Grid label={t("picker.minute")}>
        {count(60 / stepMinutes).map((step) => {
          const start = hourStart + step * stepMinutes;
          return (
            <Cell
              key={step}
              columns={4}
              text={textOfMinute(start)}
              {...choice(day, start, stepMinutes, start)}
              chosen={!blank && start === minute}
            />
          );
        })}
      </Grid>
    </Column>
  );
}

function Grid({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Row role="radiogroup" aria-label={label} gap="none" wrap style={useSheet().grid}>
      {children}
    </Row>
  );
}

interface CellProps {
  columns: number;
  text: string;
  label?: string;
  ink?: Ink;
  chosen: boolean;
  disabled: boolean;
  onPress(): void;
}

function Cell({ columns, text, label = text, ink, chosen, disabled, onPress }: CellProps) {
  const styles = useSheet();
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      disabled={disabled}
      onPress={onPress}
      style={[styles.cell, { width: columnWidth(columns) }, disabled && styles.disabled]}
    >
      {({ pressed }) => (
        <View style={[styles.face, pressed && styles.pressed, chosen && styles.chosen]}>
          <Text
            variant="mono"
            ink={chosen ? "onAccent" : ink}
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          >
            {text}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

/** A hair under an equal share, so that rounding never wraps the last column. */
const columnWidth = (columns: number) => `${99.9 / columns}%` as const;

const useSheet = paletteStyles((palette) => ({
  // Into the sheet's margins, so that seven days each have room for a thumb.
  wide: { marginHorizontal: -space.lg },
  grid: { borderRadius: corner.card, backgroundColor: palette.track },
  weekday: { width: columnWidth(7), paddingTop: space.sm },
  cell: { height: size.touch, padding: space.xs },
  face: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: corner.pill },
  pressed: { backgroundColor: palette.tones.accent.fill },
  chosen: { backgroundColor: palette.accent },
  disabled: { opacity: 0.3 },
}));
