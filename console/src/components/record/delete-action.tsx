import type { RecordType } from "@kvarter/core";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useNavigate } from "@tanstack/react-router";
import { Trash2 } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, IconButton } from "@/components/button";
import { Dialog } from "@/components/dialog";
import { Notice } from "@/components/notice";
import { failureText } from "@/i18n/failure-text";
import { announceChange } from "@/services/changes";
import { conflictOf, isUnanswered } from "@/services/http";
import { lists } from "@/services/lists";
import { queryClient } from "@/services/query-client";
import { records, type StoredRecord } from "@/services/records";
import { OperatorUses } from "./operator-uses";

interface Props {
  type: RecordType;
  record: StoredRecord;
  /** A full button, which leads back to the list. Otherwise a bin for a row. */
  onItsPage?: boolean;
}

/** A phone has no room for the bins. There, a record is deleted from its page. */
export const BIN_COLUMN = "w-14 pl-0 max-sm:hidden";

export function DeleteAction(props: Props) {
  const { t } = useTranslation("record");
  const [asking, setAsking] = useState(false);
  const ask = { icon: Trash2, onClick: () => setAsking(true) };
  return (
    <>
      {props.onItsPage ? (
        <Button kind="danger" {...ask}>
          {t("delete.label")}
        </Button>
      ) : (
        <IconButton
          label={t("delete.named", { name: props.record.name })}
          className="relative hover:text-bad"
          {...ask}
        />
      )}
      {asking && <DeleteQuestion {...props} onClose={() => setAsking(false)} />}
    </>
  );
}

function DeleteQuestion({ type, record, onItsPage, onClose }: Props & { onClose(): void }) {
  const { t } = useTranslation("record");
  const navigate = useNavigate();
  const { name } = record;
  const operators = useQuery({ ...lists.operators(), enabled: type === "operator" });
  const operator = type === "operator" && operators.data?.find(({ id }) => id === record.id);
  // A second press must not delete a newer version than the one that was asked about.
  const [asked] = useState(record);
  const deleting = useMutation({
    mutationFn: () =>
      records[type].remove(asked).catch((error: unknown) => {
        if (conflictOf(error)?.current === null) return { changeId: null };
        throw error;
      }),
    onError: (error) => void (isUnanswered(error) || queryClient.invalidateQueries()),
    async onSuccess(change) {
      onClose();
      if (onItsPage) await navigate({ to: records[type].path, replace: true, ignoreBlocker: true });
      const done = t("delete.done", { name });
      announceChange(done, change, done);
    },
  });

  if (operator && operator.usedBy.zones + operator.usedBy.carParks > 0) {
    return (
      <Dialog
        title={t("inUse.title", { name })}
        about={t("inUse.about")}
        closeLabel={t("inUse.understood")}
        onClose={onClose}
      >
        <Notice tone="caution" title={t("inUse.remedy")}>
          <OperatorUses operator={operator} />
        </Notice>
      </Dialog>
    );
  }
  return (
    <Dialog
      title={t("delete.question", { name })}
      about={t("delete.about")}
      onClose={onClose}
      actions={
        <Button
          kind="danger"
          icon={Trash2}
          busy={deleting.isPending}
          disabled={Boolean(conflictOf(deleting.error))}
          onClick={() => deleting.mutate()}
        >
          {t(`${type}.delete`)}
        </Button>
      }
    >
      {deleting.isError && (
        <Notice
          tone="bad"
          title={t(isUnanswered(deleting.error) ? "delete.unanswered" : "delete.failed")}
        >
          {failureText(deleting.error)}
        </Notice>
      )}
    </Dialog>
  );
}
