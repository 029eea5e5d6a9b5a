import { isBannedAt, type Instant, type PlaceRef, type Timeline } from "@kvarter/core";
import { useNavigation } from "@react-navigation/native";
import { memo, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/button";
import { useLatest } from "@/hooks/use-latest";
import { useNow } from "@/hooks/use-now";
import { useLargeText } from "@/hooks/use-screen-size";
import { useOpenWithPlan } from "@/shared/account/use-open-with-plan";
import { endPreview } from "@/state/viewed-time";

interface PlaceActionsProps {
  place: PlaceRef;
  timeline: Timeline;
  /** The later time that the screen speaks of, if any. */
  previewAt?: Instant | null;
}

/** Checklist and Park here. Both are about the present, so each ends a preview. */
export function PlaceActions({ place, timeline, previewAt = null }: PlaceActionsProps) {
  const latestPlace = useLatest(place);
  const banned = isBannedAt(timeline, useNow());
  const previewing = previewAt !== null;
  // Without icons the two still share a row, which keeps the main action in view.
  const plain = useLargeText();
  // They would say the opposite of the answer above them.
  if (previewing && (banned || isBannedAt(timeline, previewAt))) return null;
  return (
    <>
      <ChecklistButton place={latestPlace} plain={plain} />
      <ParkButton place={latestPlace} plain={plain} banned={banned} previewing={previewing} />
    </>
  );
}

interface ActionProps {
  place: RefObject<PlaceRef>;
  plain: boolean;
}

const ChecklistButton = memo(function ChecklistButton({ place, plain }: ActionProps) {
  const { t } = useTranslation("place");
  const navigation = useNavigation();
  return (
    <Button
      fill
      look="soft"
      icon={plain ? undefined : "checkbox-outline"}
      label={t("checklist")}
      onPress={() => {
        endPreview();
        navigation.navigate("Checklist", { place: place.current });
      }}
    />
  );
});

const ParkButton = memo(function ParkButton({
  place,
  plain,
  banned,
  previewing,
}: ActionProps & Record<"banned" | "previewing", boolean>) {
  const { t } = useTranslation("place");
  const openWithPlan = useOpenWithPlan();
  return (
    <Button
      fill
      icon={plain ? undefined : "timer-outline"}
      label={t(previewing ? "parkNow" : "parkHere")}
      onPress={() => {
        endPreview();
        openWithPlan({ name: "ParkHere", params: { place: place.current } });
      }}
      // It stays mounted, since its spring is slow to take down and set up again.
      style={banned && styles.hidden}
    />
  );
});

const styles = StyleSheet.create({ hidden: { display: "none" } });
