import type { ChangeEntry } from "@kvarter/core";
import { useQuery } from "@tanstack/react-query";
import { useSearch } from "@tanstack/react-router";
import { ArrowDownToLine, Banknote, History, Pencil, Plus, Trash2, Undo2 } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Badge, IconTile } from "@/components/badge";
import { Button } from "@/components/button";
import { FilterBar, FilterTag } from "@/components/filters";
import { Page } from "@/components/page";
import { Surface } from "@/components/panel";
import { SearchBox } from "@/components/search-box";
import { EmptyState } from "@/components/states";
import { CellNote, Cell, Row, Table } from "@/components/table";
import { timeText } from "@/i18n/time-text";
import { actorName } from "@/i18n/who-and-when";
import { PagedRows } from "@/routes/paged-rows";
import { useListParams } from "@/routes/use-list-params";
import { lists } from "@/services/lists";
import { ChangeDialog } from "./change-dialog";
import { changeExtent, changeTitle } from "./change-words";

const ACTION_LOOK = {
  create: { tone: "good", icon: Plus },
  edit: { tone: "info", icon: Pencil },
  delete: { tone: "bad", icon: Trash2 },
  shared_rules: { tone: "caution", icon: Banknote },
  import: { tone: "accent", icon: ArrowDownToLine },
  undo: { tone: "neutral", icon: Undo2 },
} as const;

function ChangeRow({ entry, onOpen }: { entry: ChangeEntry; onOpen(): void }) {
  const { t } = useTranslation(["history", "common"]);
  return (
    <Row>
      <Cell>
        <div className="flex items-center gap-3">
          <span className="max-sm:hidden">
            <IconTile {...ACTION_LOOK[entry.action]} />
          </span>
          <div>
            <button
              type="button"
              onClick={onOpen}
              className="rounded text-left font-semibold wrap-anywhere after:absolute after:inset-0"
            >
              {changeTitle(entry)}
            </button>
            <CellNote>
              {changeExtent(entry)}
              <span className="lg:hidden">
                {" "}
                · {actorName(entry.actor)} · {timeText(entry.at)}
              </span>
            </CellNote>
          </div>
        </div>
      </Cell>
      <Cell className="wrap-anywhere max-lg:hidden">{actorName(entry.actor)}</Cell>
      <Cell className="font-mono text-[13px] text-muted-foreground max-lg:hidden">
        {timeText(entry.at)}
      </Cell>
      <Cell className="text-right">
        {entry.undoneBy ? (
          <Badge tone="neutral">{t("undone")}</Badge>
        ) : (
          <Button size="small" icon={Undo2} className="relative" onClick={onOpen}>
            {t("common:undo")}
          </Button>
        )}
      </Cell>
    </Row>
  );
}

export function HistoryPage() {
  const { t } = useTranslation(["history", "record", "common"]);
  const { q, page, recordType, recordId } = useSearch({ from: "/staff/history" });
  const { narrow, search } = useListParams();
  const record = recordType && recordId ? { recordType, recordId } : undefined;
  const changes = useQuery(lists.changes({ q, page, ...record }));
  const [opened, setOpened] = useState<ChangeEntry>();
  const columns = [
    { label: t("what") },
    { label: t("who"), className: "w-1/5 max-lg:hidden" },
    { label: t("when"), className: "w-1/5 max-lg:hidden" },
    { label: t("common:undo"), className: "w-32", unseen: true },
  ];
  return (
    <Page title={t("title")} about={t("about")}>
      <Surface>
        <FilterBar count={changes.data && t("count", { count: changes.data.total })}>
          {record && (
            <FilterTag
              label={`${t(`record:${record.recordType}.one`)} ${recordId}`}
              onLift={() => narrow({ recordType: undefined, recordId: undefined })}
            />
          )}
          <SearchBox label={t("search")} value={q} onSearch={search} />
        </FilterBar>
        <PagedRows
          query={changes}
          filter={{ q, record }}
          none={<EmptyState icon={History} title={t("none.title")} hint={t("none.hint")} />}
        >
          {(rows) => (
            <Table label={t("title")} columns={columns}>
              {rows.map((entry) => (
                <ChangeRow key={entry.id} entry={entry} onOpen={() => setOpened(entry)} />
              ))}
            </Table>
          )}
        </PagedRows>
      </Surface>
      {opened && <ChangeDialog entry={opened} onClose={() => setOpened(undefined)} />}
    </Page>
  );
}
