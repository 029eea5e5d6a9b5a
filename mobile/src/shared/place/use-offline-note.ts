import { useTranslation } from "react-i18next";
import { useNow } from "@/hooks/use-now";
import { usePhrases } from "@/hooks/use-phrases";
import { useCheckFailed, useLastCheck } from "@/services/zone-cache/freshness";

/** Null while the server is in reach. */
export function useOfflineNote(): string | null {
  const { t } = useTranslation("place");
  const { moment } = usePhrases();
  const now = useNow();
  const { failed } = useCheckFailed();
  const checkedAt = useLastCheck((last) => (failed ? last.checkedAt : null));
  if (!failed) return null;
  if (checkedAt === null) return t("offline.undated");
  return t("offline.since", { time: moment(checkedAt, now) });
}
