import { isBannedAt, type PlaceRef, type Timeline } from "@kvarter/core";
import { useNavigation } from "@react-navigation/native";
import { memo, useLayoutEffect, useRef, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { useNow } from "@/hooks/use-now";
import { useOpenWithPlan } from "@/shared/account/use-open-with-plan";
import { returnToNow } from "@/state/viewed-time";

/** Checklist and Park here. Both are about the present, so each ends a preview. */
export function PlaceActions({ place, timeline }: { place: PlaceRef; timeline: Timeline }) {
  // Read only on a press, so that a tap on the map does not render the animated buttons again.
  const latestPlace = useRef(place);
  useLayoutEffect(() => {
    latestPlace.current = place;
  });
  return <ActionButtons place={latestPlace} banned={isBannedAt(timeline, useNow())} />;
}

interface ActionButtonsProps {
  place: RefObject<PlaceRef>;
  banned: boolean;
}

const ActionButtons = memo(function ActionButtons({ place, banned }: ActionButtonsProps) {
  const { t } = useTranslation("place");
  const navigation = useNavigation();
  const openWithPlan = useOpenWithPlan();
  return (
    <>
      <Button
        fill
        look="soft"
        icon="checkbox-outline"
        label={t("checklist")}
        onPress={() => {
          returnToNow();
          navigation.navigate("Checklist", { place: place.current });
        }}
      />
      {!banned && (
        <Button
          fill
          icon="timer-outline"
          label={t("parkHere")}
          onPress={() => {
            returnToNow();
            openWithPlan({ name: "ParkHere", params: { place: place.current } });
          }}
        />
      )}
    </>
  );
});
