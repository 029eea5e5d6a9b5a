import type { FileSummary, ZoneMapping } from "@kvarter/core";
import { FormProvider, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { SelectField, TextField } from "@/components/form/bound-fields";
import { LeaveGuard } from "@/components/form/leave-guard";
import { Panel } from "@/components/panel";
import { OperatorField } from "@/components/record/operator-field";
import { useCheckedForm } from "@/forms/use-checked-form";
import { FilterValues } from "./mapping-filter";
import { checkMapping, mappingValues, type PROPERTY_FIELDS } from "./mapping-values";
import { NameTaken } from "./name-taken";
import { TariffTerms } from "./tariff-terms";

interface PropertyProps {
  name: (typeof PROPERTY_FIELDS)[number] | "filter.property";
  summary: FileSummary;
  onInput?(): void;
}

function PropertyField({ name, summary, onInput }: PropertyProps) {
  const { t } = useTranslation(["imports", "common"]);
  const chosen: string = useWatch({ name });
  const choices = summary.properties.map(({ name: value, values }) => {
    const examples = values.slice(0, 2).map((example) => example.value.slice(0, 30));
    return { value, label: examples.length > 0 ? `${value} (${examples.join(", ")})` : value };
  });
  if (chosen && !choices.some(({ value }) => value === chosen)) {
    choices.push({ value: chosen, label: chosen });
  }
  return (
    <SelectField
      name={name}
      label={t(`mapping.${name}`)}
      blank={t(name === "nameProperty" ? "common:choose" : "mapping.notInFile")}
      choices={choices}
      onInput={onInput}
    />
  );
}

interface Props {
  saved: ZoneMapping | undefined;
  /** Without one the form is out of sight, but keeps what was typed for the next file. */
  summary: FileSummary | undefined;
  applied: boolean;
  onEdit(): void;
  onReady(mapping: ZoneMapping): void;
}

export function MappingForm({ saved, summary, applied, onEdit, onReady }: Props) {
  const { t } = useTranslation(["imports", "record"]);
  const form = useCheckedForm(mappingValues(saved), (values) =>
    checkMapping(values, summary ?? { features: 0, points: 0, properties: [] }),
  );
  const tariffProperty = useWatch({ control: form.control, name: "tariffProperty" });
  const guard = form.formState.isDirty && !applied && <LeaveGuard />;
  if (!summary) return guard;

  const { features, points, properties } = summary;
  const tariff = properties.find(({ name }) => name === tariffProperty);
  const contents = [
    points < features && t("mapping.zones", { count: features - points }),
    points > 0 && t("mapping.points", { count: points }),
  ];
  return (
    <FormProvider {...form}>
      <form noValidate onChange={onEdit} onSubmit={form.handleSubmit(onReady)}>
        <Panel title={t("mapping.title")} about={contents.filter(Boolean).join(" ")}>
          <div className="grid grid-cols-1 gap-4 @lg:grid-cols-2">
            {/* They are the source's name, so with others it would be another source. */}
            {!saved && (
              <>
                <TextField name="municipality" label={t("record:fields.municipality")} />
                <TextField name="layer" label={t("mapping.layer")} hint={t("mapping.layerHint")} />
                {!applied && <NameTaken />}
              </>
            )}
            <PropertyField name="nameProperty" summary={summary} />
            <PropertyField name="idProperty" summary={summary} />
            <PropertyField name="signTextProperty" summary={summary} />
            <PropertyField name="tariffProperty" summary={summary} />
            {tariff && <TariffTerms property={tariff} />}
            <PropertyField name="codeProperty" summary={summary} />
            <TextField name="code" label={t("mapping.code")} hint={t("mapping.codeHint")} />
            <PropertyField name="capacityProperty" summary={summary} />
            <PropertyField
              name="filter.property"
              summary={summary}
              onInput={() => form.setValue("filter.values", [])}
            />
            <FilterValues summary={summary} />
          </div>
          <div className="grid grid-cols-1 gap-4 @lg:grid-cols-4 @lg:*:first:col-span-2">
            <OperatorField blank={t("mapping.theMunicipality")} />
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
