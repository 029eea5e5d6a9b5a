import type { Undoable } from "@kvarter/core";
import { toast } from "sonner";
import { failureText } from "@/i18n/failure-text";
import { i18n } from "@/i18n/language";
import { askStaffApi, isUnanswered } from "./http";
import { queryClient } from "./query-client";

export const TIME_TO_ACT_MS = 12_000;

/** Follows every write: what is on show is read again, and a toast offers the way back. */
export function announceChange(
  text: string,
  { changeId }: Undoable,
  ifUnchanged: string = i18n.t("record:nothingChanged"),
) {
  void queryClient.invalidateQueries();
  if (changeId === null) return void toast.success(ifUnchanged);
  toast.success(text, {
    id: changeId,
    duration: TIME_TO_ACT_MS,
    action: { label: i18n.t("undo"), onClick: () => void undoChange(changeId) },
  });
}

export async function undoChange(changeId: number) {
  try {
    await askStaffApi(`/changes/${changeId}/undo`, { method: "POST" });
    // The message that announced the change may still be on show.
    toast.dismiss(changeId);
    toast.success(i18n.t("history:undoDone"));
  } catch (error) {
    toast.error(i18n.t(isUnanswered(error) ? "history:undoUnanswered" : "history:undoFailed"), {
      description: failureText(error),
      duration: TIME_TO_ACT_MS,
    });
  }
  void queryClient.invalidateQueries();
}
