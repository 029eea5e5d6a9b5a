import { ruleLines, type Rule, type RuleWarning, type ZoneKind } from "@kvarter/core";
import { TriangleAlert } from "lucide-react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { HasRules } from "@/forms/rule-values";
import { usePhrases } from "@/i18n/language";

interface Props {
  index: number;
  kind: ZoneKind;
  rule: Rule;
  warnings: RuleWarning[];
}

/** What a rule's row has no field for, in the driver's words, and what may be a slip in it. */
export function RuleRemarks({ index, kind, rule, warnings }: Props) {
  const { t } = useTranslation("rules");
  const { setValue } = useFormContext<HasRules>();
  const line = ruleLines({ kind, rules: [{ ...rule, maxMinutes: null, discRequired: false }] })[0]!;
  const { duty, details } = usePhrases().ruleLine(line);
  return (
    <>
      {line.status === "no_parking" && <p className="text-[13px] font-medium text-bad">{duty}</p>}
      {details.length > 0 && (
        <p className="text-[13px] wrap-anywhere text-muted-foreground">{details.join(" · ")}</p>
      )}
      {warnings.map((warning) => (
        <p key={warning.code} role="status" className="flex gap-1.5 text-[13px] text-caution">
          <TriangleAlert className="mt-0.5 size-3.5" />
          <span>
            <span>
              {warning.code === "overlap"
                ? t("warnings.overlap", { other: warning.other + 1 })
                : t(`warnings.${warning.code}`)}
            </span>{" "}
            {warning.code === "sunday_without_holidays" && (
              <button
                type="button"
                className="rounded font-semibold underline underline-offset-2"
                onClick={() =>
                  setValue(`rules.${index}.days`, [...rule.days, 8], { shouldDirty: true })
                }
              >
                {t("addHolidays")}
              </button>
            )}
          </span>
        </p>
      ))}
    </>
  );
}
