import { SHEET_COLUMNS } from "@kvarter/core";
import type { ReadColumn, SheetColumn, SheetMapping } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Field } from "@/components/field";
import { Select, choicesOf } from "@/components/inputs";
import { Panel } from "@/components/panel";

interface Props {
  columns: ReadColumn[];
  sheet: SheetMapping | undefined;
  onSettle(settled: SheetMapping): void;
}

export function SheetColumns({ columns, sheet, onSettle }: Props) {
  const { t } = useTranslation("imports");
  if (columns.length === 0) return null;
  const assigned = new Map(Object.entries(sheet?.columns ?? {}));

  function assign(heading: string, column: SheetColumn | null) {
    const others = [...assigned].map(([other, its]) => [other, its === column ? null : its]);
    onSettle({ columns: Object.fromEntries([...others, [heading, column]]) });
  }

  return (
    <Panel title={t("sheet.title")} about={t("sheet.about")}>
      <div className="grid grid-cols-[repeat(auto-fill,minmax(10rem,1fr))] gap-4">
        {columns.map(({ heading, column, example }) => {
          const value = (assigned.has(heading) ? assigned.get(heading) : column) ?? "";
          return (
            <Field key={heading} label={heading} hint={example} className="*:truncate">
              <Select
                blank={t("sheet.notRead")}
                choices={choicesOf(SHEET_COLUMNS, (choice) => t(`columns.${choice}`))}
                value={value}
                onChange={({ target }) => assign(heading, (target.value as SheetColumn) || null)}
                className={value ? undefined : "*:border-caution *:text-caution"}
              />
            </Field>
          );
        })}
      </div>
    </Panel>
  );
}
