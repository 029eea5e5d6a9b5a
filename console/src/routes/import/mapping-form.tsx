import {
  checkZoneMapping,
  type FileSummary,
  type PropertySummary,
  type ZoneMapping,
} from "@kvarter/core";
import { mapValues, pick } from "es-toolkit";
import { FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { SelectField, TextField } from "@/components/form/bound-fields";
import { LeaveGuard } from "@/components/form/leave-guard";
import { Panel } from "@/components/panel";
import { OperatorField } from "@/components/record/operator-field";
import { readNumber } from "@/forms/typed-text";
import { useCheckedForm } from "@/forms/use-checked-form";
import { TariffTerms, type TypedTerms } from "./tariff-terms";

const PROPERTY_FIELDS = [
  "nameProperty",
  "idProperty",
  "signTextProperty",
  "tariffProperty",
] as const;

const BLANK = {
  municipality: "",
  layer: "",
  operatorId: "",
  nameProperty: "",
  idProperty: "",
  signTextProperty: "",
  tariffProperty: "",
  priceYear: "",
  licence: "",
  terms: [] as TypedTerms,
};

/** What was chosen for an earlier file counts only where this one has it too. */
function check({ terms, priceYear, ...texts }: typeof BLANK, properties: PropertySummary[]) {
  const inFile = (property: string) => properties.find(({ name }) => name === property);
  const codes = inFile(texts.tariffProperty)?.values.map(({ value }) => value);
  const given = terms.filter(([code, text]) => codes?.includes(code) && text.trim());
  return checkZoneMapping({
    ...mapValues(texts, (text) => text || undefined),
    ...mapValues(pick(texts, PROPERTY_FIELDS), (property) => inFile(property)?.name),
    priceYear: readNumber(priceYear),
    tariffTexts: codes && Object.fromEntries(given),
  });
}

interface Props {
  /** Without one the form is out of sight, but keeps what was typed for the next file. */
  summary: FileSummary | undefined;
  applied: boolean;
  onEdit(): void;
  onReady(mapping: ZoneMapping): void;
}

export function MappingForm({ summary, applied, onEdit, onReady }: Props) {
  const { t } = useTranslation(["imports", "record", "common"]);
  const form = useCheckedForm(BLANK, (values) => check(values, summary?.properties ?? []));
  const tariffProperty = useWatch({ control: form.control, name: "tariffProperty" });
  const guard = form.formState.isDirty && !applied && <LeaveGuard />;
  if (!summary) return guard;

  const tariff = summary.properties.find(({ name }) => name === tariffProperty);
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
            <TextField name="municipality" label={t("record:fields.municipality")} />
            <OperatorField blank={t("mapping.theMunicipality")} />
            {PROPERTY_FIELDS.map((name) => (
              <SelectField
                key={name}
                name={name}
                label={t(`mapping.${name}`)}
                blank={t(name === "nameProperty" ? "common:choose" : "mapping.notInFile")}
                choices={choices}
              />
            ))}
            {tariff && <TariffTerms property={tariff} />}
          </div>
          <div className="grid grid-cols-1 gap-4 @lg:grid-cols-[2fr_1fr_1fr]">
            <TextField name="layer" label={t("mapping.layer")} hint={t("mapping.layerHint")} />
            <TextField name="priceYear" label={t("record:fields.priceYear")} format="number" />
            <TextField name="licence" label={t("record:source.licence")} />
          </div>
          <Button type="submit" kind="main" className="self-end">
            {t("mapping.review")}
          </Button>
        </Panel>
      </form>
      {guard}
    </FormProvider>
  );
}
