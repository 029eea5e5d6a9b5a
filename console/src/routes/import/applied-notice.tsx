import { useMutation, useQuery } from "@tanstack/react-query";
import { Undo2 } from "lucide-react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Notice } from "@/components/notice";
import { undoChange } from "@/services/changes";
import { lists } from "@/services/lists";

/** Follows the history, so that it stays true whoever undoes the import, and wherever. */
export function AppliedNotice({ changeId }: { changeId: number }) {
  const { t } = useTranslation("imports");
  const undoneBy = useQuery(lists.change(changeId)).data?.undoneBy;
  const redoneBy = useQuery(lists.change(undoneBy ?? changeId)).data?.undoneBy;
  const undoing = useMutation({ mutationFn: undoChange });
  if (redoneBy) return <AppliedNotice changeId={redoneBy} />;
  if (undoneBy) {
    return (
      <Notice tone="info" title={t("undone")}>
        {t("undoneHint")}
      </Notice>
    );
  }
  const undo = (
    <Button icon={Undo2} busy={undoing.isPending} onClick={() => undoing.mutate(changeId)}>
      {t("undo")}
    </Button>
  );
  return (
    <Notice tone="good" title={t("applied")} action={undo}>
      {t("appliedHint")}
    </Notice>
  );
}
