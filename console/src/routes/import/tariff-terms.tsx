import { MAX_SIGN_LENGTH, readSign, type PropertySummary } from "@kvarter/core";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Field } from "@/components/field";
import { Input } from "@/components/inputs";
import { wordsOfRules } from "@/components/rules/rule-words";
import { usePhrases } from "@/i18n/language";

/** Pairs, since a code may hold characters that the name of a form's field cannot. */
export type TypedTerms = [code: string, signText: string][];

/** A field for each tariff code, which says under it how its text was understood. */
export function TariffTerms({ property: { values, distinct } }: { property: PropertySummary }) {
  const { t } = useTranslation(["imports", "rules", "record"]);
  const phrases = usePhrases();
  const { field } = useController<{ terms: TypedTerms }, "terms">({ name: "terms" });
  const terms = new Map(field.value);

  function reading(signText = "") {
    const { rules, unread } = readSign(signText);
    const lines = wordsOfRules(phrases, rules).map(
      ({ days, windows, duty }) => `${days} ${windows.join(", ")}: ${duty}`,
    );
    if (unread.length > 0) lines.unshift(t("rules:sign.unread", { words: unread.join(", ") }));
    return lines.join(" · ") || t("mapping.noTerms");
  }

  return (
    <div className="col-span-full grid grid-cols-1 gap-4 rounded-row border bg-background/40 p-4 @lg:grid-cols-2">
      <p className="col-span-full">{t("mapping.termsAbout")}</p>
      {values.map(({ value: code, count }) => (
        <Field
          key={code}
          label={`${code} · ${t("record:zone.count", { count })}`}
          hint={reading(terms.get(code))}
        >
          <Input
            maxLength={MAX_SIGN_LENGTH}
            value={terms.get(code) ?? ""}
            onChange={({ target }) => field.onChange([...new Map(terms).set(code, target.value)])}
          />
        </Field>
      ))}
      {distinct > values.length && (
        <p className="col-span-full text-caution">
          {t("mapping.unlisted", { count: distinct - values.length })}
        </p>
      )}
    </div>
  );
}
