import { MAX_SIGN_LENGTH, readSign, type PropertySummary } from "@kvarter/core";
import { memo, useCallback } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Field } from "@/components/field";
import { Input } from "@/components/inputs";
import { wordsOfRules } from "@/components/rules/rule-words";
import { usePhrases } from "@/i18n/language";

/** Pairs, since a code may hold characters that the name of a form's field cannot. */
export type TypedTerms = [code: string, signText: string][];

interface CodeProps {
  code: string;
  count: number;
  signText: string;
  onType(code: string, signText: string): void;
}

/** Says under the field how its text was understood. There may be hundreds. */
const CodeField = memo(function CodeField({ code, count, signText, onType }: CodeProps) {
  const { t } = useTranslation(["imports", "rules", "record"]);
  const { rules, unread } = readSign(signText);
  const lines = wordsOfRules(usePhrases(), rules).map(
    ({ days, windows, duty }) => `${days} ${windows.join(", ")}: ${duty}`,
  );
  if (unread.length > 0) lines.unshift(t("rules:sign.unread", { words: unread.join(", ") }));
  return (
    <Field
      label={`${code} · ${t("record:zone.count", { count })}`}
      hint={lines.join(" · ") || t("mapping.noTerms")}
    >
      <Input
        maxLength={MAX_SIGN_LENGTH}
        value={signText}
        onChange={({ target }) => onType(code, target.value)}
      />
    </Field>
  );
});

export function TariffTerms({ property: { values, distinct } }: { property: PropertySummary }) {
  const { t } = useTranslation("imports");
  const { control, getValues, setValue } = useFormContext<{ terms: TypedTerms }>();
  const terms = new Map(useWatch({ control, name: "terms" }));
  const type = useCallback(
    (code: string, signText: string) =>
      setValue("terms", [...new Map(getValues("terms")).set(code, signText)], {
        shouldDirty: true,
      }),
    [getValues, setValue],
  );
  return (
    <div className="col-span-full grid grid-cols-1 gap-4 rounded-row border bg-background/40 p-4 @lg:grid-cols-2">
      <p className="col-span-full">{t("mapping.termsAbout")}</p>
      {values.map(({ value: code, count }) => (
        <CodeField
          key={code}
          code={code}
          count={count}
          signText={terms.get(code) ?? ""}
          onType={type}
        />
      ))}
      {distinct > values.length && (
        <p className="col-span-full text-caution">
          {t("mapping.unlisted", { count: distinct - values.length })}
        </p>
      )}
    </div>
  );
}
