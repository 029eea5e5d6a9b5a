import {
  IMPORT_SOURCES,
  isFlaw,
  type ImportReport,
  type Listing,
  type Problem,
  type SkipCause,
} from "@kvarter/core";
import type { Tone } from "@kvarter/core/colors";
import { ChevronDown } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/badge";
import { problemText } from "@/i18n/failure-text";
import { fieldName } from "@/i18n/field-name";
import { i18n, usePhrases } from "@/i18n/language";

export const fieldProblemText = (problem: Problem) =>
  `${fieldName(problem.path.split(".")[0]!)}: ${problemText(problem)}`;

function cellText({ column, text }: NonNullable<SkipCause["cell"]>): string {
  const name = i18n.t(`imports:columns.${column}`);
  return text ? i18n.t("imports:cell", { name, text }) : name;
}

function skipCause({ cell, expected, problem, ...cause }: SkipCause): string | null {
  if (problem) return fieldProblemText(problem);
  const detail = cell ? cellText(cell) : cause.detail;
  if (expected === "number") return i18n.t("imports:notNumber", { detail });
  return expected ? i18n.t("imports:notOneOf", { detail, words: expected }) : detail;
}

interface LinesProps<Item> {
  listing: Listing<Item>;
  lineOf(item: Item): [name: string, detail: string | null];
}

function Lines<Item>({ listing: { count, items }, lineOf }: LinesProps<Item>) {
  const { t } = useTranslation("imports");
  return (
    <ul tabIndex={0} className="max-h-72 divide-y overflow-y-auto rounded-[inherit]">
      {items.map(lineOf).map(([name, detail], index) => (
        <li
          key={index}
          className="flex flex-wrap items-baseline justify-between gap-x-4 px-4 py-2 wrap-anywhere"
        >
          <span className="font-medium">{name}</span>
          <span className="text-[13px] text-muted-foreground">{detail}</span>
        </li>
      ))}
      {count > items.length && (
        <li className="px-4 py-2 text-muted-foreground">
          {t("andMore", { count: count - items.length })}
        </li>
      )}
    </ul>
  );
}

interface FoldProps {
  title: string;
  count: number;
  tone: Tone;
  children: ReactNode;
}

function Fold({ title, count, tone, children }: FoldProps) {
  return (
    <details open={tone === "bad"} className="group rounded-row border bg-muted">
      <summary className="flex items-center gap-3 rounded-row px-4 py-2.5 font-medium">
        <span className="flex-1">{title}</span>
        <Badge tone={tone}>{usePhrases().number(count)}</Badge>
        <ChevronDown className="text-muted-foreground group-open:rotate-180" />
      </summary>
      <div className="rounded-b-row border-t">{children}</div>
    </details>
  );
}

export function NameFold({ title, names }: { title: string; names: string[] }) {
  if (names.length === 0) return null;
  return (
    <Fold title={title} count={names.length} tone="neutral">
      <ul className="flex flex-wrap gap-1.5 px-4 py-3">
        {names.map((name) => (
          <li
            key={name}
            className="rounded-lg border bg-card px-2 py-0.5 text-[13px] wrap-anywhere"
          >
            {name}
          </li>
        ))}
      </ul>
    </Fold>
  );
}

export function SkippedFeatures({ source, skipped }: Pick<ImportReport, "source" | "skipped">) {
  const { t } = useTranslation("imports");
  const place = IMPORT_SOURCES[source].format === "csv" ? "row" : "feature";
  return (
    <div className="flex flex-col gap-2 empty:hidden">
      {skipped.map((group) => (
        <Fold
          key={group.reason}
          title={t(`skipReasons.${group.reason}`)}
          count={group.count}
          tone={isFlaw(group.reason) ? "bad" : "neutral"}
        >
          <Lines
            listing={group}
            lineOf={({ position, name, ...cause }) => [
              [t(place, { position }), name].filter(Boolean).join(" · "),
              skipCause(cause),
            ]}
          />
        </Fold>
      ))}
    </div>
  );
}

export function IncompleteZones({ listing }: { listing: ImportReport["incomplete"] }) {
  const { t } = useTranslation(["imports", "zones"]);
  return (
    <Fold title={t("incomplete")} count={listing.count} tone="caution">
      <Lines
        listing={listing}
        lineOf={({ name, gaps }) => [
          name,
          gaps
            .map(({ reason, text }) => [t(`zones:gaps.${reason}`), text].filter(Boolean).join(": "))
            .join(" · "),
        ]}
      />
    </Fold>
  );
}
