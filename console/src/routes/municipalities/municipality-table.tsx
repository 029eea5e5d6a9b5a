import type { MunicipalityRow } from "@kvarter/core";
import { Link } from "@tanstack/react-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/badge";
import { Cell, CellNote, Row, RowLink, Table } from "@/components/table";
import { usePhrases } from "@/i18n/language";
import { COVERAGE_LOOK, coverageOf } from "./coverage";

const WIDE_ONLY = "@max-xl:hidden";
const FIGURES = "text-right tabular-nums";
const NONE = <span className="text-muted-foreground">0</span>;

interface Props {
  rows: MunicipalityRow[];
  onMark(name: string): void;
}

export const MunicipalityTable = memo(function MunicipalityTable({ rows, onMark }: Props) {
  const { t } = useTranslation(["municipalities", "record", "common"]);
  const { number } = usePhrases();
  return (
    <Table
      label={t("title")}
      columns={[
        { label: t("record:fields.municipality") },
        { label: t("coverage.label"), className: `w-1/3 ${WIDE_ONLY}` },
        { label: t("common:tabs.zones"), className: `w-16 @sm:w-36 ${FIGURES}` },
        { label: t("common:tabs.carParks"), className: `w-24 @sm:w-30 ${FIGURES}` },
      ]}
    >
      {rows.map((row) => {
        const { name, zones, unconfirmedZones, carParks } = row;
        const coverage = coverageOf(row);
        return (
          <Row key={name} onMark={() => onMark(name)}>
            <Cell>
              <RowLink to="/zones" search={{ municipality: name }}>
                {name}
              </RowLink>
              <span className="@xl:hidden">
                <CellNote>{t(`coverage.${coverage}`)}</CellNote>
              </span>
            </Cell>
            <Cell className={WIDE_ONLY}>
              <Badge {...COVERAGE_LOOK[coverage]}>{t(`coverage.${coverage}`)}</Badge>
            </Cell>
            <Cell className={FIGURES}>
              {zones > 0 ? <span className="font-medium">{number(zones)}</span> : NONE}
              {coverage === "zones" && unconfirmedZones > 0 && (
                <span className="@max-sm:hidden">
                  <CellNote>{t("confirmed", { count: zones - unconfirmedZones })}</CellNote>
                </span>
              )}
            </Cell>
            <Cell className={FIGURES}>
              {carParks > 0 ? (
                <Link
                  to="/car-parks"
                  search={{ municipality: name }}
                  aria-label={`${name}: ${t("record:carPark.count", { count: carParks })}`}
                  className="relative -m-2 rounded p-2 font-medium text-accent underline decoration-accent/40 underline-offset-4 hover:decoration-accent"
                >
                  {number(carParks)}
                </Link>
              ) : (
                NONE
              )}
            </Cell>
          </Row>
        );
      })}
    </Table>
  );
});
