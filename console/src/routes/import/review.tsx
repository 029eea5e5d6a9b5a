import { IMPORT_EFFECTS, IMPORT_SOURCES, isFlaw, type ImportReport } from "@kvarter/core";
import { sumBy } from "es-toolkit";
import { Check, Minus, Pencil, Plus, RotateCw, ShieldCheck, SkipForward } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { FigureTile } from "@/components/figure-tile";
import { Checkbox } from "@/components/inputs";
import { Notice } from "@/components/notice";
import { Panel } from "@/components/panel";
import { failureText } from "@/i18n/failure-text";
import { isRefused } from "@/services/http";
import { AppliedNotice } from "./applied-notice";
import { IncompleteZones, NameFold, SkippedFeatures } from "./review-lists";
import { OUTCOME_TONES } from "./review-map";
import { ReviewedRecords } from "./reviewed-records";

const OUTCOMES = [...IMPORT_EFFECTS, "skipped"] as const;
const ICONS = {
  removed: Minus,
  kept: ShieldCheck,
  changed: Pencil,
  added: Plus,
  skipped: SkipForward,
};

type Outcome = (typeof OUTCOMES)[number];

interface Props {
  report: ImportReport;
  /** The mapping is not saved yet, so there is something to apply even if no record changes. */
  hasNewMapping: boolean;
  busy: boolean;
  error: Error | null;
  onApply(allowRemoval: boolean): void;
  onReviewAgain(): void;
}

export function Review({ report, hasNewMapping, busy, error, onApply, onReviewAgain }: Props) {
  const { t } = useTranslation("imports");
  const { source, applied, changeId, largeRemoval, unread, operators } = report;
  const countOf = (outcome: Outcome) => sumBy([report[outcome]].flat(), ({ count }) => count);
  const flawed = sumBy(report.skipped, ({ reason, count }) => (isFlaw(reason) ? count : 0));
  const [shown, setShown] = useState<Outcome>(
    flawed > 0 && countOf("removed") === 0
      ? "skipped"
      : (OUTCOMES.find((outcome) => countOf(outcome) > 0) ?? "added"),
  );
  const [removalAllowed, setRemovalAllowed] = useState(false);
  const changes = countOf("added") + countOf("changed") + countOf("removed") + operators.count > 0;
  const isSheet = IMPORT_SOURCES[source].format === "csv";

  return (
    <Panel
      title={t(applied ? "result" : "review")}
      about={report.unchanged > 0 ? t("unchanged", { count: report.unchanged }) : undefined}
      actions={
        (changes || hasNewMapping) &&
        !applied && (
          <Button
            kind="main"
            icon={Check}
            busy={busy}
            disabled={Boolean(largeRemoval && !removalAllowed) || isRefused(error, 409)}
            onClick={() => onApply(removalAllowed)}
          >
            {t(changes ? "apply" : "saved.save")}
          </Button>
        )
      }
    >
      {error && (
        <Notice
          tone="bad"
          title={t(isRefused(error, 409) ? "refused" : "unconfirmed")}
          action={
            <Button icon={RotateCw} onClick={onReviewAgain}>
              {t("reviewAgain")}
            </Button>
          }
        >
          {failureText(error)}
        </Notice>
      )}
      {changeId !== null && <AppliedNotice changeId={changeId} />}
      {!changes && <Notice tone="info" title={t(applied ? "saved.done" : "nothingToApply")} />}
      {largeRemoval && !applied && (
        <Notice tone="bad" title={t("removal.title", largeRemoval)}>
          <p>{t(source === "geojson" ? "removal.townHint" : "removal.hint")}</p>
          <Checkbox
            label={t("removal.allow", largeRemoval)}
            checked={removalAllowed}
            onChange={({ target }) => setRemovalAllowed(target.checked)}
            className="mt-2"
          />
        </Notice>
      )}
      {(isSheet || source === "catalogue") && report.kept.count > 0 && (
        <Notice tone="caution" title={t("clashes", { count: report.kept.count })}>
          {t("clashesHint")}
        </Notice>
      )}
      {flawed > 0 && (
        <Notice tone="caution" title={t("flawed", { count: flawed })}>
          {t("flawedHint")}
        </Notice>
      )}
      {isSheet && unread.length > 0 && (
        <Notice tone="caution" title={t("sheet.unread", { names: unread })} />
      )}
      <div className="flex flex-wrap gap-2">
        {OUTCOMES.map((outcome) => (
          <FigureTile
            key={outcome}
            tone={OUTCOME_TONES[outcome]}
            icon={ICONS[outcome]}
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
        countOf(shown) > 0 && <ReviewedRecords report={report} effect={shown} />
      )}
      <div className="flex flex-col gap-2 empty:hidden">
        {report.incomplete.count > 0 && <IncompleteZones listing={report.incomplete} />}
        <NameFold title={t("operators")} names={operators.items.map(({ name }) => name)} />
        {!isSheet && <NameFold title={t("unreadProperties")} names={unread} />}
      </div>
    </Panel>
  );
}
