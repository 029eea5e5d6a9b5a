import type { Checked } from "@kvarter/core";
import { useMutation } from "@tanstack/react-query";
import { useNavigate } from "@tanstack/react-router";
import { isEqual } from "es-toolkit";
import { useEffect, useEffectEvent, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { toast } from "sonner";
import { useCheckedForm } from "@/forms/use-checked-form";
import { announceChange } from "@/services/changes";
import { isRefused } from "@/services/http";
import { queryClient } from "@/services/query-client";
import type { Records, StoredRecord } from "@/services/records";

/** How one kind of record becomes a form, and the form a draft. */
export interface Editing<Stored extends StoredRecord, Values, Draft extends object> {
  records: Records<Stored, Draft>;
  valuesOf(record?: Stored): Values;
  check(values: Values): Checked<Draft>;
}

/** Another editor saved first. */
export interface Clash {
  updatedBy: string;
  updatedAt: string;
  deleted: boolean;
  theirFields: string[];
  myFields: string[];
}

export function useRecordForm<
  Stored extends StoredRecord,
  Values extends FieldValues,
  Draft extends object,
>({ records, valuesOf, check }: Editing<Stored, Values, Draft>, record?: Stored) {
  const { t } = useTranslation("record");
  const navigate = useNavigate();
  const form = useCheckedForm(valuesOf(record), check);
  const [clash, setClash] = useState<Clash | null>(null);
  const startingValues = () => form.formState.defaultValues as Values;
  const remember = (stored: Stored) =>
    queryClient.setQueryData<Stored>([...records.one(stored.id).queryKey], stored);

  /** Moves the form on to a newer version of the record, keeping what was edited since `start`. */
  function rebase(stored: Stored, start: Values) {
    const [edited, newer] = [form.getValues(), valuesOf(stored)];
    form.reset(newer, { keepValues: true });
    if (fieldsThatDiffer(edited, newer).length === 0) return;
    form.reset(replayEdits(start, edited, newer), { keepDefaultValues: true });
  }

  const follow = useEffectEvent((stored?: Stored) => stored && rebase(stored, startingValues()));
  useEffect(() => follow(record), [record]);

  const saving = useMutation({
    mutationFn: (draft: Draft) =>
      record && !clash?.deleted ? records.replace(record, draft) : records.add(draft),
    onMutate: () => structuredClone(form.getValues()),
    async onSuccess(saved, _draft, sent) {
      setClash(null);
      rebase(saved, sent);
      if (saved.id === record?.id) remember(saved);
      else
        await navigate({
          to: `${records.path}/$id`,
          params: { id: saved.id },
          replace: true,
          ignoreBlocker: true,
        });
      announceChange(t("saved", { name: saved.name }), saved);
    },
    onError(error) {
      // An earlier "saved" would cover the notice, and contradict it.
      toast.dismiss();
      if (!isRefused(error, 409) || !error.body.conflict) return;
      const { current, ...stamp } = error.body.conflict;
      setClash({
        ...stamp,
        deleted: !current,
        theirFields: current ? fieldsThatDiffer(valuesOf(record), valuesOf(current as Stored)) : [],
        myFields: fieldsThatDiffer(startingValues(), form.getValues()),
      });
      if (current) remember(current as Stored);
    },
  });

  function discard() {
    form.reset();
    saving.reset();
    setClash(null);
  }

  return { form, saving, clash, discard };
}

function fieldsThatDiffer<Values extends object>(a: Values, b: Values) {
  const fields = Object.keys(a) as (keyof Values & string)[];
  return fields.filter((field) => !isEqual(a[field], b[field]));
}

/** `newer`, with every field that was edited since `start` as the editor has it. */
function replayEdits<Values extends object>(start: Values, edited: Values, newer: Values) {
  const replayed = { ...newer };
  for (const field of fieldsThatDiffer(start, edited)) replayed[field] = edited[field];
  return replayed;
}
