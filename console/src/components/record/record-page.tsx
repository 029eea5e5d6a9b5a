import { Link } from "@tanstack/react-router";
import { History } from "lucide-react";
import type { ReactNode } from "react";
import { FormProvider, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Dialog } from "@/components/dialog";
import { SaveBar } from "@/components/form/save-bar";
import { SaveFailure } from "@/components/form/save-failure";
import { MergeDialog } from "@/components/merge/merge-dialog";
import { NewerVersion } from "@/components/merge/newer-version";
import { Notice } from "@/components/notice";
import { Page } from "@/components/page";
import { whoAndWhen } from "@/i18n/who-and-when";
import type { StoredRecord } from "@/services/records";
import { DeleteAction } from "./delete-action";
import { useRecordForm } from "./use-record-form";
import type { Editing } from "./use-saving";

interface Props<Stored extends StoredRecord, Values, Draft extends object> {
  editing: Editing<Stored, Values, Draft>;
  /** Left out for a new one. */
  record?: Stored;
  about?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

/** The page of one zone, car park or operator: its heading, its form and all that saving involves. */
export function RecordPage<
  Stored extends StoredRecord,
  Values extends FieldValues,
  Draft extends object,
>({ editing, record, about, actions, children }: Props<Stored, Values, Draft>) {
  const { t } = useTranslation(["record", "common"]);
  const { type, path } = editing.records;
  const { form, saving, news, conflict, versions, isDeleted, ...editor } = useRecordForm(
    editing,
    record,
  );
  return (
    <Page
      title={record?.name ?? t(`${type}.new`)}
      about={about}
      parent={{ label: t(`${type}.all`), link: { to: path } }}
      actions={
        record && (
          <>
            {actions}
            <Button asChild icon={History}>
              <Link to="/history" search={{ recordType: type, recordId: record.id }}>
                {t("common:tabs.history")}
              </Link>
            </Button>
            <DeleteAction type={type} record={record} onItsPage />
          </>
        )
      }
    >
      <FormProvider {...form}>
        <form noValidate onSubmit={editor.save} className="flex flex-col gap-5">
          {children}
          <SaveBar
            label={t(`${type}.save`)}
            busy={saving.isPending}
            idleText={record && !isDeleted ? t("lastSaved", whoAndWhen(record)) : undefined}
          >
            {isDeleted && (
              <Notice tone="caution" title={t("gone")}>
                {t("missingHint")}
              </Notice>
            )}
            {record && news && !isDeleted && (
              <NewerVersion
                type={type}
                saved={record}
                differences={news}
                onDiscard={editor.isBehind ? editor.discard : undefined}
              />
            )}
            {!conflict && <SaveFailure error={saving.error} />}
          </SaveBar>
        </form>
      </FormProvider>
      {conflict && versions && (
        <MergeDialog
          type={type}
          saved={conflict}
          versions={versions}
          mergeLabel={t("clash.mergeAndSave")}
          onMerge={editor.saveMerged}
          onClose={saving.reset}
        />
      )}
      {conflict && !versions && (
        <Dialog
          title={t("clash.deleted", whoAndWhen(conflict))}
          about={t("clash.stillHere")}
          closeLabel={t("leave.stay")}
          onClose={saving.reset}
          actions={
            <Button kind="main" onClick={editor.saveAsNew}>
              {t("clash.saveAsNew")}
            </Button>
          }
        />
      )}
    </Page>
  );
}
