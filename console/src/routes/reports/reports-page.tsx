import { DENMARK_BOUNDS, REPORT_STATES, boundsAround, type StaffReport } from "@kvarter/core";
import { useQuery } from "@tanstack/react-query";
import { useSearch } from "@tanstack/react-router";
import { Inbox } from "lucide-react";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FilterBar, FilterSelect } from "@/components/filters";
import { choicesOf } from "@/components/inputs";
import { MapNote } from "@/components/map/backdrop-map";
import { DOT_LAYER, Dots } from "@/components/map/dots";
import { ListBesideMap } from "@/components/map/list-beside-map";
import { ListMap } from "@/components/map/list-map";
import { useRecordLayer } from "@/components/map/use-record-layer";
import { Page } from "@/components/page";
import { Surface } from "@/components/panel";
import { EmptyState } from "@/components/states";
import { Cell, CellNote, Row, RowLink, Table } from "@/components/table";
import { timeText } from "@/i18n/time-text";
import { PagedRows } from "@/routes/paged-rows";
import { useListParams } from "@/routes/use-list-params";
import { lists } from "@/services/lists";
import { ReportPin } from "./report-pin";
import { signText, whereabouts } from "./report-words";

function ReportsMap({ rows, markedId }: { rows?: StaffReport[]; markedId?: string }) {
  const { hovered, mapProps } = useRecordLayer(DOT_LAYER, "/reports/$id");
  const marked = rows?.find(({ id }) => id === markedId);
  const pins = useMemo(
    () => rows?.map((row) => ({ id: row.id, name: whereabouts(row), location: row })),
    [rows],
  );
  return (
    <ListMap
      {...mapProps}
      rows={rows?.map((row) => ({ id: row.id, bounds: boundsAround(row, 300) }))}
      markedId={markedId}
      frame={DENMARK_BOUNDS}
    >
      <Dots pins={pins} />
      {marked && <ReportPin spot={marked} />}
      {hovered && <MapNote>{hovered.name}</MapNote>}
    </ListMap>
  );
}

function ReportTable({ rows, onMark }: { rows: StaffReport[]; onMark(id: string): void }) {
  const { t } = useTranslation("reports");
  return (
    <Table
      label={t("title")}
      columns={[
        { label: t("columns.place"), className: "w-36 @lg:w-52" },
        { label: t("columns.saw") },
      ]}
    >
      {rows.map((report) => (
        <Row key={report.id} onMark={() => onMark(report.id)}>
          <Cell>
            <RowLink to="/reports/$id" params={{ id: report.id }}>
              {whereabouts(report)}
            </RowLink>
            <CellNote>{timeText(report.seenAt)}</CellNote>
          </Cell>
          <Cell>
            <p className="truncate font-medium">{report.pole?.signs.map(signText).join(" + ")}</p>
            <p className="line-clamp-2 text-[13px] wrap-anywhere text-muted-foreground">
              {report.words}
            </p>
          </Cell>
        </Row>
      ))}
    </Table>
  );
}

export function ReportsPage() {
  const { t } = useTranslation("reports");
  const { page, state = "open" } = useSearch({ from: "/staff/reports" });
  const { narrow } = useListParams();
  const reports = useQuery(lists.reports({ state, page }));
  const [markedId, setMarkedId] = useState<string>();
  return (
    <Page title={t("title")} about={t("about")}>
      <Surface className="flex flex-1 flex-col">
        <FilterBar count={reports.data && t("count", { count: reports.data.total })}>
          <FilterSelect
            label={t("show")}
            value={state}
            choices={choicesOf(REPORT_STATES, (each) => t(`lists.${each}`))}
            onChoose={(chosen) => narrow({ state: chosen })}
          />
        </FilterBar>
        <ListBesideMap map={<ReportsMap rows={reports.data?.rows} markedId={markedId} />}>
          <PagedRows
            query={reports}
            filter={{}}
            none={
              <EmptyState
                icon={Inbox}
                title={t(`none.${state}.title`)}
                hint={t(`none.${state}.hint`)}
              />
            }
          >
            {(rows) => <ReportTable rows={rows} onMark={setMarkedId} />}
          </PagedRows>
        </ListBesideMap>
      </Surface>
    </Page>
  );
}
