import type { Timeline } from "@kvarter/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { PlaceRef } from "@/app/routes";
import { Button } from "@/components/button";
import { useSubscriberDoor } from "@/features/plan/hooks/use-subscriber-door";
import { useNow } from "@/hooks/use-now";
import { returnToNow } from "../hooks/use-viewed-time";

/** Checklist and Park here. Both are about the present, so each ends a preview. */
export function PlaceActions({ place, timeline }: { place: PlaceRef; timeline: Timeline }) {
  const { t } = useTranslation("place");
  const navigation = useNavigation();
  const openWithPlan = useSubscriberDoor();
  const banned = timeline.termsAt(useNow()).status === "no_parking";
  return (
    <>
      <Button
        fill
        look="soft"
        icon="checkbox-outline"
        label={t("checklist")}
        onPress={() => {
          returnToNow();
          navigation.navigate("Checklist", { place });
        }}
      />
      {!banned && (
        <Button
          fill
          icon="timer-outline"
          label={t("parkHere")}
          onPress={() => {
            returnToNow();
            openWithPlan({ name: "ParkHere", params: { place } });
          }}
        />
      )}
    </>
  );
}
