import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Page } from "@/components/page";
import { Column } from "@/components/stack";
import type { PageProps } from "@/navigation/routes";
import { useOpenWithPlan } from "@/shared/account/use-open-with-plan";
import { MiniMap } from "@/shared/map/mini-map";
import { ReportLink } from "@/shared/sign/report-link";
import { useReadDate } from "@/shared/sign/use-read-date";
import { useKeptSignAt } from "@/state/kept-signs";
import { RemoveSignDialog } from "../components/kept-note";
import { PoleSummary } from "../components/pole-summary";

/** Unlike the reader it needs no plan, so a driver can always remove what they have kept. */
export function KeptSignPage({ route, navigation }: PageProps<"KeptSign">) {
  const { t } = useTranslation(["reports", "parking"]);
  const { spot } = route.params;
  const kept = useKeptSignAt(spot);
  const readDate = useReadDate();
  const openWithPlan = useOpenWithPlan();
  const [removing, setRemoving] = useState(false);
  const gone = useIsFocused() && !kept;
  useEffect(() => {
    if (gone) navigation.goBack();
  }, [gone, navigation]);
  if (!kept) return null;

  return (
    <Page
      back
      overline={t("kept.read", { date: readDate(kept) })}
      title={t("parking:yourSign")}
      facts={t("kept.about")}
      dock={
        <>
          <Button
            fill
            look="soft"
            icon="trash-outline"
            label={t("kept.remove")}
            onPress={() => setRemoving(true)}
          />
          <Button
            fill
            icon="create-outline"
            label={t("kept.change")}
            onPress={() => openWithPlan({ name: "ReadSign", params: { spot } })}
          />
        </>
      }
    >
      <Column>
        <PoleSummary pole={kept.pole} spot={spot} />
        <MiniMap spot={spot} />
        <ReportLink about={{ spot, pole: kept.pole }} />
        {removing && <RemoveSignDialog spot={spot} onClose={() => setRemoving(false)} />}
      </Column>
    </Page>
  );
}
