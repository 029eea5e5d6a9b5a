import { zoneFromSign, type StaffZone, type Undoable } from "@kvarter/core";
import { Link } from "@tanstack/react-router";
import { Flag } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Panel } from "@/components/panel";
import { WithRecord } from "@/components/record/with-record";
import { ZoneForm } from "@/routes/zone/zone-page";
import { ZONE_EDITING, zoneValues } from "@/routes/zone/zone-values";
import { records } from "@/services/records";
import { settleReport } from "@/services/reports";
import { DriverSaw } from "./driver-saw";
import { WithReport, type ReportedPlace } from "./with-report";

/** A new zone starts from the report, and a save settles it. */
function editingFor({ report, place }: ReportedPlace): typeof ZONE_EDITING {
  async function settle(saved: StaffZone & Undoable) {
    const { id: zoneId, changeId } = saved;
    // Made again after a lost answer, a save changes nothing.
    if (changeId !== null || report.state === "open")
      await settleReport(report.id, { state: "done", zoneId, changeId });
    return saved;
  }
  return {
    ...ZONE_EDITING,
    valuesOf: (zone) => zoneValues(zone ?? zoneFromSign(place.spot, report.pole, place.zones)),
    records: {
      ...records.zone,
      add: (...given) => records.zone.add(...given).then(settle),
      replace: (...given) => records.zone.replace(...given).then(settle),
    },
  };
}

/** The zone's form, under what the driver saw. With no `record`, a zone is drafted. */
export function ReportedZoneForm({ record }: { record?: StaffZone }) {
  const { t } = useTranslation("reports");
  return (
    <WithReport>
      {({ report, place }) => (
        <ZoneForm record={record} editing={editingFor({ report, place })}>
          <Panel
            title={t("saw.title")}
            about={t(
              record ? (report.state === "done" ? "settled.done" : "savingSettles") : "drafted",
            )}
            actions={
              <Button asChild size="small" icon={Flag}>
                <Link to="/reports/$id" params={{ id: report.id }} activeOptions={{ exact: true }}>
                  {t("backToReport")}
                </Link>
              </Button>
            }
          >
            <DriverSaw report={report} zones={place.zones} />
          </Panel>
        </ZoneForm>
      )}
    </WithReport>
  );
}

export function ReportedZonePage() {
  return <WithRecord records={records.zone} show={ReportedZoneForm} />;
}
