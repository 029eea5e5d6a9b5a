import { BAY_HOLDERS, CONDITIONS, FUELS, VEHICLE_SIZES } from "@kvarter/core";
import { Plus, X } from "lucide-react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, IconButton } from "@/components/button";
import { FieldError, Field } from "@/components/field";
import {
  BoundPills,
  SelectField,
  TextField,
  CheckboxField,
  useFieldError,
} from "@/components/form/bound-fields";
import { choicesOf } from "@/components/inputs";
import type { HasRules } from "@/forms/rule-values";
import { usePhrases } from "@/i18n/language";

function PriceSteps({ name }: { name: `rules.${number}.priceSteps` }) {
  const { t } = useTranslation("rules");
  const { fields, append, remove } = useFieldArray<HasRules, typeof name>({ name });
  return (
    <div className="col-span-full flex flex-col items-start gap-3">
      {fields.map(({ id }, index) => {
        const step = { number: index + 1 };
        return (
          <div key={id} className="grid grid-cols-[1fr_1fr_auto] items-start gap-2">
            <TextField
              name={`${name}.${index}.afterMinutes`}
              label={t("steps.after", step)}
              format="minutes"
            />
            <TextField
              name={`${name}.${index}.pricePerHourDkk`}
              label={t("steps.price", step)}
              format="kroner"
            />
            <IconButton
              label={t("steps.remove", step)}
              icon={X}
              className="mt-6"
              onClick={() => remove(index)}
            />
          </div>
        );
      })}
      <FieldError>{useFieldError(name)}</FieldError>
      <div className="flex flex-wrap items-center gap-x-3 gap-y-1">
        <Button
          size="small"
          icon={Plus}
          onClick={() => append({ afterMinutes: "", pricePerHourDkk: "" })}
        >
          {t("steps.add")}
        </Button>
        <p className="text-[13px] text-muted-foreground">{t("steps.hint")}</p>
      </div>
    </div>
  );
}

const DATE_FIELDS = [
  { field: "validFrom", format: "date" },
  { field: "validUntil", format: "date" },
  { field: "season.from", format: "text" },
  { field: "season.until", format: "text" },
] as const;

function RuleDates({ name }: { name: string }) {
  const { t } = useTranslation("rules");
  return (
    <div className="col-span-full grid grid-cols-2 gap-4 @2xl:grid-cols-4">
      {DATE_FIELDS.map(({ field, format }) => (
        <TextField
          key={field}
          name={`${name}.${field}`}
          label={t(`fields.${field}`)}
          hint={t(`hints.${field}`)}
          format={format}
        />
      ))}
    </div>
  );
}

/** The fields that most rules leave alone. */
export function RuleExtras({ index }: { index: number }) {
  const { t } = useTranslation("rules");
  const { names, bayHolder, condition } = usePhrases();
  const name = `rules.${index}` as const;
  const bans = [
    { value: "everyone", label: names.zoneKind.no_parking },
    ...choicesOf(BAY_HOLDERS, (holder) => `${names.reserved}: ${bayHolder(holder).toLowerCase()}`),
  ];
  return (
    <div className="my-1.5 grid grid-cols-1 gap-4 rounded-row border bg-background/40 p-3 @lg:grid-cols-2 @lg:p-4 @2xl:grid-cols-4">
      <RuleDates name={name} />
      <SelectField
        name={`${name}.ban`}
        label={t("fields.ban")}
        blank={t("allowed")}
        choices={bans}
      />
      <TextField
        name={`${name}.freeMinutes`}
        label={t("fields.freeMinutes")}
        hint={t("hints.freeMinutes")}
        format="minutes"
      />
      <TextField name={`${name}.dailyMaxDkk`} label={t("fields.dailyMaxDkk")} format="kroner" />
      <TextField
        name={`${name}.billingMinutes`}
        label={t("fields.billingMinutes")}
        hint={t("hints.billingMinutes")}
        format="minutes"
      />
      <PriceSteps name={`${name}.priceSteps`} />
      <CheckboxField
        name={`${name}.priceUnknown`}
        label={t("fields.priceUnknown")}
        className="col-span-full"
      />
      <Field
        label={t("fields.allowedSizes")}
        hint={t("hints.allowedSizes")}
        className="col-span-full"
      >
        <BoundPills
          name={`${name}.allowedSizes`}
          options={VEHICLE_SIZES}
          labelOf={(size) => names.size[size]}
        />
      </Field>
      <Field label={t("fields.exemptFuels")} className="col-span-full">
        <BoundPills
          name={`${name}.exemptFuels`}
          options={FUELS}
          labelOf={(fuel) => names.fuel[fuel]}
        />
      </Field>
      <Field label={t("fields.conditions")} className="col-span-full">
        <BoundPills name={`${name}.conditions`} options={CONDITIONS} labelOf={condition} />
      </Field>
      <TextField name={`${name}.note`} label={t("fields.note")} className="col-span-full" />
    </div>
  );
}
