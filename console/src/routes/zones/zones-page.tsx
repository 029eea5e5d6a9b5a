import { ATTENTIONS, ZONE_KINDS, ZONE_SORTS } from "@kvarter/core";
import { useQuery } from "@tanstack/react-query";
import { Link, useSearch } from "@tanstack/react-router";
import { compact, union } from "es-toolkit";
import { Map } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { FigureTile } from "@/components/figure-tile";
import { FilterBar, FilterSelect, FilterTag } from "@/components/filters";
import { choicesOf } from "@/components/inputs";
import { ListBesideMap } from "@/components/map/list-beside-map";
import { Page } from "@/components/page";
import { Surface } from "@/components/panel";
import { NewRecordButton } from "@/components/record/new-record-button";
import { useOperatorName } from "@/components/record/operator-names";
import { SearchBox } from "@/components/search-box";
import { EmptyState } from "@/components/states";
import { usePhrases } from "@/i18n/language";
import { PagedRows } from "@/routes/paged-rows";
import { useListParams } from "@/routes/use-list-params";
import { lists } from "@/services/lists";
import { ATTENTION_LOOK } from "./attention-look";
import { ZoneTable } from "./zone-table";
import { ZonesMap } from "./zones-map";

export function ZonesPage() {
  const { t } = useTranslation(["zones", "record"]);
  const { names } = usePhrases();
  const { page, sort = "area", ...filter } = useSearch({ from: "/staff/zones" });
  const { narrow, search } = useListParams();
  const descending = sort === "area" || sort === "updatedAt";
  const zones = useQuery(lists.zones({ ...filter, page, sort, descending }));
  const summary = useQuery(lists.zoneSummary()).data;
  const municipality = useQuery(lists.municipalities()).data?.rows.find(
    ({ name }) => name === filter.municipality,
  );
  const isBare = municipality?.zones === 0;
  const operatorName = useOperatorName();
  const [markedId, setMarkedId] = useState<string>();

  return (
    <Page title={t("title")} about={t("about")} actions={<NewRecordButton type="zone" />}>
      <div role="group" aria-label={t("needsAttention")} className="flex flex-wrap gap-2 sm:gap-3">
        {ATTENTIONS.map((attention) => (
          <FigureTile
            key={attention}
            tone={ATTENTION_LOOK[attention].tone}
            label={t(`attention.${attention}`)}
            count={summary?.attention[attention]}
            chosen={filter.attention === attention}
            onChoose={() =>
              narrow({ attention: filter.attention === attention ? undefined : attention })
            }
          />
        ))}
      </div>
      <Surface className="flex flex-1 flex-col">
        <FilterBar count={zones.data && t("record:zone.count", { count: zones.data.total })}>
          {filter.operatorId && (
            <FilterTag
              label={operatorName(filter.operatorId) ?? filter.operatorId}
              onLift={() => narrow({ operatorId: undefined })}
            />
          )}
          <SearchBox label={t("search")} value={filter.q} onSearch={search} />
          <FilterSelect
            label={t("record:fields.municipality")}
            blank={t("allMunicipalities")}
            value={filter.municipality}
            choices={choicesOf(
              union(summary?.municipalities ?? [], compact([filter.municipality])),
              String,
            )}
            onChoose={(municipality) => narrow({ municipality })}
          />
          <FilterSelect
            label={t("record:fields.kind")}
            blank={t("allKinds")}
            value={filter.kind}
            choices={choicesOf(ZONE_KINDS, (kind) => names.zoneKind[kind])}
            onChoose={(kind) => narrow({ kind })}
          />
          <FilterSelect
            label={t("order")}
            value={sort}
            choices={choicesOf(ZONE_SORTS, (sort) => t(`sorts.${sort}`))}
            onChoose={(sort) => narrow({ sort })}
          />
        </FilterBar>
        <ListBesideMap
          map={
            <ZonesMap
              filter={filter}
              rows={zones.data?.rows}
              markedId={markedId}
              frame={municipality?.bounds ?? undefined}
            />
          }
        >
          <PagedRows
            query={zones}
            filter={isBare ? {} : filter}
            none={
              <EmptyState
                icon={Map}
                title={
                  isBare ? t("none.here", { municipality: municipality.name }) : t("none.title")
                }
                hint={t("none.hint")}
              >
                <Button asChild>
                  <Link to="/import">{t("none.import")}</Link>
                </Button>
              </EmptyState>
            }
          >
            {(rows) => <ZoneTable rows={rows} onMark={setMarkedId} />}
          </PagedRows>
        </ListBesideMap>
      </Surface>
    </Page>
  );
}
