import { Link } from "@tanstack/react-router";
import { History } from "lucide-react";
import type { ReactNode } from "react";
import { FormProvider, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { SaveBar } from "@/components/form/save-bar";
import { Notice } from "@/components/notice";
import { Page } from "@/components/page";
import { failureText } from "@/i18n/failure-text";
import { whoAndWhen } from "@/i18n/who-and-when";
import { isRefused } from "@/services/http";
import type { StoredRecord } from "@/services/records";
import { ClashNotice } from "./clash-notice";
import { DeleteAction } from "./delete-action";
import { useRecordForm, type Editing } from "./use-record-form";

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
  const { form, saving, clash, discard } = useRecordForm(editing, record);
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
        <form
          noValidate
          onSubmit={form.handleSubmit((draft) => saving.mutate(draft))}
          className="flex flex-col gap-5"
        >
          {children}
          <SaveBar
            label={t(`${type}.save`)}
            busy={saving.isPending}
            idleText={record && t("lastSaved", whoAndWhen(record))}
          >
            {clash && <ClashNotice clash={clash} onDiscard={discard} />}
            {saving.isError && !(clash && isRefused(saving.error, 409)) && (
              <Notice tone="bad" title={t("saveFailed")}>
                {failureText(saving.error)}
              </Notice>
            )}
          </SaveBar>
        </form>
      </FormProvider>
    </Page>
  );
}
