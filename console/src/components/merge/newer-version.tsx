import type { FieldDifference, Provenance, RecordType } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Notice } from "@/components/notice";
import { FieldChange } from "@/components/record/field-change";
import { whoAndWhen } from "@/i18n/who-and-when";

interface Props {
  type: RecordType;
  saved: Provenance;
  differences: FieldDifference[];
  /** Left out if the form shows the newer version already. */
  onDiscard?(): void;
}

export function NewerVersion({ type, saved, differences, onDiscard }: Props) {
  const { t } = useTranslation("record");
  if (differences.length === 0) return null;
  return (
    <Notice
      tone={onDiscard ? "caution" : "info"}
      title={t("newer.title", whoAndWhen(saved))}
      action={
        onDiscard && (
          <Button size="small" onClick={onDiscard}>
            {t("clash.discard")}
          </Button>
        )
      }
    >
      <p className="max-sm:sr-only">{t(onDiscard ? "newer.waiting" : "newer.shown")}</p>
      <div
        tabIndex={0}
        className="mt-2 flex max-h-16 flex-wrap gap-x-8 gap-y-2 overflow-y-auto sm:max-h-[20dvh]"
      >
        {differences.map((difference) => (
          <FieldChange key={difference.field} type={type} {...difference} />
        ))}
      </div>
    </Notice>
  );
}
