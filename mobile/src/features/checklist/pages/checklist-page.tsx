import { isBannedAt } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import type { PageProps } from "@/app/routes";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Page } from "@/components/page";
import { BanStop } from "@/features/parking/components/ban-stop";
import { useParkingPlace } from "@/features/parking/hooks/use-parking-place";
import { usePlaceLine } from "@/features/parking/hooks/use-place-line";
import { CoverageNotice } from "@/features/place/components/coverage-notice";
import { StatusBadge } from "@/features/place/components/status-badge";
import { useActiveVehicle } from "@/features/vehicles/store";
import { useNow } from "@/hooks/use-now";
import { StayChecklist } from "../components/stay-checklist";

export function ChecklistPage({ route, navigation }: PageProps<"Checklist">) {
  const { t } = useTranslation(["checklist", "common"]);
  const now = useNow();
  const { place, surroundings, downloaded } = useParkingPlace(route.params.place);

  function content() {
    if (!place) return null;
    if (!downloaded) {
      return (
        <Card>
          <CoverageNotice {...surroundings} />
        </Card>
      );
    }
    if (isBannedAt(place.timeline, now)) return <BanStop timeline={place.timeline} now={now} />;
    return <StayChecklist spot={route.params.place.spot} place={place} now={now} />;
  }

  return (
    <Page
      back
      overline={usePlaceLine(place?.name, useActiveVehicle())}
      title={t("title")}
      aside={place && downloaded && <StatusBadge terms={place.timeline.termsAt(now)} />}
      dock={<Button fill label={t("common:done")} onPress={navigation.goBack} />}
    >
      {content()}
    </Page>
  );
}
