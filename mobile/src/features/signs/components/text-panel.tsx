import { MAX_SIGN_LENGTH, type PostedSign } from "@kvarter/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/icon";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { TextField } from "@/components/text-field";
import { useNarrow } from "@/hooks/use-screen-size";
import { TIGHT_TEXT_SCALE, space, typeface } from "@/theme/tokens";
import { updateSign } from "../store";
import { COMMON_LIMITS } from "../wordings";
import { CommonWordsSheet } from "./common-words-sheet";
import { OptionTile } from "./option-tile";

export function TextPanel({ sign }: { sign: PostedSign }) {
  const { t } = useTranslation("signs");
  const narrow = useNarrow();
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
          >
            <Text variant={narrow ? "caption" : "note"} weight="semibold">
              {limit}
            </Text>
          </OptionTile>
        ))}
      </Row>
      <Row gap="sm" align="flex-start">
        <Column fill>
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
            style={[styles.field, { minHeight: fieldHeight(sign.words.split("\n").length) }]}
          />
        </Column>
        <OptionTile
          label={t("text.common")}
          onPress={() => setBrowsing(true)}
          style={styles.common}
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
const fieldHeight = (lines: number) =>
  Math.min(Math.max(lines, 2), 5) * typeface.body.lineHeight + 2 * space.md;

const styles = StyleSheet.create({
  field: { maxHeight: fieldHeight(Infinity), textAlignVertical: "top" },
  common: {
    flexGrow: 0,
    width: fieldHeight(2),
    minHeight: fieldHeight(2),
    marginTop: typeface.overline.lineHeight + space.sm,
  },
});
