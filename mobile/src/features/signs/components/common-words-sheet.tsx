import { bareSign, plateLines, withoutLine, type PostedSign } from "@kvarter/core";
import { once } from "es-toolkit/function";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/button";
import { Icon } from "@/components/icon";
import { Sheet } from "@/components/overlay";
import { Column } from "@/components/stack";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { usePhrases } from "@/hooks/use-phrases";
import { size, space } from "@/theme/tokens";
import { updateSign } from "../store";
import { COMMON_WORDS } from "../wordings";

// Not at launch, since the first reading compiles the sign reader's patterns.
const offered = once(() => plateLines({ ...bareSign("parking"), words: COMMON_WORDS.join("\n") }));

/** The order of ticking does not matter. */
function withLine(words: string, line: string): string {
  const lines = words.split("\n").filter(Boolean);
  const at = lines.findIndex((other) => COMMON_WORDS.indexOf(other) > COMMON_WORDS.indexOf(line));
  lines.splice(at === -1 ? lines.length : at, 0, line);
  return lines.join("\n");
}

/** Danish sign words with what they mean, to tick rather than spell. */
export function CommonWordsSheet({ sign, onClose }: { sign: PostedSign; onClose(): void }) {
  const { t } = useTranslation(["signs", "common"]);
  const { signLine } = usePhrases();
  const lines = plateLines(sign);
  return (
    <Sheet title={t("text.common")} note={t("text.commonNote")} onClose={onClose}>
      <Column gap="sm">
        {offered().map((offer) => {
          const entered = lines.find(({ text }) => text.toLowerCase() === offer.text.toLowerCase());
          const words = withLine(sign.words, offer.text);
          return (
            <Touchable
              key={offer.text}
              role="checkbox"
              aria-checked={Boolean(entered)}
              onPress={() => updateSign(entered ? withoutLine(sign, entered) : { words })}
              style={styles.offer}
            >
              <Column fill gap="none">
                <Text weight="semibold">{offer.text}</Text>
                <Text variant="note" ink="quiet">
                  {signLine(offer.meanings)}
                </Text>
              </Column>
              <Icon
                name={entered ? "checkmark-circle" : "ellipse-outline"}
                size={26}
                ink={entered ? "accent" : "quiet"}
              />
            </Touchable>
          );
        })}
      </Column>
      <Button label={t("common:done")} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  offer: { flexDirection: "row", alignItems: "center", gap: space.md, minHeight: size.control },
});
