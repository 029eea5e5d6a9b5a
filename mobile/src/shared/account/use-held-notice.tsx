import { useTranslation } from "react-i18next";
import { Notice } from "@/components/notice";
import { recordIdOf, useWriteQueue } from "@/services/write-queue";
import { useVehicles } from "@/state/vehicles/store";

/** A page's block that names the vehicles whose changes wait for the plan, or null if none do. */
export function useHeldNotice() {
  const { t } = useTranslation("account");
  const ids = useWriteQueue(({ held }) => held).map(recordIdOf);
  const waiting = useVehicles().filter(({ id }) => ids.includes(id));
  if (ids.length === 0) return null;
  const names = waiting.map(({ name }) => name).join(", ") || t("sync.heldUnnamed");
  return (
    <Notice
      tone="caution"
      icon="hourglass-outline"
      title={t("sync.held", { names })}
      note={t("sync.heldNote")}
    />
  );
}
