import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import { Pill } from "@/components/choice-pills";
import { Sheet } from "@/components/overlay";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import type { QuietLine, RankedLine } from "@/shared/place/card-line";
import { RankedNoticeLine } from "@/shared/place/ranked-line";
import { corner, size, space } from "@/theme/tokens";

/** The first `most` lines. A button beside the last counts the rest, and opens them all. */
export function RankedLines({ lines, most }: { lines: readonly RankedLine[]; most: number }) {
  const { t } = useTranslation("place");
  const [open, setOpen] = useState(false);
  const folded = lines.length - most;
  return (
    <>
      {lines.slice(0, most).map((line, index) => (
        // By position, so that a tap on the map changes a line's text and mounts nothing.
        <Row key={index} gap="sm" align="stretch">
          <Column fill>
            <RankedNoticeLine {...line} />
          </Column>
          {folded > 0 && index === most - 1 && (
            <Pill
              label={`+${folded}`}
              aria-label={t("more.open", { folded })}
              onPress={() => setOpen(true)}
              style={styles.more}
            />
          )}
        </Row>
      ))}
      {open && (
        <Sheet title={t("more.title")} onClose={() => setOpen(false)}>
          <Column gap="sm">
            {lines.map((line, index) => (
              <RankedNoticeLine
                key={index}
                {...line}
                onPress={() => {
                  setOpen(false);
                  line.onPress();
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}

export function QuietLines({ lines }: { lines: readonly QuietLine[] }) {
  if (lines.length === 0) return null;
  return (
    <Row wrap spread style={styles.quiet}>
      {lines.map(({ text, onPress }, index) =>
        onPress ? (
          <Pressable
            key={text}
            role="button"
            onPress={onPress}
            style={({ pressed }) => [styles.link, pressed && styles.pressed]}
          >
            <Text variant="caption" weight="regular" ink="quiet" style={styles.underlined}>
              {text}
            </Text>
          </Pressable>
        ) : (
          <Text key={index} variant="caption" weight="regular" ink="quiet">
            {text}
          </Text>
        ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  more: { borderRadius: corner.control },
  quiet: { rowGap: 0 },
  // Its target reaches into the gaps above and below.
  link: { minHeight: size.touch, marginVertical: -space.md, justifyContent: "center" },
  // Lavender is kept for the main action.
  underlined: { textDecorationLine: "underline" },
  pressed: { opacity: 0.7 },
});
