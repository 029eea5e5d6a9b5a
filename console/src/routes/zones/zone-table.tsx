import { shownKind } from "@kvarter/core";
import type { ZoneRow } from "@kvarter/core";
import { countBy } from "es-toolkit";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/badge";
import { BIN_COLUMN, DeleteAction } from "@/components/record/delete-action";
import { RecordId } from "@/components/record/record-id";
import { ZoneLocation } from "@/components/record/zone-location";
import { mainDuty } from "@/components/rules/rule-words";
import { CellNote, Cell, Row, RowLink, Table } from "@/components/table";
import { statusLook } from "@/components/status-look";
import { usePhrases } from "@/i18n/language";
import { ATTENTION_LOOK } from "./attention-look";

const WIDE_ONLY = "@max-lg:hidden";

function AttentionMarks({ attention }: Pick<ZoneRow, "attention">) {
  const { t } = useTranslation("zones");
  return attention.map((need) => {
    const { tone, icon: Icon } = ATTENTION_LOOK[need];
    const label = t(`attention.${need}`);
    return (
      <span
        key={need}
        role="img"
        aria-label={label}
        title={label}
        data-tone={tone}
        className="relative ml-1.5 inline-block align-[-2px] text-tone"
      >
        <Icon className="size-3.5" />
      </span>
    );
  });
}

interface Props {
  rows: ZoneRow[];
  onMark(zoneId: string): void;
}

export const ZoneTable = memo(function ZoneTable({ rows, onMark }: Props) {
  const { t } = useTranslation(["record", "rules", "common"]);
  const phrases = usePhrases();
  const namesakes = countBy(rows, ({ name }) => name);
  return (
    <Table
      label={t("common:tabs.zones")}
      columns={[
        { label: t("zone.one") },
        { label: t("fields.kind"), className: `w-42 ${WIDE_ONLY}` },
        { label: t("fields.rules"), className: "w-30 @2xl:w-44" },
        { label: t("delete.label"), className: BIN_COLUMN, unseen: true },
      ]}
    >
      {rows.map((zone) => (
        <Row key={zone.id} onMark={() => onMark(zone.id)}>
          <Cell>
            <RowLink to="/zones/$id" params={{ id: zone.id }}>
              {zone.name}
            </RowLink>
            <AttentionMarks attention={zone.attention} />
            {namesakes[zone.name]! > 1 && <RecordId id={zone.id} />}
            <CellNote>
              <ZoneLocation {...zone} />
              {zone.code && !zone.name.includes(zone.code) && (
                <>
                  {" "}
                  · <span className="font-mono">{zone.code}</span>
                </>
              )}
            </CellNote>
          </Cell>
          <Cell className={WIDE_ONLY}>
            <Badge {...statusLook[shownKind(zone)]}>
              {phrases.names.zoneKind[shownKind(zone)]}
            </Badge>
          </Cell>
          <Cell>
            <span className="font-medium wrap-anywhere">{mainDuty(phrases, zone)}</span>
            <CellNote>{t("rules:count", { count: zone.rules.length })}</CellNote>
          </Cell>
          <Cell className={BIN_COLUMN}>
            <DeleteAction type="zone" record={zone} />
          </Cell>
        </Row>
      ))}
    </Table>
  );
});
