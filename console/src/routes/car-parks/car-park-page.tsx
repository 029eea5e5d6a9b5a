import {
  CAR_PARK_ACCESS,
  ENTRY_METHODS,
  carParkTimeline,
  type PrivateCarPark,
  type StaffCarPark,
} from "@kvarter/core";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SelectField, TextField } from "@/components/form/bound-fields";
import { Columns } from "@/components/form/columns";
import { choicesOf } from "@/components/inputs";
import { Panel } from "@/components/panel";
import { PreviewPanel } from "@/components/preview/preview-panel";
import { GapFields } from "@/components/record/gap-fields";
import { OperatorField } from "@/components/record/operator-field";
import { RecordPage } from "@/components/record/record-page";
import { SourcePanel } from "@/components/record/source-panel";
import { WithRecord } from "@/components/record/with-record";
import { RulesPanel } from "@/components/rules/rules-panel";
import { useCheckedRules } from "@/components/rules/use-checked-rules";
import { uncheckedSource } from "@/forms/source-values";
import { readKroner } from "@/forms/typed-text";
import { usePhrases } from "@/i18n/language";
import { records } from "@/services/records";
import { CAR_PARK_EDITING, type CarParkValues } from "./car-park-values";
import { LocationPanel } from "./location-panel";

function CarParkPreview() {
  const { control } = useFormContext<CarParkValues>();
  const [name, operatorId, typedPrice, source, gaps] = useWatch({
    control,
    name: ["name", "operatorId", "pricePerHourDkk", "source", "gaps"],
  });
  const { rules, outdated } = useCheckedRules();
  const price = readKroner(typedPrice);
  const carPark = {
    id: "draft",
    rules,
    pricePerHourDkk: Number.isFinite(price) ? price : null,
    source: uncheckedSource(source),
    gaps: gaps.length > 0 ? gaps : undefined,
  } as PrivateCarPark;
  return (
    <PreviewPanel
      {...{ name, operatorId, outdated }}
      timelineFor={(vehicle) => carParkTimeline(carPark, vehicle)}
    />
  );
}

export function CarParkForm({ record }: { record?: StaffCarPark }) {
  const { t } = useTranslation(["record", "carParks", "rules", "common"]);
  const { names } = usePhrases();
  const blank = t("common:notKnown");
  return (
    <RecordPage editing={CAR_PARK_EDITING} record={record}>
      <Columns beside={<CarParkPreview />}>
        <Panel title={t("details")} about={t("carParks:detailsAbout")}>
          <div className="grid grid-cols-1 gap-4 @sm:grid-cols-2">
            <TextField name="name" label={t("fields.name")} />
            <OperatorField />
            <SelectField
              name="entryMethod"
              label={t("fields.entryMethod")}
              blank={blank}
              choices={choicesOf(ENTRY_METHODS, (method) => names.entryMethod[method])}
            />
            <SelectField
              name="access"
              label={t("fields.access")}
              blank={blank}
              choices={choicesOf(CAR_PARK_ACCESS, (access) => names.access[access])}
            />
          </div>
          <div className="grid grid-cols-1 gap-4 @lg:grid-cols-3">
            <TextField
              name="pricePerHourDkk"
              label={t("fields.pricePerHourDkk")}
              hint={t("carParks:priceHint")}
              placeholder={blank}
              format="kroner"
            />
            <TextField
              name="openHours"
              label={t("fields.openHours")}
              hint={t("openHoursHint")}
              placeholder={blank}
            />
            <TextField
              name="capacity"
              label={t("fields.capacity")}
              placeholder={blank}
              format="number"
            />
          </div>
        </Panel>
        <LocationPanel />
        <RulesPanel kind="private" about={t("rules:aboutCarPark")} />
        <Panel title={t("carParks:doubts")} about={t("carParks:doubtsAbout")}>
          <GapFields />
        </Panel>
        <SourcePanel />
      </Columns>
    </RecordPage>
  );
}

export function CarParkPage() {
  return <WithRecord records={records.carPark} show={CarParkForm} />;
}
