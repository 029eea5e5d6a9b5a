import {
  MAX_SIGN_LENGTH,
  checkZoneMapping,
  readSign,
  type FileSummary,
  type PropertySummary,
  type ZoneMapping,
} from "@kvarter/core";
import { mapValues } from "es-toolkit";
import { FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { SelectEntry, TextEntry } from "@/components/form/bound-fields";
import { LeaveGuard } from "@/components/form/leave-guard";
import { Panel } from "@/components/panel";
import { OperatorEntry } from "@/components/record/operator-entry";
import { wordsOfRules } from "@/components/rules/rule-words";
import { plainText } from "@/forms/formats";
import { readNumber } from "@/forms/typed-text";
import { useCheckedForm } from "@/forms/use-checked-form";
import { usePhrases } from "@/i18n/language";

const PROPERTY_FIELDS = [
  "nameProperty",
  "idProperty",
  "signTextProperty",
  "tariffProperty",
] as const;

function valuesOf({ properties }: FileSummary, mapping?: ZoneMapping) {
  const ifInFile = (property?: string) =>
    properties.find(({ name }) => name === property)?.name ?? "";
  const tariffTexts = new Map(Object.entries(mapping?.tariffTexts ?? {}));
  return {
    municipality: mapping?.municipality ?? "",
    layer: mapping?.layer ?? "",
    operatorId: mapping?.operatorId ?? "",
    nameProperty: ifInFile(mapping?.nameProperty),
    idProperty: ifInFile(mapping?.idProperty),
    signTextProperty: ifInFile(mapping?.signTextProperty),
    tariffProperty: ifInFile(mapping?.tariffProperty),
    priceYear: plainText(mapping?.priceYear),
    licence: mapping?.licence ?? "",
    // By position, since a property or a code may hold characters that a field's name cannot.
    terms: properties.map(({ values }) => values.map(({ value }) => tariffTexts.get(value) ?? "")),
  };
}

function check(
  { terms, priceYear, ...texts }: ReturnType<typeof valuesOf>,
  { properties }: FileSummary,
) {
  const tariff = properties.findIndex(({ name }) => name === texts.tariffProperty);
  const typed = properties[tariff]?.values.map(({ value }, code) => [
    value,
    terms[tariff]![code]!.trim(),
  ]);
  return checkZoneMapping({
    ...mapValues(texts, (text) => text || undefined),
    priceYear: readNumber(priceYear),
    tariffTexts: typed && Object.fromEntries(typed.filter(([, text]) => text)),
  });
}

function CodeTerms({ name, value, count }: { name: string } & PropertySummary["values"][number]) {
  const { t } = useTranslation(["imports", "rules", "record"]);
  const { rules, unread } = readSign(useWatch({ name }));
  const lines = wordsOfRules(usePhrases(), rules).map(
    ({ days, windows, duty }) => `${days} ${windows.join(", ")}: ${duty}`,
  );
  if (unread.length > 0) lines.unshift(t("rules:sign.unread", { words: unread.join(", ") }));
  return (
    <TextEntry
      name={name}
      label={`${value} · ${t("record:zone.count", { count })}`}
      maxLength={MAX_SIGN_LENGTH}
      hint={lines.join(" · ") || t("mapping.noTerms")}
    />
  );
}

interface Props {
  summary: FileSummary;
  /** What was chosen for the file before, so that a mended file needs no retyping. */
  earlier: ZoneMapping | undefined;
  applied: boolean;
  onEdit(): void;
  onReady(mapping: ZoneMapping): void;
}

export function MappingForm({ summary, earlier, applied, onEdit, onReady }: Props) {
  const { t } = useTranslation(["imports", "record", "common"]);
  const form = useCheckedForm(valuesOf(summary, earlier), (values) => check(values, summary));
  const tariffProperty = useWatch({ control: form.control, name: "tariffProperty" });
  const tariff = summary.properties.findIndex(({ name }) => name === tariffProperty);
  const choices = summary.properties.map(({ name, values }) => ({
    value: name,
    label: `${name} (${values
      .slice(0, 2)
      .map(({ value }) => value.slice(0, 30))
      .join(", ")})`,
  }));
  return (
    <FormProvider {...form}>
      <form noValidate onChange={onEdit} onSubmit={form.handleSubmit(onReady)}>
        <Panel title={t("mapping.title")} about={t("mapping.about", { count: summary.features })}>
          <div className="grid grid-cols-1 gap-4 @lg:grid-cols-2">
            <TextEntry name="municipality" label={t("record:fields.municipality")} />
            <OperatorEntry blank={t("mapping.theMunicipality")} />
            {PROPERTY_FIELDS.map((name) => (
              <SelectEntry
                key={name}
                name={name}
                label={t(`mapping.${name}`)}
                blank={t(name === "nameProperty" ? "common:choose" : "mapping.notInFile")}
                choices={choices}
              />
            ))}
            {tariff !== -1 && (
              <div className="col-span-full grid grid-cols-1 gap-4 rounded-row border bg-background/40 p-4 @lg:grid-cols-2">
                <p className="col-span-full">{t("mapping.termsAbout")}</p>
                {summary.properties[tariff]!.values.map((code, index) => (
                  <CodeTerms
                    key={`${tariff}.${index}`}
                    name={`terms.${tariff}.${index}`}
                    {...code}
                  />
                ))}
              </div>
            )}
          </div>
          <div className="grid grid-cols-1 gap-4 @lg:grid-cols-[2fr_1fr_1fr]">
            <TextEntry name="layer" label={t("mapping.layer")} hint={t("mapping.layerHint")} />
            <TextEntry name="priceYear" label={t("record:fields.priceYear")} format="number" />
            <TextEntry name="licence" label={t("record:source.licence")} />
          </div>
          <Button type="submit" kind="main" className="self-end">
            {t("mapping.review")}
          </Button>
        </Panel>
      </form>
      {form.formState.isDirty && !applied && <LeaveGuard />}
    </FormProvider>
  );
}
