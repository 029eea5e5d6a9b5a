import { MAX_SIGN_LENGTH, type PostedSign } from "@kvarter/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Icon } from "@/components/icon";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { TextField } from "@/components/text-field";
import { useLargeText, useNarrow } from "@/hooks/use-screen-size";
import { TIGHT_TEXT_SCALE, space, typeface } from "@/theme/tokens";
import { updateSign } from "../store";
import { COMMON_LIMITS } from "../wordings";
import { CommonWordsSheet } from "./common-words-sheet";
import { OptionTile } from "./option-tile";

export function TextPanel({ sign }: { sign: PostedSign }) {
  const { t } = useTranslation("signs");
  const narrow = useNarrow();
  const largeText = useLargeText();
  const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), 2);
  const [browsing, setBrowsing] = useState(false);
  return (
    <>
      <Row role="group" aria-label={t("text.limit")} gap="xs" wrap>
        {COMMON_LIMITS.map((limit) => (
          <OptionTile
            key={limit}
            role="checkbox"
            label={limit}
            chosen={limit === sign.limit}
            onPress={() => updateSign({ limit: limit === sign.limit ? "" : limit })}
            style={largeText && styles.roomyLimit}
          >
            <Text variant={narrow ? "caption" : "note"} weight="semibold">
              {limit}
            </Text>
          </OptionTile>
        ))}
      </Row>
      <Row gap="sm" align="flex-start" wrap={largeText}>
        <Column fill={!largeText} style={largeText && styles.wholeRow}>
          <TextField
            multiline
            label={t("text.words")}
            placeholder={t("text.example")}
            hint={t("text.letters")}
            value={sign.words}
            onChangeText={(words) => updateSign({ words })}
            maxLength={MAX_SIGN_LENGTH}
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            style={[
              styles.field,
              {
                minHeight: fieldHeight(sign.words.split("\n").length, scale),
                maxHeight: fieldHeight(Infinity, scale),
              },
            ]}
          />
        </Column>
        <OptionTile
          label={t("text.common")}
          onPress={() => setBrowsing(true)}
          style={!largeText && styles.common}
        >
          <Icon name="list-outline" ink="accent" />
          <Text variant="caption" align="center" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
            {t("text.common")}
          </Text>
        </OptionTile>
      </Row>
      {browsing && <CommonWordsSheet sign={sign} onClose={() => setBrowsing(false)} />}
    </>
  );
}

/** A browser's field does not grow with its text by itself. */
const fieldHeight = (lines: number, scale = 1) =>
  Math.min(Math.max(lines, 2), 5) * typeface.body.lineHeight * scale + 2 * space.md;

const styles = StyleSheet.create({
  field: { textAlignVertical: "top" },
  // Large text would wrap each line of the sign if the button stood beside the field.
  wholeRow: { width: "100%" },
  roomyLimit: { minWidth: "30%", paddingHorizontal: space.sm, paddingVertical: space.xs },
  common: {
    flexGrow: 0,
    width: fieldHeight(2),
    minHeight: fieldHeight(2),
    marginTop: typeface.overline.lineHeight + space.sm,
  },
});
