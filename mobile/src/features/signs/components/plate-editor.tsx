import type { PostedSign } from "@kvarter/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { TIGHT_TEXT_SCALE, size, space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";
import { HoursPanel } from "./hours-panel";
import { SymbolsPanel } from "./symbols-panel";
import { TextPanel } from "./text-panel";

const PANELS = { text: TextPanel, hours: HoursPanel, symbols: SymbolsPanel };
const PARTS = ["text", "hours", "symbols"] as const;

/** One part of the plate at a time, so that the drawing and the verdict both stay in view. */
export function PlateEditor({ sign }: { sign: PostedSign }) {
  const styles = useSheet();
  const { t } = useTranslation("signs");
  const [open, setOpen] = useState<keyof typeof PANELS>("text");
  const Panel = PANELS[open];
  return (
    <>
      <Row
        role="tablist"
        aria-label={t("parts.label")}
        gap="none"
        align="stretch"
        style={styles.tabs}
      >
        {PARTS.map((part) => (
          <Touchable
            key={part}
            role="tab"
            aria-selected={part === open}
            onPress={() => setOpen(part)}
            style={[styles.tab, part === open && styles.open]}
          >
            <Text
              maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
              variant="small"
              weight="semibold"
              ink={part === open ? "accent" : "quiet"}
            >
              {t(`parts.${part}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
      <Column role="tabpanel" style={styles.panel}>
        <Panel sign={sign} />
      </Column>
    </>
  );
}

const useSheet = paletteStyles((palette) => ({
  tabs: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: palette.outline },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: "30%",
    alignItems: "center",
    justifyContent: "center",
    minHeight: size.touch,
    marginBottom: -1,
    borderBottomWidth: 2,
    borderColor: "transparent",
  },
  open: { borderColor: palette.tones.accent.shape },
  panel: { padding: space.md },
}));
