import { PRICE_LIST_STATES, lapsedRules, rulesValidOn, scheduledDays } from "@kvarter/core";
import { yearOfPrice, type PriceListState, type TariffRow } from "@kvarter/core";
import { useQuery } from "@tanstack/react-query";
import { useSearch } from "@tanstack/react-router";
import { uniq } from "es-toolkit";
import { Banknote, CalendarPlus, ChevronRight } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/badge";
import { FigureTile } from "@/components/figure-tile";
import { FilterBar } from "@/components/filters";
import { Page } from "@/components/page";
import { Surface } from "@/components/panel";
import { currentRules, mainDuty } from "@/components/rules/rule-words";
import { SearchBox } from "@/components/search-box";
import { EmptyState } from "@/components/states";
import { CellNote, Cell, Row, RowLink, Table } from "@/components/table";
import { usePhrases } from "@/i18n/language";
import { dayText, today } from "@/i18n/time-text";
import { PagedRows } from "@/routes/paged-rows";
import { useListParams } from "@/routes/use-list-params";
import { ATTENTION_LOOK } from "@/routes/zones/attention-look";
import { lists } from "@/services/lists";
import { priceSlots } from "./price-slots";
import { PriceYear } from "./price-year";

const STATE_LOOK = {
  ...ATTENTION_LOOK,
  scheduled: { tone: "accent", icon: CalendarPlus },
} as const;

function StateTile({ state, chosen }: { state: PriceListState; chosen: boolean }) {
  const { t } = useTranslation("prices");
  const { narrow } = useListParams();
  return (
    <FigureTile
      {...STATE_LOOK[state]}
      label={t(`states.${state}`)}
      count={useQuery(lists.tariffs({ state, pageSize: 1 })).data?.total}
      chosen={chosen}
      onChoose={() => narrow({ state: chosen ? undefined : state })}
    />
  );
}

function Standing({ rules, source }: TariffRow) {
  const { t } = useTranslation("prices");
  const [next] = scheduledDays(rules, today());
  const years = priceSlots(rulesValidOn(rules, today())).map(({ uses }) =>
    yearOfPrice(uses[0]!.rule, source),
  );
  return (
    <span className="flex flex-wrap items-center gap-1.5">
      {lapsedRules(rules, today()).length > 0 && <Badge tone="bad">{t("states.lapsed")}</Badge>}
      {uniq(years).map((year) => (
        <PriceYear key={year} year={year} />
      ))}
      {next && (
        <span className="w-full text-[13px] text-accent">
          {t("changesOn", { date: dayText(next) })}
        </span>
      )}
    </span>
  );
}

function TariffLine({ tariff }: { tariff: TariffRow }) {
  const { t } = useTranslation("record");
  const phrases = usePhrases();
  const hourly = priceSlots(currentRules(tariff.rules)).filter(({ kind }) => kind !== "cap");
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
          {mainDuty(phrases, tariff)}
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
          <Standing {...tariff} />
          <ChevronRight className="text-muted-foreground max-sm:hidden" />
        </span>
      </Cell>
    </Row>
  );
}

export function PricesPage() {
  const { t } = useTranslation(["prices", "record"]);
  const { q, state, page } = useSearch({ from: "/staff/prices" });
  const { search } = useListParams();
  const tariffs = useQuery(lists.tariffs({ q, state, page }));
  const columns = [
    { label: t("zones") },
    { label: t("perHour"), className: "w-[36%] max-sm:hidden" },
    { label: t("year"), className: "w-27 sm:w-60" },
  ];
  return (
    <Page title={t("title")} about={t("about")}>
      <div role="group" aria-label={t("show")} className="flex flex-wrap gap-2 sm:gap-3">
        {PRICE_LIST_STATES.map((each) => (
          <StateTile key={each} state={each} chosen={each === state} />
        ))}
      </div>
      <Surface>
        <FilterBar count={tariffs.data && t("count", { count: tariffs.data.total })}>
          <SearchBox label={t("search")} value={q} onSearch={search} />
        </FilterBar>
        <PagedRows
          query={tariffs}
          filter={{ q, state }}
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
