import {
  MONDAY_TO_FRIDAY,
  ruleContent,
  ruleWarnings,
  type RuleContent,
  type ZoneKind,
} from "@kvarter/core";
import { ListChecks, Plus, Signpost } from "lucide-react";
import { useState } from "react";
import { useFieldArray, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { FieldError } from "@/components/field";
import { useFieldError } from "@/components/form/bound-fields";
import { Panel } from "@/components/panel";
import { EmptyState } from "@/components/states";
import { ruleValues, type HasRules } from "@/forms/rule-values";
import { RuleHeads, RuleRow } from "./rule-row";
import { SignDialog } from "./sign-dialog";
import { useCheckedRules } from "./use-checked-rules";

const WORKING_HOURS = ruleContent({ days: MONDAY_TO_FRIDAY, start: "08:00", end: "18:00" });

interface Props {
  kind: ZoneKind;
  about: string;
  /** Takes a sign's text when some of it gave no rule. */
  onUnread?(text: string): void;
}

export function RulesPanel({ kind, about, onUnread }: Props) {
  const { t } = useTranslation("rules");
  const { getValues } = useFormContext<HasRules>();
  const { fields, append, insert, remove, replace } = useFieldArray<HasRules, "rules">({
    name: "rules",
  });
  const [readingSign, setReadingSign] = useState(false);
  const checked = useCheckedRules().rules;
  const rules = checked.length === fields.length ? checked : [];
  const warnings = ruleWarnings(rules, kind);
  const error = useFieldError("rules");
  const focusOn = (index: number) => ({ focusName: `rules.${index}.start` });

  function takeSign(read: RuleContent[], how: "add" | "replace", unreadText: string | null) {
    if (how === "replace") replace(read.map(ruleValues));
    else append(read.map(ruleValues), { shouldFocus: false });
    if (unreadText) onUnread?.(unreadText);
    setReadingSign(false);
  }

  return (
    <Panel
      flush
      title={t("title")}
      about={about}
      actions={
        <>
          <Button size="small" icon={Signpost} onClick={() => setReadingSign(true)}>
            {t("sign.open")}
          </Button>
          <Button
            size="small"
            icon={Plus}
            onClick={() => append(ruleValues(WORKING_HOURS), focusOn(fields.length))}
          >
            {t("add")}
          </Button>
        </>
      }
    >
      {fields.length === 0 ? (
        <EmptyState icon={ListChecks} title={t("none.title")} hint={t("none.hint")} />
      ) : (
        <RuleHeads />
      )}
      {fields.map(({ id }, index) => (
        <RuleRow
          key={id}
          index={index}
          kind={kind}
          rule={rules[index]}
          warnings={warnings.filter(({ rule }) => rule === index)}
          onCopy={() =>
            insert(index + 1, { ...getValues(`rules.${index}`), id: "" }, focusOn(index + 1))
          }
          onRemove={() => remove(index)}
        />
      ))}
      {error && (
        <div className="border-t px-5 py-3">
          <FieldError>{error}</FieldError>
        </div>
      )}
      {readingSign && (
        <SignDialog
          kind={kind}
          hasRules={fields.length > 0}
          keepsUnread={Boolean(onUnread)}
          onTake={takeSign}
          onClose={() => setReadingSign(false)}
        />
      )}
    </Panel>
  );
}
