import { HORIZON_MS } from "@kvarter/core";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { Icon } from "@/components/icon";
import { Text } from "@/components/text";
import { TimePicker } from "@/components/time-picker";
import { Touchable } from "@/components/touchable";
import { useNow } from "@/hooks/use-now";
import { usePhrases } from "@/hooks/use-phrases";
import { useNarrow } from "@/hooks/use-screen-size";
import { previewTime, returnToNow, useViewedTime } from "@/state/viewed-time";
import { TIGHT_TEXT_SCALE, corner, size, space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";
import { previewLook } from "./preview-strip";

export function TimePill() {
  const styles = useSheet();
  const { t } = useTranslation("place");
  const narrow = useNarrow();
  const now = useNow();
  const { at, previewing } = useViewedTime();
  const [picking, setPicking] = useState(false);
  const label = t(previewing ? "preview.of" : "preview.now", { time: usePhrases().dayAndTime(at) });

  // A driver who takes out the phone at the kerb must not meet last night's preview.
  useEffect(() => {
    const watch = AppState.addEventListener("change", (state) => {
      if (state === "background") returnToNow();
    });
    return () => watch.remove();
  }, []);

  return (
    <>
      <Touchable
        aria-label={label}
        accessibilityHint={t("preview.title")}
        onPress={() => setPicking(true)}
        style={[styles.pill, previewing && previewLook.fill]}
      >
        {!previewing && !narrow && <Icon name="time-outline" />}
        <Text
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          variant="small"
          weight="semibold"
          style={previewing && previewLook.ink}
        >
          {label}
        </Text>
        {!previewing && <Icon name="chevron-down" size={14} />}
      </Touchable>
      {picking && (
        <TimePicker
          title={t("preview.title")}
          confirmLabel={t("preview.show")}
          value={at}
          min={now}
          max={now + HORIZON_MS}
          onPick={previewTime}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const useSheet = paletteStyles((palette) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.firmOutline,
    backgroundColor: palette.card,
  },
}));
