import type { Caveats } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/notice";
import { usePhrases } from "@/hooks/use-phrases";

export function DoubtsNotice({ caveats }: { caveats: Caveats }) {
  const { t } = useTranslation("place");
  const reasons = usePhrases().doubts(caveats);
  if (reasons.length === 0) return null;
  return <Notice tone="caution" title={t("checkSign")} note={reasons.join("\n")} />;
}
