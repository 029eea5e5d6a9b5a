import { useTranslation } from "react-i18next";
import { LinkCard } from "@/components/link-card";
import type { ReportSubject } from "@/navigation/routes";
import { canReport, useOpenReport } from "./use-open-report";

export function ReportLink({ about }: { about: ReportSubject }) {
  const { t } = useTranslation("reports");
  const openReport = useOpenReport();
  if (!canReport(about)) return null;
  return (
    <LinkCard
      icon="flag-outline"
      title={t("title")}
      note={t("invitation")}
      onPress={() => openReport(about)}
    />
  );
}
