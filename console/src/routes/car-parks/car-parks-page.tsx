import { boundsAround, carParkRuleSet, type StaffCarPark } from "@kvarter/core";
import { useQuery } from "@tanstack/react-query";
import { Link, useNavigate, useSearch } from "@tanstack/react-router";
import { SquareParking } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { FilterSelect } from "@/components/filters";
import { BackdropMap } from "@/components/map/backdrop-map";
import { busiestTown } from "@/components/map/features";
import { ListBesideMap } from "@/components/map/list-beside-map";
import { Page } from "@/components/page";
import { FilterBar, Surface } from "@/components/panel";
import { BIN_COLUMN, DeleteAction } from "@/components/record/delete-action";
import { NewRecordButton } from "@/components/record/new-record-button";
import { useOperatorChoices, useOperatorName } from "@/components/record/operator-entry";
import { mainDuty } from "@/components/rules/rule-words";
import { SearchBox } from "@/components/search-box";
import { Blank } from "@/components/states";
import { Aside, Cell, Row, RowLink, Table } from "@/components/table";
import { usePhrases } from "@/i18n/language";
import { PagedRows } from "@/routes/paged-rows";
import { useListAddress } from "@/routes/use-list-address";
import { lists } from "@/services/lists";
import { CarParkPin } from "./car-park-pin";

function CarParkTable({ rows, onMark }: { rows: StaffCarPark[]; onMark(id?: string): void }) {
  const { t } = useTranslation(["record", "carParks", "common"]);
  const phrases = usePhrases();
  const operatorName = useOperatorName();
  const notKnown = <Aside>{t("common:notKnown")}</Aside>;
  return (
    <Table
      label={t("carParks:title")}
      columns={[
        { label: t("carPark.one") },
        { label: t("carParks:price"), className: "w-26 @2xl:w-36" },
        { label: t("fields.capacity"), className: "w-26 @max-md:hidden" },
        { label: t("delete.label"), className: BIN_COLUMN, unseen: true },
      ]}
    >
      {rows.map((carPark) => {
        const { id, name, operatorId, capacity } = carPark;
        const ruleSet = carParkRuleSet(carPark);
        return (
          <Row key={id} onMark={(marked) => onMark(marked ? id : undefined)}>
            <Cell>
              <RowLink to="/car-parks/$id" params={{ id }}>
                {name}
              </RowLink>
              <Aside>{operatorName(operatorId)}</Aside>
            </Cell>
            <Cell>{ruleSet.incomplete ? notKnown : mainDuty(phrases, ruleSet)}</Cell>
            <Cell className="tabular-nums @max-md:hidden">
              {capacity === null ? notKnown : phrases.number(capacity)}
            </Cell>
            <Cell className={BIN_COLUMN}>
              <DeleteAction type="carPark" record={carPark} />
            </Cell>
          </Row>
        );
      })}
    </Table>
  );
}

export function CarParksPage() {
  const { t } = useTranslation(["carParks", "record"]);
  const navigate = useNavigate();
  const { page, ...filter } = useSearch({ from: "/staff/car-parks" });
  const { narrow, search } = useListAddress();
  const carParks = useQuery(lists.carParks({ ...filter, page }));
  const operators = useOperatorChoices();
  const [markedId, setMarkedId] = useState<string>();
  const shown = carParks.data?.rows ?? [];

  const map = (
    <BackdropMap
      frame={busiestTown(shown.map(({ location }) => boundsAround(location, 300)))}
      follow={shown.map(({ id }) => id).join()}
    >
      {shown.map(({ id, name, location }) => (
        <CarParkPin
          key={id}
          {...{ name, location }}
          marked={id === markedId}
          onClick={() => navigate({ to: "/car-parks/$id", params: { id } })}
        />
      ))}
    </BackdropMap>
  );

  return (
    <Page title={t("title")} about={t("about")} actions={<NewRecordButton type="carPark" />}>
      <Surface className="flex flex-1 flex-col">
        <FilterBar
          count={carParks.data && t("record:carPark.count", { count: carParks.data.total })}
        >
          <SearchBox label={t("search")} value={filter.q} onSearch={search} />
          <FilterSelect
            label={t("record:fields.operatorId")}
            blank={t("record:operator.all")}
            value={filter.operatorId}
            choices={operators}
            onChoose={(operatorId) => narrow({ operatorId })}
          />
        </FilterBar>
        <ListBesideMap map={map}>
          <PagedRows
            query={carParks}
            filter={filter}
            none={
              <Blank icon={SquareParking} title={t("none.title")} hint={t("none.hint")}>
                <Button asChild>
                  <Link to="/import" search={{ source: "car-parks" }}>
                    {t("none.import")}
                  </Link>
                </Button>
              </Blank>
            }
          >
            {(rows) => <CarParkTable rows={rows} onMark={setMarkedId} />}
          </PagedRows>
        </ListBesideMap>
      </Surface>
    </Page>
  );
}
