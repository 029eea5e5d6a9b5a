import { matchesSearch } from "@kvarter/core";
import type { OperatorRow, Paged } from "@kvarter/core";
import { useQuery } from "@tanstack/react-query";
import { useSearch } from "@tanstack/react-router";
import { Building2, Landmark } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/badge";
import { FilterBar } from "@/components/filters";
import { Page } from "@/components/page";
import { Surface } from "@/components/panel";
import { BIN_COLUMN, DeleteAction } from "@/components/record/delete-action";
import { NewRecordButton } from "@/components/record/new-record-button";
import { OperatorUses } from "@/components/record/operator-uses";
import { SearchBox } from "@/components/search-box";
import { EmptyState } from "@/components/states";
import { CellNote, Cell, Row, RowLink, Table } from "@/components/table";
import { usePhrases } from "@/i18n/language";
import { PagedRows } from "@/routes/paged-rows";
import { useListParams } from "@/routes/use-list-params";
import { lists } from "@/services/lists";

const OPERATOR_LOOK = {
  municipal: { tone: "info", icon: Landmark },
  private: { tone: "accent", icon: Building2 },
} as const;

/** There are few enough operators for the server to send them all. */
function pageOf(
  operators: OperatorRow[],
  q: string,
  page: number,
  pageSize = 25,
): Paged<OperatorRow> {
  const found = operators.filter(({ name }) => matchesSearch(name, q));
  return {
    rows: found.slice((page - 1) * pageSize, page * pageSize),
    total: found.length,
    page,
    pageSize,
  };
}

export function OperatorsPage() {
  const { t } = useTranslation(["operators", "record"]);
  const { q = "", page = 1 } = useSearch({ from: "/staff/operators" });
  const { operatorName, wayToPay } = usePhrases();
  const { search } = useListParams();
  const operators = useQuery({ ...lists.operators(), select: (all) => pageOf(all, q, page) });
  const columns = [
    { label: t("record:operator.one") },
    { label: t("record:fields.kind"), className: "w-1/5 max-sm:hidden" },
    { label: t("runs"), className: "w-28 sm:w-1/4" },
    { label: t("record:delete.label"), className: BIN_COLUMN, unseen: true },
  ];
  return (
    <Page title={t("title")} about={t("about")} actions={<NewRecordButton type="operator" />}>
      <Surface>
        <FilterBar
          count={operators.data && t("record:operator.count", { count: operators.data.total })}
        >
          <SearchBox label={t("search")} value={q} onSearch={search} />
        </FilterBar>
        <PagedRows
          query={operators}
          filter={{ q }}
          none={<EmptyState icon={Landmark} title={t("none.title")} hint={t("none.hint")} />}
        >
          {(rows) => (
            <Table label={t("title")} columns={columns}>
              {rows.map((operator) => (
                <Row key={operator.id}>
                  <Cell>
                    <RowLink to="/operators/$id" params={{ id: operator.id }}>
                      {operatorName(operator)}
                    </RowLink>
                    <CellNote>
                      {operator.paymentMethods.map(wayToPay).join(", ") || t("noPaymentMethods")}
                    </CellNote>
                  </Cell>
                  <Cell className="max-sm:hidden">
                    <Badge {...OPERATOR_LOOK[operator.kind]}>{t(`kinds.${operator.kind}`)}</Badge>
                  </Cell>
                  <Cell>
                    <OperatorUses operator={operator} />
                  </Cell>
                  <Cell className={BIN_COLUMN}>
                    <DeleteAction type="operator" record={operator} />
                  </Cell>
                </Row>
              ))}
            </Table>
          )}
        </PagedRows>
      </Surface>
    </Page>
  );
}
