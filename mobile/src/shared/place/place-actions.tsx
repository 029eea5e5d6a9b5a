import { isBannedAt, type Instant, type PlaceRef, type Timeline } from "@kvarter/core";
import { useNavigation } from "@react-navigation/native";
import { memo, type RefObject } from "react";
import { useTranslation } from "react-i18next";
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
  // They would say the opposite of the answer above them.
  if (previewing && (banned || isBannedAt(timeline, previewAt))) return null;
  return <ActionButtons place={latestPlace} banned={banned} previewing={previewing} />;
}

interface ActionButtonsProps {
  place: RefObject<PlaceRef>;
  banned: boolean;
  previewing: boolean;
}

const ActionButtons = memo(function ActionButtons({
  place,
  banned,
  previewing,
}: ActionButtonsProps) {
  const { t } = useTranslation("place");
  const navigation = useNavigation();
  const openWithPlan = useOpenWithPlan();
  // Without icons the two still share a row, which keeps the main action in view.
  const largeText = useLargeText();
  return (
    <>
      <Button
        fill
        look="soft"
        icon={largeText ? undefined : "checkbox-outline"}
        label={t("checklist")}
        onPress={() => {
          endPreview();
          navigation.navigate("Checklist", { place: place.current });
        }}
      />
      {!banned && (
        <Button
          fill
          icon={largeText ? undefined : "timer-outline"}
          label={t(previewing ? "parkNow" : "parkHere")}
          onPress={() => {
            endPreview();
            openWithPlan({ name: "ParkHere", params: { place: place.current } });
          }}
        />
      )}
    </>
  );
});
