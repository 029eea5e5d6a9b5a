import type { ImportEffect, ImportReport, ImportedRecord } from "@kvarter/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Select } from "@/components/inputs";
import { Paging } from "@/components/paging";
import { fieldName } from "@/i18n/field-name";
import { usePhrases } from "@/i18n/language";
import { ReviewMap } from "./review-map";
import { ReviewedRecord } from "./reviewed-record";

const PAGE_SIZE = 25;

interface View {
  effect: ImportEffect;
  /** Only the records that differ in this one. */
  field: string;
  page: number;
  marked?: ImportedRecord;
}

/** The records to which an import does one thing, beside a map of all that it does. */
export function ReviewedRecords({
  report,
  effect,
}: {
  report: ImportReport;
  effect: ImportEffect;
}) {
  const { t } = useTranslation("imports");
  const { number } = usePhrases();
  const [lastView, setView] = useState<View>();
  const view = lastView?.effect === effect ? lastView : { effect, field: "", page: 1 };
  const { field, page, marked }: View = view;
  const { count, items, fields, spots } = report[effect];
  const found = items.filter((item) => !field || item.differences.some((it) => it.field === field));
  const unlisted = (fields[field] ?? count) - found.length;
  const isLastPage = page * PAGE_SIZE >= found.length;

  function markOnMap(record: ImportedRecord) {
    const at = items.indexOf(record);
    setView({ effect, field: "", page: Math.floor(at / PAGE_SIZE) + 1, marked: record });
  }

  return (
    <div className="flex flex-col overflow-clip rounded-row border bg-muted @2xl:flex-row">
      <div className="flex max-h-120 min-w-0 flex-1 flex-col">
        {Object.keys(fields).length > 1 && count > 1 && (
          <div className="border-b p-2">
            <Select
              aria-label={t("differsIn")}
              blank={t("anyField")}
              choices={Object.entries(fields).map(([value, records]) => ({
                value,
                label: `${fieldName(value)} (${number(records)})`,
              }))}
              value={field}
              onChange={({ target }) => setView({ effect, field: target.value, page: 1 })}
            />
          </div>
        )}
        <ul key={`${effect} ${field} ${page}`} className="relative flex-1 divide-y overflow-y-auto">
          {found.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE).map((record) => (
            <ReviewedRecord
              key={`${record.type} ${record.id}`}
              record={record}
              newOperators={report.operators.items}
              marked={record === marked}
              onMark={() => setView({ ...view, marked: record === marked ? undefined : record })}
            />
          ))}
          {unlisted > 0 && isLastPage && (
            <li className="px-4 py-3 text-muted-foreground">
              {t("onMapOnly", { count: unlisted })}
            </li>
          )}
        </ul>
        <Paging
          page={page}
          pageSize={PAGE_SIZE}
          total={found.length}
          onTurn={(turned) => setView({ ...view, page: turned })}
        />
      </div>
      {spots.length > 0 && (
        <ReviewMap report={report} effect={effect} marked={marked} onMark={markOnMap} />
      )}
    </div>
  );
}
