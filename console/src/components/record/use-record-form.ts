import { differencesOf } from "@kvarter/core";
import { useQuery } from "@tanstack/react-query";
import { useNavigate } from "@tanstack/react-router";
import { isEqual, pickBy } from "es-toolkit";
import { useEffect, useEffectEvent } from "react";
import type { FieldValues } from "react-hook-form";
import { showRefusedFields, useCheckedForm } from "@/forms/use-checked-form";
import { conflictOf, isRefused } from "@/services/http";
import { queryClient } from "@/services/query-client";
import type { StoredRecord } from "@/services/records";
import { draftOf, useSaving, type Editing } from "./use-saving";
import { useStartingVersion } from "./use-starting-version";

/** `latest` is the record as it was last read, which may be newer than what the form began from. */
export function useRecordForm<
  Stored extends StoredRecord,
  Values extends FieldValues,
  Draft extends object,
>(editing: Editing<Stored, Values, Draft>, latest?: Stored) {
  const { records, valuesOf, check } = editing;
  const navigate = useNavigate();
  const form = useCheckedForm(valuesOf(latest), check);
  const { saving, firstUnanswered } = useSaving(editing);
  const { start, isBehind, unseen, moveOn } = useStartingVersion(latest, form.formState.isDirty);
  const reading = useQuery({ ...records.one(latest?.id ?? ""), enabled: false });

  const follow = useEffectEvent(() => unseen && form.reset(valuesOf(start)));
  useEffect(() => void follow(), [start]);

  const remember = (stored: Stored) =>
    queryClient.setQueryData<Stored>([...records.one(stored.id).queryKey], stored);

  function startFrom(stored: Stored, edits: Partial<Values> = {}) {
    const values = valuesOf(stored);
    moveOn(stored);
    remember(stored);
    form.reset(values, { keepValues: true });
    if (isEqual(form.getValues(), values) && isEqual({ ...values, ...edits }, values)) return;
    form.reset({ ...values, ...edits }, { keepDefaultValues: true });
  }

  const saveOnto = (onto?: Stored) =>
    form.handleSubmit((draft) => {
      const sent = structuredClone(form.getValues());
      saving.mutate(
        { draft, onto },
        {
          onError(error) {
            showRefusedFields(form, error);
            const current = conflictOf<Stored>(error)?.current;
            if (current) remember(current);
          },
          onSuccess(saved) {
            const typedSince = (value: unknown, field: keyof Values) =>
              !isEqual(value, sent[field]);
            startFrom(saved, pickBy(form.getValues(), typedSince));
            if (saved.id === latest?.id) return;
            const to = `${records.path}/$id` as const;
            void navigate({ to, params: { id: saved.id }, replace: true, ignoreBlocker: true });
          },
        },
      );
    });

  const conflict = conflictOf<Stored>(saving.error);
  const theirs = conflict?.current;
  return {
    form,
    saving,
    save: saveOnto(start),
    saveAsNew: saveOnto(),
    isBehind,
    isDeleted: isRefused(reading.error, 404),
    /** What has been saved since the editor last took a version into the form. */
    news: unseen && differencesOf(draftOf(editing, unseen.from), draftOf(editing, unseen.to)),
    conflict,
    versions: theirs && {
      start: start ? draftOf(editing, start) : (firstUnanswered ?? saving.variables!.draft),
      mine: saving.variables!.draft,
      theirs: draftOf(editing, theirs),
    },
    saveMerged(merged: Draft) {
      startFrom(theirs!, valuesOf(merged as Draft & Stored));
      void saveOnto(theirs!)();
      saving.reset();
    },
    discard() {
      startFrom(theirs ?? latest!);
      saving.reset();
    },
  };
}
