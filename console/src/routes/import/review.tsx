import { isFlaw, type ImportReport } from "@kvarter/core";
import { sumBy } from "es-toolkit";
import { Check, Minus, Pencil, Plus, ShieldCheck, SkipForward } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { FigureTile } from "@/components/figure-tile";
import { Notice } from "@/components/notice";
import { Panel } from "@/components/panel";
import { failureText } from "@/i18n/failure-text";
import { IncompleteZones, RecordNames, SkippedFeatures } from "./review-lists";

const OUTCOMES = [
  { outcome: "added", tone: "good", icon: Plus },
  { outcome: "changed", tone: "info", icon: Pencil },
  { outcome: "removed", tone: "bad", icon: Minus },
  { outcome: "kept", tone: "accent", icon: ShieldCheck },
  { outcome: "skipped", tone: "caution", icon: SkipForward },
] as const;

type Outcome = (typeof OUTCOMES)[number]["outcome"];

interface Props {
  report: ImportReport;
  busy: boolean;
  error: Error | null;
  onApply(): void;
}

export function Review({ report, busy, error, onApply }: Props) {
  const { t } = useTranslation("imports");
  const countOf = (outcome: Outcome) => sumBy([report[outcome]].flat(), ({ count }) => count);
  const flawed = sumBy(report.skipped, ({ reason, count }) => (isFlaw(reason) ? count : 0));
  const [shown, setShown] = useState<Outcome>(
    flawed > 0
      ? "skipped"
      : (OUTCOMES.find(({ outcome }) => countOf(outcome) > 0)?.outcome ?? "added"),
  );
  const changesSomething = countOf("added") + countOf("changed") + countOf("removed") > 0;
  return (
    <Panel
      title={t(report.applied ? "result" : "review")}
      about={t("unchanged", { count: report.unchanged })}
      actions={
        changesSomething &&
        !report.applied && (
          <Button kind="main" icon={Check} busy={busy} onClick={onApply}>
            {t("apply")}
          </Button>
        )
      }
    >
      {error && (
        <Notice tone="bad" title={t("refused")}>
          {failureText(error)}
        </Notice>
      )}
      {report.applied && (
        <Notice tone="good" title={t("applied")}>
          {t("appliedHint")}
        </Notice>
      )}
      {!changesSomething && <Notice tone="info" title={t("nothingToApply")} />}
      {flawed > 0 && (
        <Notice tone="caution" title={t("flawed", { count: flawed })}>
          {t("flawedHint")}
        </Notice>
      )}
      <div className="flex flex-wrap gap-2">
        {OUTCOMES.map(({ outcome, ...look }) => (
          <FigureTile
            key={outcome}
            {...look}
            label={t(`outcomes.${outcome}.name`)}
            count={countOf(outcome)}
            chosen={shown === outcome}
            onChoose={() => setShown(outcome)}
          />
        ))}
      </div>
      <p className="text-muted-foreground">
        {t(countOf(shown) > 0 ? `outcomes.${shown}.about` : "noneOfThese")}
      </p>
      {shown === "skipped" ? (
        <SkippedFeatures {...report} />
      ) : (
        <RecordNames listing={report[shown]} />
      )}
      {report.incomplete.count > 0 && <IncompleteZones listing={report.incomplete} />}
    </Panel>
  );
}
