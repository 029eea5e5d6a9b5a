import { matchesSearch, type MunicipalityOverview } from "@kvarter/core";
import { useQuery } from "@tanstack/react-query";
import { Link, useSearch } from "@tanstack/react-router";
import { countBy, sortBy } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { FigureTile } from "@/components/figure-tile";
import { FilterBar, FilterSelect } from "@/components/filters";
import { choicesOf } from "@/components/inputs";
import { ListBesideMap } from "@/components/map/list-beside-map";
import { Notice } from "@/components/notice";
import { Page } from "@/components/page";
import { Surface } from "@/components/panel";
import { SearchBox } from "@/components/search-box";
import { PagedRows } from "@/routes/paged-rows";
import { useListParams } from "@/routes/use-list-params";
import { lists } from "@/services/lists";
import { COVERAGES, COVERAGE_LOOK, MUNICIPALITY_SORTS, coverageOf, placesIn } from "./coverage";
import { CoverageMap } from "./coverage-map";
import { MunicipalityTable } from "./municipality-table";

/** They come by name, and stay so where their counts are equal. */
const DIRECTIONS = { most: -1, fewest: 1, name: 0 };

function BordersNotice({ rows, unplaced }: MunicipalityOverview) {
  const { t } = useTranslation("municipalities");
  const lacking = rows.filter(({ bounds }) => !bounds).length;
  if (lacking === 0) return null;
  const title = lacking < rows.length ? t("borders.some", { count: lacking }) : t("borders.none");
  const action = (
    <Button asChild>
      <Link to="/import" search={{ source: "municipalities" }}>
        {t("borders.import")}
      </Link>
    </Button>
  );
  return (
    <Notice tone="info" title={title} action={action}>
      {t("borders.about")} {unplaced > 0 && t("borders.unplaced", { count: unplaced })}
    </Notice>
  );
}

export function MunicipalitiesPage() {
  const { t } = useTranslation(["municipalities", "zones"]);
  const { q, coverage, sort = "most" } = useSearch({ from: "/staff/municipalities" });
  const { narrow, search } = useListParams();
  const [marked, setMarked] = useState<string>();
  const overview = useQuery(lists.municipalities()).data;
  const listed = useQuery({
    ...lists.municipalities(),
    select({ rows: all }) {
      const found = all
        .filter((row) => !coverage || coverageOf(row) === coverage)
        .filter(({ name }) => matchesSearch(name, q ?? ""));
      const rows = sortBy(found, [(row) => DIRECTIONS[sort] * placesIn(row)]);
      return { rows, total: rows.length, page: 1, pageSize: all.length };
    },
  });
  const counts = overview && countBy(overview.rows, coverageOf);
  const list = (
    <PagedRows query={listed} filter={{ q, coverage }} none={null}>
      {(rows) => <MunicipalityTable rows={rows} onMark={setMarked} />}
    </PagedRows>
  );

  return (
    <Page title={t("title")} about={t("about")}>
      {overview && <BordersNotice {...overview} />}
      <div
        role="group"
        aria-label={t("coverage.label")}
        className="grid gap-2 sm:grid-cols-3 sm:gap-3"
      >
        {COVERAGES.map((it) => (
          <FigureTile
            key={it}
            {...COVERAGE_LOOK[it]}
            label={t(`coverage.${it}`)}
            count={counts && (counts[it] ?? 0)}
            chosen={coverage === it}
            onChoose={() => narrow({ coverage: coverage === it ? undefined : it })}
          />
        ))}
      </div>
      <Surface className="flex flex-1 flex-col">
        <FilterBar count={listed.data && t("count", { count: listed.data.total })}>
          <SearchBox label={t("search")} value={q} onSearch={search} />
          <FilterSelect
            label={t("zones:order")}
            value={sort}
            choices={choicesOf(MUNICIPALITY_SORTS, (sort) => t(`sorts.${sort}`))}
            onChoose={(sort) => narrow({ sort })}
          />
        </FilterBar>
        {overview?.rows.some(({ bounds }) => bounds) ? (
          <ListBesideMap map={<CoverageMap rows={listed.data?.rows} marked={marked} />}>
            {list}
          </ListBesideMap>
        ) : (
          <div className="@container flex flex-1 flex-col">{list}</div>
        )}
      </Surface>
    </Page>
  );
}
