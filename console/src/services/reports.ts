import type { ReportOutcome } from "@kvarter/core";
import { toast } from "sonner";
import { failureText } from "@/i18n/failure-text";
import { i18n } from "@/i18n/language";
import { askStaffApi } from "./http";
import { queryClient } from "./query-client";

/** Returns whether it went through. If not, the editor has been told. */
export async function settleReport(
  id: string,
  { state, zoneId, changeId }: ReportOutcome,
): Promise<boolean> {
  try {
    await askStaffApi(`/reports/${id}`, { method: "PUT", body: { state, zoneId, changeId } });
    for (const path of ["/reports", `/reports/${id}`]) {
      void queryClient.invalidateQueries({ queryKey: [path] });
    }
    return true;
  } catch (error) {
    toast.error(i18n.t("reports:settleFailed"), { description: failureText(error) });
    return false;
  }
}
