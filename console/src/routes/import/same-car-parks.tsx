import type { ImportReport, SheetMapping } from "@kvarter/core";
import { xor } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { Checkbox } from "@/components/inputs";
import { Panel } from "@/components/panel";

export type Rename = ImportReport["renamed"]["items"][number];

interface Props {
  renames: Rename[];
  sheet: SheetMapping | undefined;
  onSettle(settled: SheetMapping): void;
}

export function SameCarParks({ renames, sheet, onSettle }: Props) {
  const { t } = useTranslation("imports");
  if (renames.length === 0) return null;
  const separate = sheet?.separateRows ?? [];
  return (
    <Panel title={t("same.title", { count: renames.length })} about={t("same.about")}>
      <div className="-m-1 max-h-64 overflow-y-auto p-1 wrap-anywhere">
        {renames.map(({ row, from, to }) => (
          <Checkbox
            key={row}
            label={t("same.renamed", { from, to })}
            hint={t("row", { position: row })}
            checked={!separate.includes(row)}
            onChange={() => onSettle({ separateRows: xor(separate, [row]) })}
          />
        ))}
      </div>
    </Panel>
  );
}
