import { PlaceIndex, placeOf, type Place, type StaffReport } from "@kvarter/core";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useParams } from "@tanstack/react-router";
import { SearchX } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Page } from "@/components/page";
import { Surface } from "@/components/panel";
import { zonesAt } from "@/components/preview/use-zones-around";
import { EmptyState, FailedLoad, Loading } from "@/components/states";
import { askStaffApi, isRefused } from "@/services/http";
import { records } from "@/services/records";

export interface ReportedPlace {
  report: StaffReport;
  /** What the catalogue has at the report's spot. */
  place: Place;
}

/** A car park that has been deleted leaves the street to answer, as on a phone. */
function carParkIfAny(id: string | null, signal: AbortSignal) {
  if (!id) return [];
  return records.carPark.read(id, signal).then(
    (carPark) => [carPark],
    (error) => (isRefused(error, 404) ? [] : Promise.reject(error)),
  );
}

async function readReport(id: string, signal: AbortSignal): Promise<ReportedPlace> {
  const report = await askStaffApi<StaffReport>(`/reports/${encodeURIComponent(id)}`, { signal });
  const { lat, lng, carParkId } = report;
  const spot = { lat, lng };
  const [zones, carParks] = await Promise.all([
    zonesAt(spot, signal),
    carParkIfAny(carParkId, signal),
  ]);
  return { report, place: placeOf(new PlaceIndex(zones, carParks), { spot, carParkId }) };
}

/** Loads the report that the address names. */
export function WithReport({ children }: { children(reported: ReportedPlace): ReactNode }) {
  const { t } = useTranslation("reports");
  const params = useParams({ strict: false });
  const id = params.reportId ?? params.id;
  const { data, error, refetch } = useQuery({
    queryKey: [`/reports/${id}`],
    queryFn: id ? ({ signal }) => readReport(id, signal) : skipToken,
  });
  if (data) return children(data);
  return (
    <Page title={t("one")} parent={{ label: t("title"), link: { to: "/reports" } }}>
      <Surface>
        {!error ? (
          <Loading />
        ) : isRefused(error, 404) || isRefused(error, 400) ? (
          <EmptyState icon={SearchX} title={t("missing.title")} hint={t("missing.hint")} />
        ) : (
          <FailedLoad error={error} onRetry={() => void refetch()} />
        )}
      </Surface>
    </Page>
  );
}
