import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Page } from "@/components/page";
import { useNow } from "@/hooks/use-now";
import type { PageProps } from "@/navigation/routes";
import { CoverageNotice } from "@/shared/place/coverage-notice";
import { StatusBadge } from "@/shared/place/status-badge";
import { hasRules, usePlace } from "@/shared/place/use-place";
import { BanStop } from "@/shared/stay/ban-stop";
import { usePlaceLine } from "@/shared/stay/use-place-line";
import { StayChecklist } from "../components/stay-checklist";
import { useStayChecklist } from "../hooks/use-stay-checklist";

export function ChecklistPage({ route, navigation }: PageProps<"Checklist">) {
  const { t } = useTranslation(["checklist", "common"]);
  const now = useNow();
  const place = usePlace(route.params.place);
  const list = useStayChecklist(route.params.place, place, now);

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
      dock={<Button fill label={t("common:done")} onPress={done} />}
    >
      {content()}
    </Page>
  );
}
