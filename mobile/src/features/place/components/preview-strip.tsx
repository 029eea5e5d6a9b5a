import type { Instant } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { usePhrases } from "@/hooks/use-phrases";
import { returnToNow } from "@/state/viewed-time";
import { corner, roadside, size, space } from "@/theme/tokens";

/** Black on yellow, like a temporary road sign. No status has these colours. */
export const previewLook = StyleSheet.create({
  fill: { backgroundColor: roadside.yellow, borderColor: roadside.yellow },
  ink: { color: roadside.black },
});

export function PreviewStrip({ at }: { at: Instant }) {
  const { t } = useTranslation("place");
  const time = usePhrases().dateAndTime(at);
  return (
    <Touchable onPress={returnToNow} style={[styles.strip, previewLook.fill]}>
      <Text variant="note" weight="bold" style={previewLook.ink}>
        {t("preview.of", { time })}
      </Text>
      <Text variant="note" weight="semibold" style={[previewLook.ink, styles.way]}>
        {t("preview.backToNow")}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    width: "100%",
    minHeight: size.touch,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.control,
  },
  way: { textDecorationLine: "underline" },
});
