import { differingFields, newRecordId, type Checked } from "@kvarter/core";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner";
import { announceChange } from "@/services/changes";
import { conflictOf, isUnanswered } from "@/services/http";
import type { Records, StoredRecord } from "@/services/records";

/** How one kind of record becomes a form, and the form a draft. */
export interface Editing<Stored extends StoredRecord, Values, Draft extends object> {
  records: Records<Stored, Draft>;
  valuesOf(record?: Stored): Values;
  check(values: Values): Checked<Draft>;
}

/** What the form would send if it were left untouched. */
export function draftOf<Stored extends StoredRecord, Values, Draft extends object>(
  { valuesOf, check }: Editing<Stored, Values, Draft>,
  record: Stored,
): Draft {
  // An earlier release may have stored what today's check refuses.
  const { id, updatedAt, updatedBy, origin, ...fields } = record;
  return check(valuesOf(record)).value ?? (fields as Draft);
}

/**
 * Saves a draft over the version `onto`, or as a new record. A save whose answer was lost can be
 * made again: a new record keeps its id, and the earlier save is not taken for a colleague's.
 */
export function useSaving<Stored extends StoredRecord, Values, Draft extends object>(
  editing: Editing<Stored, Values, Draft>,
) {
  const { t } = useTranslation("record");
  const { records } = editing;
  const [id] = useState(newRecordId);
  const [unanswered, setUnanswered] = useState<Draft[]>([]);

  // The server fills in the municipality.
  const isOwnSave = (current: Stored) =>
    unanswered.some((sent) =>
      differingFields(sent, draftOf(editing, current)).every((field) => field === "municipality"),
    );

  const saving = useMutation({
    async mutationFn({ draft, onto }: { draft: Draft; onto?: Stored }) {
      try {
        return await (onto ? records.replace(onto, draft) : records.add({ ...draft, id }));
      } catch (error) {
        const current = conflictOf<Stored>(error)?.current;
        if (current && isOwnSave(current)) return records.replace(current, draft);
        throw error;
      }
    },
    onSuccess(saved) {
      const text = t("saved", { name: saved.name });
      announceChange(text, saved, unanswered.length > 0 ? text : undefined);
      setUnanswered([]);
    },
    onError(error, { draft }) {
      // An earlier "saved" would cover the notice, and contradict it.
      toast.dismiss();
      if (isUnanswered(error)) setUnanswered([...unanswered, draft]);
    },
  });
  return { saving, firstUnanswered: unanswered[0] };
}
