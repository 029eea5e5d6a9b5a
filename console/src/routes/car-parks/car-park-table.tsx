import { carParkRuleSet, isPriceKnown, type StaffCarPark } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { BIN_COLUMN, DeleteAction } from "@/components/record/delete-action";
import { useOperatorName } from "@/components/record/operator-names";
import { mainDuty } from "@/components/rules/rule-words";
import { CellNote, Cell, Row, RowLink, Table } from "@/components/table";
import { usePhrases } from "@/i18n/language";

interface Props {
  rows: StaffCarPark[];
  onMark(carParkId: string): void;
}

export function CarParkTable({ rows, onMark }: Props) {
  const { t } = useTranslation(["record", "carParks", "common"]);
  const phrases = usePhrases();
  const operatorName = useOperatorName();
  const notKnown = <CellNote>{t("common:notKnown")}</CellNote>;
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
        const { id, name, operatorId, municipality, capacity } = carPark;
        const ruleSet = carParkRuleSet(carPark);
        return (
          <Row key={id} onMark={() => onMark(id)}>
            <Cell>
              <RowLink to="/car-parks/$id" params={{ id }}>
                {name}
              </RowLink>
              <CellNote>
                {[municipality, operatorName(operatorId)].filter(Boolean).join(" · ")}
              </CellNote>
            </Cell>
            <Cell>{isPriceKnown(ruleSet) ? mainDuty(phrases, ruleSet) : notKnown}</Cell>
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
