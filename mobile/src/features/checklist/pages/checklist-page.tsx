import { isSession } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Page } from "@/components/page";
import { useNow } from "@/hooks/use-now";
import type { PageProps } from "@/navigation/routes";
import { CoverageNotice } from "@/shared/place/coverage-notice";
import { RankedNoticeLine } from "@/shared/place/ranked-line";
import { StatusBadge } from "@/shared/place/status-badge";
import { useBayLine } from "@/shared/place/use-bay-line";
import { hasRules, usePlace } from "@/shared/place/use-place";
import { BanStop } from "@/shared/stay/ban-stop";
import { usePlaceLine } from "@/shared/stay/use-place-line";
import { useHasPlan } from "@/state/account/store";
import { StayChecklist } from "../components/stay-checklist";
import { useStayChecklist } from "../hooks/use-stay-checklist";

export function ChecklistPage({ route, navigation }: PageProps<"Checklist">) {
  const { t } = useTranslation(["checklist", "common", "place"]);
  const now = useNow();
  const place = usePlace(route.params.place);
  const list = useStayChecklist(route.params.place, place, now);
  const bay = useBayLine(place, now, (mayUseBay) =>
    navigation.setParams({ place: { ...route.params.place, mayUseBay } }),
  );
  // The map's card knows nothing of a sign until the driver is parked by it.
  const leadsOn = useHasPlan() && list && route.params.place.sign && !isSession(list.place.stay);

  function content() {
    if (list) return <StayChecklist list={list} now={now} />;
    if (!place) return null;
    if (hasRules(place)) return <BanStop timeline={place.timeline} now={now} />;
    return (
      <Card>
        <CoverageNotice {...place} />
      </Card>
    );
  }

  function done() {
    list?.finish();
    navigation.goBack();
  }

  return (
    <Page
      back
      overline={usePlaceLine(place)}
      title={t("title")}
      aside={place && hasRules(place) && <StatusBadge terms={place.timeline.termsAt(now)} />}
      dock={
        <>
          <Button fill look={leadsOn ? "soft" : "solid"} label={t("common:done")} onPress={done} />
          {leadsOn && (
            <Button
              fill
              icon="timer-outline"
              label={t("place:parkHere")}
              onPress={() => navigation.navigate("ParkHere", route.params)}
            />
          )}
        </>
      }
    >
      {content()}
      {bay && <RankedNoticeLine {...bay} />}
    </Page>
  );
}
