import type { OperatorRow, StaffOperator } from "@kvarter/core";
import { Check } from "lucide-react";
import { useId, type SyntheticEvent } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Dialog } from "@/components/dialog";
import { SaveFailure } from "@/components/form/save-failure";
import { showRefusedFields, useCheckedForm } from "@/forms/use-checked-form";
import { isRefused } from "@/services/http";
import { lists } from "@/services/lists";
import { queryClient } from "@/services/query-client";
import { OperatorFacts } from "./operator-facts";
import { OPERATOR_EDITING } from "./operator-values";
import { useSaving } from "./use-saving";

interface Props {
  onAdded(operatorId: string): void;
  onClose(): void;
}

export function NewOperatorDialog({ onAdded, onClose }: Props) {
  const { t } = useTranslation(["record", "operators"]);
  const form = useCheckedForm(OPERATOR_EDITING.valuesOf(), OPERATOR_EDITING.check);
  const { saving } = useSaving(OPERATOR_EDITING);
  const formId = useId();

  function onSuccess(saved: StaffOperator) {
    // It must be among the choices before it is chosen.
    queryClient.setQueryData<OperatorRow[]>([...lists.operators().queryKey], (rows = []) => [
      ...rows.filter(({ id }) => id !== saved.id),
      { ...saved, usedBy: { zones: 0, carParks: 0 } },
    ]);
    onAdded(saved.id);
    onClose();
  }

  function submit(event: SyntheticEvent) {
    // React would pass it on to the form that the dialog was opened from.
    event.stopPropagation();
    const onError = (error: Error) => showRefusedFields(form, error);
    void form.handleSubmit((draft) => saving.mutate({ draft }, { onSuccess, onError }))(event);
  }

  return (
    <Dialog
      title={t("operator.new")}
      about={t("operators:addHint")}
      typedIn={form.formState.isDirty}
      onClose={onClose}
      actions={
        <Button type="submit" form={formId} kind="main" icon={Check} busy={saving.isPending}>
          {t("operator.save")}
        </Button>
      }
    >
      <FormProvider {...form}>
        <form id={formId} noValidate onSubmit={submit} className="grid gap-4">
          <OperatorFacts />
          {!isRefused(saving.error, 400) && <SaveFailure error={saving.error} />}
        </form>
      </FormProvider>
    </Dialog>
  );
}
