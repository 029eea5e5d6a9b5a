import type { ImportSource } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/notice";
import { failureText } from "@/i18n/failure-text";
import { Refused } from "@/services/http";
import { SkippedFeatures, fieldProblemText } from "./review-lists";

export function ImportFailure({ source, error }: { source: ImportSource; error: Error }) {
  const { t } = useTranslation("imports");
  const { problems = [], recordId, skipped = [] } = error instanceof Refused ? error.body : {};
  return (
    <div className="flex flex-col gap-2">
      <Notice tone="bad" title={t("refused")}>
        {recordId && `${recordId} · `}
        {problems[0] ? fieldProblemText(problems[0]) : failureText(error)}
      </Notice>
      <SkippedFeatures source={source} skipped={skipped} />
    </div>
  );
}
