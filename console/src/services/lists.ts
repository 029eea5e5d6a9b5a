import type {
  Bounds,
  CarParkPin,
  CarParkQuery,
  ChangedRecord,
  ChangeEntry,
  ChangeQuery,
  MunicipalityOutline,
  MunicipalityOverview,
  OperatorRow,
  Paged,
  Paging,
  ReportQuery,
  SavedSource,
  StaffCarPark,
  StaffReport,
  TariffQuery,
  TariffRow,
  ZoneFilter,
  ZoneOutlines,
  ZoneQuery,
  ZoneRow,
  ZoneSummary,
} from "@kvarter/core";
import { keepPreviousData, queryOptions } from "@tanstack/react-query";
import { askStaffApi } from "./http";

/** Follows other editors' work, and keeps its rows on show while the next ones load. */
function live<Answer>(path: string, query?: object) {
  return queryOptions<Answer>({
    queryKey: [path, query],
    queryFn: ({ signal }) => askStaffApi(path, { query, signal }),
    refetchInterval: 30_000,
    placeholderData: keepPreviousData,
  });
}

export const lists = {
  zones: (query: ZoneQuery) => live<Paged<ZoneRow>>("/zones", query),
  zoneSummary: () => live<ZoneSummary>("/zone-summary"),
  zoneOutlines: (bounds: Bounds, filter?: ZoneFilter) =>
    live<ZoneOutlines>("/zone-outlines", { ...filter, bounds }),
  tariffs: (query: TariffQuery) => live<Paged<TariffRow>>("/tariffs", query),
  carParks: (query: CarParkQuery) => live<Paged<StaffCarPark>>("/car-parks", query),
  carParkPins: (query: CarParkQuery) => live<CarParkPin[]>("/car-park-pins", query),
  municipalities: () => live<MunicipalityOverview>("/municipalities"),
  municipalityOutlines: () => ({
    ...live<MunicipalityOutline[]>("/municipality-outlines"),
    refetchInterval: 0,
  }),
  operators: () => live<OperatorRow[]>("/operators"),
  reports: (query: ReportQuery) => live<Paged<StaffReport>>("/reports", query),
  changes: (query: ChangeQuery) => live<Paged<ChangeEntry>>("/changes", query),
  change: (changeId: number) => live<ChangeEntry>(`/changes/${changeId}`),
  savedSources: () => live<SavedSource[]>("/saved-sources"),
  changedRecords: (changeId: number, query: Paging) =>
    live<Paged<ChangedRecord>>(`/changes/${changeId}/records`, query),
};
