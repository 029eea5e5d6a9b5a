import { MAX_SIGN_LENGTH, type PostedSign } from "@kvarter/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/icon";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { TextField } from "@/components/text-field";
import { useNarrow } from "@/features/place/hooks/use-narrow";
import { size, space, typeface } from "@/theme/tokens";
import { amendSign } from "../store";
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
            onPress={() => amendSign({ limit: limit === sign.limit ? "" : limit })}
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
            onChangeText={(words) => amendSign({ words })}
            maxLength={MAX_SIGN_LENGTH}
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            style={styles.field}
          />
        </Column>
        <OptionTile
          label={t("text.common")}
          onPress={() => setBrowsing(true)}
          style={styles.common}
        >
          <Icon name="list-outline" ink="accent" />
          <Text variant="caption" align="center" maxFontSizeMultiplier={1.3}>
            {t("text.common")}
          </Text>
        </OptionTile>
      </Row>
      {browsing && <CommonWordsSheet sign={sign} onClose={() => setBrowsing(false)} />}
    </>
  );
}

const TWO_LINES = size.control + space.xl;

const styles = StyleSheet.create({
  field: { minHeight: TWO_LINES, maxHeight: 2 * TWO_LINES, textAlignVertical: "top" },
  common: {
    flexGrow: 0,
    width: TWO_LINES,
    minHeight: TWO_LINES,
    marginTop: typeface.overline.lineHeight + space.sm,
  },
});
