import type { TariffRow } from "@kvarter/core";
import { useQuery } from "@tanstack/react-query";
import { useSearch } from "@tanstack/react-router";
import { ChevronRight, Banknote } from "lucide-react";
import { useTranslation } from "react-i18next";
import { FilterBar } from "@/components/filters";
import { Page } from "@/components/page";
import { Surface } from "@/components/panel";
import { mainDuty } from "@/components/rules/rule-words";
import { SearchBox } from "@/components/search-box";
import { EmptyState } from "@/components/states";
import { CellNote, Cell, Row, RowLink, Table } from "@/components/table";
import { usePhrases } from "@/i18n/language";
import { PagedRows } from "@/routes/paged-rows";
import { useListParams } from "@/routes/use-list-params";
import { lists } from "@/services/lists";
import { priceSlots } from "./price-slots";
import { PriceYear } from "./price-year";

function TariffLine({ tariff }: { tariff: TariffRow }) {
  const { t } = useTranslation("record");
  const phrases = usePhrases();
  const hourly = priceSlots(tariff.rules).filter(({ kind }) => kind !== "cap");
  return (
    <Row>
      <Cell>
        <RowLink to="/prices/$id" params={{ id: tariff.zoneId }}>
          {tariff.names.join(", ")}
        </RowLink>
        <CellNote>
          {[...tariff.municipalities, t("zone.count", { count: tariff.zones })].join(" · ")}
        </CellNote>
        <span className="text-[13px] font-semibold text-info sm:hidden">
          {mainDuty(phrases, { ...tariff, kind: "paid" })}
        </span>
      </Cell>
      <Cell className="max-sm:hidden">
        <span className="flex flex-wrap gap-1.5">
          {hourly.map(({ amount }, index) => (
            <span
              key={index}
              className="rounded-lg bg-info/10 px-2 py-1 text-[13px] font-semibold whitespace-nowrap text-info tabular-nums"
            >
              {phrases.money(amount)}
            </span>
          ))}
        </span>
      </Cell>
      <Cell>
        <span className="flex items-center justify-between">
          <PriceYear year={tariff.priceYear} />
          <ChevronRight className="text-muted-foreground max-sm:hidden" />
        </span>
      </Cell>
    </Row>
  );
}

export function PricesPage() {
  const { t } = useTranslation(["prices", "record"]);
  const { q, page } = useSearch({ from: "/staff/prices" });
  const { search } = useListParams();
  const tariffs = useQuery(lists.tariffs({ q, page }));
  const columns = [
    { label: t("zones") },
    { label: t("perHour"), className: "w-[36%] max-sm:hidden" },
    { label: t("year"), className: "w-27 sm:w-48" },
  ];
  return (
    <Page title={t("title")} about={t("about")}>
      <Surface>
        <FilterBar count={tariffs.data && t("count", { count: tariffs.data.total })}>
          <SearchBox label={t("search")} value={q} onSearch={search} />
        </FilterBar>
        <PagedRows
          query={tariffs}
          filter={{ q }}
          none={<EmptyState icon={Banknote} title={t("none.title")} hint={t("none.hint")} />}
        >
          {(rows) => (
            <Table label={t("title")} columns={columns}>
              {rows.map((tariff) => (
                <TariffLine key={tariff.zoneId} tariff={tariff} />
              ))}
            </Table>
          )}
        </PagedRows>
      </Surface>
    </Page>
  );
}
