import { useTranslation } from "react-i18next";
import { Notice } from "@/components/notice";
import { failureText } from "@/i18n/failure-text";
import { isRefused } from "@/services/http";

export function ChangeFailure({ error }: { error: Error | null }) {
  const { t } = useTranslation(["prices", "record"]);
  if (!error) return null;
  return (
    <Notice tone="bad" title={t("record:saveFailed")}>
      {isRefused(error, 409) ? t("overtaken") : failureText(error)}
    </Notice>
  );
}
