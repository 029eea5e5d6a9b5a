import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RoundButton } from "@/components/button";
import { Row } from "@/components/stack";
import { services } from "@/services/services";
import { useOpenWithPlan } from "@/shared/account/use-open-with-plan";
import { useFocus } from "@/state/focus";
import { useCamera } from "../camera-store";
import { locateMe } from "../locate";
import { LegendButton } from "./legend";

export const TopBar = memo(function TopBar({ timePill }: { timePill: ReactNode }) {
  const { t } = useTranslation("map");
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
        <RoundButton icon="reader-outline" label={t("readSign")} onPress={readSign} />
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

const styles = StyleSheet.create({ row: { pointerEvents: "box-none" } });
