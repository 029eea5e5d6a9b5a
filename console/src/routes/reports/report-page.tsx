import { boundsAround, type StaffReport } from "@kvarter/core";
import { useMutation } from "@tanstack/react-query";
import { Link, useNavigate } from "@tanstack/react-router";
import { Check, Map, Plus, RotateCcw, X } from "lucide-react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner";
import { Badge } from "@/components/badge";
import { Button } from "@/components/button";
import { BackdropMap } from "@/components/map/backdrop-map";
import { ZoneShapes } from "@/components/map/zone-shapes";
import { Page } from "@/components/page";
import { Panel } from "@/components/panel";
import { usePhrases } from "@/i18n/language";
import { timeText } from "@/i18n/time-text";
import { TIME_TO_ACT_MS } from "@/services/changes";
import { settleReport } from "@/services/reports";
import { AppSays } from "./app-says";
import { DriverSaw } from "./driver-saw";
import { ReportPin } from "./report-pin";
import { whereabouts } from "./report-words";
import { WithReport, type ReportedPlace } from "./with-report";

const MAP_REACH_METERS = 120;

const STATES = {
  open: { icon: RotateCcw, tone: "caution" },
  done: { icon: Check, tone: "good" },
  dismissed: { icon: X, tone: "neutral" },
} as const;

function SettleButton({ report, state }: { report: StaffReport; state: StaffReport["state"] }) {
  const { t } = useTranslation(["reports", "common"]);
  const navigate = useNavigate();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      if (!(await settleReport(report.id, { state, zoneId: null, changeId: null }))) return;
      toast.success(t(`settled.${state}`), {
        duration: TIME_TO_ACT_MS,
        action: { label: t("common:undo"), onClick: () => void settleReport(report.id, report) },
      });
      if (state !== "open") await navigate({ to: "/reports" });
    },
  });
  return (
    <Button icon={STATES[state].icon} busy={isPending} onClick={() => mutate()}>
      {t(`actions.${state}`)}
    </Button>
  );
}

function Actions({ report }: { report: StaffReport }) {
  const { t } = useTranslation("reports");
  if (report.state === "open") {
    return (
      <>
        <SettleButton report={report} state="dismissed" />
        <SettleButton report={report} state="done" />
        <Button asChild kind="main" icon={Plus}>
          <Link to="/reports/$reportId/zones/new" params={{ reportId: report.id }}>
            {t("draft")}
          </Link>
        </Button>
      </>
    );
  }
  return (
    <>
      <SettleButton report={report} state="open" />
      {report.zoneId && (
        <Button asChild icon={Map}>
          <Link to="/zones/$id" params={{ id: report.zoneId }}>
            {t("openZone")}
          </Link>
        </Button>
      )}
    </>
  );
}

function ReportView({ report, place }: ReportedPlace) {
  const { t } = useTranslation("reports");
  const { distance } = usePhrases();
  const { state, seenAt, accuracyMeters } = report;
  const precision =
    accuracyMeters === null ? t("pinned") : t("accuracy", { distance: distance(accuracyMeters) });
  return (
    <Page
      title={whereabouts(report)}
      parent={{ label: t("title"), link: { to: "/reports" } }}
      about={
        <span className="flex flex-wrap items-center gap-2">
          <Badge tone={STATES[state].tone}>{t(`states.${state}`)}</Badge>
          {t("seen", { time: timeText(seenAt) })} · {precision}
        </span>
      }
      actions={<Actions report={report} />}
    >
      <div className="grid grid-cols-1 gap-5 lg:grid-cols-2">
        <div className="flex flex-col gap-5">
          <Panel title={t("saw.title")} about={t("saw.about")}>
            <DriverSaw report={report} zones={place.zones} />
          </Panel>
          <AppSays report={report} place={place} />
        </div>
        <BackdropMap
          frame={boundsAround(report, MAP_REACH_METERS)}
          className="h-96 overflow-clip rounded-panel border lg:sticky lg:top-18 lg:h-auto lg:max-h-[calc(100dvh-13rem)] lg:min-h-96"
        >
          <ZoneShapes />
          <ReportPin spot={report} />
        </BackdropMap>
      </div>
    </Page>
  );
}

export function ReportPage() {
  return (
    <WithReport>{(reported) => <ReportView key={reported.report.id} {...reported} />}</WithReport>
  );
}
