import { HOUR_PRINTS, hoursProblem, type HourPrint, type PostedSign } from "@kvarter/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { Column, Row } from "@/components/stack";
import { Text, useInk } from "@/components/text";
import { TextField } from "@/components/text-field";
import { useLargeText, useNarrow } from "@/hooks/use-screen-size";
import { space } from "@/theme/tokens";
import { updateSign } from "../store";
import { COMMON_HOURS } from "../wordings";
import { OptionTile } from "./option-tile";

const LONGEST_HOURS = 40;

export function HoursPanel({ sign: { hours } }: { sign: PostedSign }) {
  return (
    <Row wrap gap="sm" align="flex-start">
      {HOUR_PRINTS.map((print) => (
        <HoursField
          key={print}
          print={print}
          typed={hours[print]}
          onChange={(typed) => updateSign({ hours: { ...hours, [print]: typed } })}
        />
      ))}
    </Row>
  );
}

interface HoursFieldProps {
  print: HourPrint;
  typed: string;
  onChange(typed: string): void;
}

function HoursField({ print, typed, onChange }: HoursFieldProps) {
  const { t } = useTranslation("signs");
  const [typing, setTyping] = useState(false);
  const ink = print === "red" ? "bad" : "main";
  const color = useInk(ink);
  const offered = COMMON_HOURS[print].slice(0, useNarrow() ? 1 : 2);
  const largeText = useLargeText();
  const problem = hoursProblem(typed, print);
  const tooEarly = typing && problem === "unfinished";
  return (
    <Column fill gap="sm" style={largeText && styles.ownRow}>
      <TextField
        mono
        label={t(`hours.${print}`)}
        hint={t(`hours.days.${print}`)}
        error={problem && !tooEarly ? t(`hours.problem.${problem}`) : undefined}
        value={typed}
        onChangeText={onChange}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        // Each platform's smallest keypad that has a dash, a full stop and a space.
        keyboardType={Platform.select({ ios: "numbers-and-punctuation", android: "phone-pad" })}
        maxLength={LONGEST_HOURS}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        style={[styles.field, { color }]}
      />
      <Row gap="xs" wrap>
        {offered.map((common) => (
          <OptionTile
            key={common}
            role="checkbox"
            label={`${t(`hours.${print}`)} ${common}`}
            chosen={common === typed}
            onPress={() => onChange(common === typed ? "" : common)}
          >
            <Text variant="caption" weight="semibold" ink={ink}>
              {print === "bracketed" ? `(${common})` : common}
            </Text>
          </OptionTile>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  ownRow: { minWidth: "100%" },
  field: { paddingHorizontal: space.xs, textAlign: "center" },
});
