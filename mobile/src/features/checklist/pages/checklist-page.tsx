import { isBannedAt } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Page } from "@/components/page";
import { useNow } from "@/hooks/use-now";
import type { PageProps } from "@/navigation/routes";
import { CoverageNotice } from "@/shared/place/coverage-notice";
import { StatusBadge } from "@/shared/place/status-badge";
import { BanStop } from "@/shared/stay/ban-stop";
import { useParkingPlace } from "@/shared/stay/use-parking-place";
import { usePlaceLine } from "@/shared/stay/use-place-line";
import { useActiveVehicle } from "@/state/vehicles/store";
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
