import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RoundButton } from "@/components/button";
import { Icon } from "@/components/icon";
import { Row } from "@/components/stack";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { useNarrow } from "@/hooks/use-screen-size";
import { services } from "@/services/services";
import { useOpenWithPlan } from "@/shared/account/use-open-with-plan";
import { useFocus } from "@/state/focus";
import { TIGHT_TEXT_SCALE, corner, size, space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";
import { useCamera } from "../camera-store";
import { locateMe } from "../locate";
import { LegendButton } from "./legend";

export const TopBar = memo(function TopBar({ timePill }: { timePill: ReactNode }) {
  const { t } = useTranslation("map");
  const styles = useSheet();
  const narrow = useNarrow();
  const openWithPlan = useOpenWithPlan();

  function readSign() {
    const { pin, fix } = useFocus.getState();
    const spot = pin ?? fix ?? useCamera.getState().settled.centre;
    openWithPlan({ name: "ReadSign", params: { spot } });
  }

  return (
    <Row spread gap="sm" align="flex-start" style={styles.row}>
      {timePill}
      <Row gap="sm" style={styles.row}>
        <Touchable aria-label={t("readSign")} onPress={readSign} style={styles.sign}>
          {!narrow && <Icon name="camera-outline" />}
          <Text variant="small" weight="semibold" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
            {t("sign")}
          </Text>
        </Touchable>
        <LegendButton />
      </Row>
    </Row>
  );
});

export const CornerButtons = memo(function CornerButtons() {
  const { t } = useTranslation("map");
  const { MapTool } = services();
  return (
    <>
      {MapTool && <MapTool />}
      <RoundButton icon="locate-outline" ink="accent" label={t("locate")} onPress={locateMe} />
    </>
  );
});

const useSheet = paletteStyles((palette) => ({
  row: { pointerEvents: "box-none" },
  sign: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.firmOutline,
    backgroundColor: palette.card,
  },
}));
