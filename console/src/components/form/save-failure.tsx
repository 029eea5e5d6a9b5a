import { useTranslation } from "react-i18next";
import { Notice } from "@/components/notice";
import { failureText } from "@/i18n/failure-text";
import { isUnanswered } from "@/services/http";

export function SaveFailure({ error }: { error: Error | null }) {
  const { t } = useTranslation("record");
  if (!error) return null;
  return isUnanswered(error) ? (
    <Notice tone="bad" title={t("unanswered.title")}>
      {failureText(error)} {t("unanswered.about")}
    </Notice>
  ) : (
    <Notice tone="bad" title={t("saveFailed")}>
      {failureText(error)}
    </Notice>
  );
}
