import { useQuery } from "@tanstack/react-query";
import { Link, useSearch } from "@tanstack/react-router";
import { SquareParking } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { FilterBar, FilterSelect, FilterTag } from "@/components/filters";
import { ListBesideMap } from "@/components/map/list-beside-map";
import { Page } from "@/components/page";
import { Surface } from "@/components/panel";
import { NewRecordButton } from "@/components/record/new-record-button";
import { useOperatorChoices } from "@/components/record/operator-names";
import { SearchBox } from "@/components/search-box";
import { EmptyState } from "@/components/states";
import { PagedRows } from "@/routes/paged-rows";
import { useListParams } from "@/routes/use-list-params";
import { lists } from "@/services/lists";
import { CarParkTable } from "./car-park-table";
import { CarParksMap } from "./car-parks-map";

export function CarParksPage() {
  const { t } = useTranslation(["carParks", "record"]);
  const { page, ...filter } = useSearch({ from: "/staff/car-parks" });
  const { narrow, search } = useListParams();
  const carParks = useQuery(lists.carParks({ ...filter, page }));
  const operators = useOperatorChoices();
  const [markedId, setMarkedId] = useState<string>();

  return (
    <Page title={t("title")} about={t("about")} actions={<NewRecordButton type="carPark" />}>
      <Surface className="flex flex-1 flex-col">
        <FilterBar
          count={carParks.data && t("record:carPark.count", { count: carParks.data.total })}
        >
          {filter.municipality && (
            <FilterTag
              label={filter.municipality}
              onLift={() => narrow({ municipality: undefined })}
            />
          )}
          <SearchBox label={t("search")} value={filter.q} onSearch={search} />
          <FilterSelect
            label={t("record:fields.operatorId")}
            blank={t("record:operator.all")}
            value={filter.operatorId}
            choices={operators}
            onChoose={(operatorId) => narrow({ operatorId })}
          />
        </FilterBar>
        <ListBesideMap
          map={<CarParksMap filter={filter} rows={carParks.data?.rows} markedId={markedId} />}
        >
          <PagedRows
            query={carParks}
            filter={filter}
            none={
              <EmptyState icon={SquareParking} title={t("none.title")} hint={t("none.hint")}>
                <Button asChild>
                  <Link to="/import" search={{ source: "car-parks" }}>
                    {t("none.import")}
                  </Link>
                </Button>
              </EmptyState>
            }
          >
            {(rows) => <CarParkTable rows={rows} onMark={setMarkedId} />}
          </PagedRows>
        </ListBesideMap>
      </Surface>
    </Page>
  );
}
