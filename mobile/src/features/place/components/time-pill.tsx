import { DAY_MS, type StaySpan } from "@kvarter/core";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { Icon } from "@/components/icon";
import { Row } from "@/components/stack";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { useNow } from "@/hooks/use-now";
import { usePhrases } from "@/hooks/use-phrases";
import { useNarrow } from "@/hooks/use-screen-size";
import { endPreview, returnToNow, useViewedTime } from "@/state/viewed-time";
import { TIGHT_TEXT_SCALE, corner, size, space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";
import { previewLook } from "./preview-strip";
import { StayPicker } from "./stay-picker";

/** A long stay then wraps at its dash. */
const NO_BREAK_SPACE = "\u00a0";
const PILL_TEXT = { maxFontSizeMultiplier: TIGHT_TEXT_SCALE, weight: "semibold" } as const;

export function TimePill() {
  const { at, until } = useViewedTime();
  const [picking, setPicking] = useState(false);
  const pick = () => setPicking(true);

  // A driver who takes out the phone at the kerb must not meet last night's preview.
  useEffect(() => {
    const watch = AppState.addEventListener("change", (state) => {
      if (state === "background") endPreview();
    });
    return () => watch.remove();
  }, []);

  return (
    <>
      {until === null ? <Moment onPress={pick} /> : <Stay from={at} until={until} onPress={pick} />}
      {picking && <StayPicker onClose={() => setPicking(false)} />}
    </>
  );
}

function Moment({ onPress }: { onPress(): void }) {
  const styles = useSheet();
  const { t } = useTranslation(["place", "nearby"]);
  const narrow = useNarrow();
  const { at, previewing } = useViewedTime();
  const label = t(previewing ? "preview.of" : "preview.now", { time: usePhrases().dayAndTime(at) });
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={t("nearby:picker.title")}
      onPress={onPress}
      style={[styles.content, styles.moment, previewing && previewLook.fill]}
    >
      {!previewing && !narrow && <Icon name="time-outline" />}
      <Text
        {...PILL_TEXT}
        variant={previewing && narrow ? "note" : "small"}
        style={previewing && previewLook.ink}
      >
        {label}
      </Text>
      {!previewing && <Icon name="chevron-down" size={14} />}
    </Touchable>
  );
}

function Stay({ from, until, onPress }: StaySpan & { onPress(): void }) {
  const styles = useSheet();
  const { t } = useTranslation("nearby");
  const narrow = useNarrow();
  const span = usePhrases().staySpan({ from, until }, useNow());
  const roomy = !narrow && until - from < DAY_MS;
  return (
    <Row gap="none" style={styles.stay}>
      <Touchable
        aria-label={t("pill", { span })}
        accessibilityHint={t("picker.title")}
        onPress={onPress}
        style={styles.content}
      >
        {roomy && <Icon name="time-outline" ink="onAccent" />}
        <Text {...PILL_TEXT} variant={roomy ? "small" : "note"} ink="onAccent">
          {span.replaceAll(" ", NO_BREAK_SPACE)}
        </Text>
      </Touchable>
      <Touchable aria-label={t("clear")} onPress={returnToNow} style={styles.clear}>
        <Icon name="close" size={18} ink="onAccent" />
      </Touchable>
    </Row>
  );
}

const useSheet = paletteStyles((palette) => ({
  content: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: space.sm,
    minHeight: size.touch,
    paddingLeft: space.md,
  },
  moment: {
    paddingRight: space.md,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.firmOutline,
    backgroundColor: palette.card,
  },
  stay: { flexShrink: 1, borderRadius: corner.pill, backgroundColor: palette.accent },
  clear: { width: size.touch, height: size.touch, alignItems: "center", justifyContent: "center" },
}));
