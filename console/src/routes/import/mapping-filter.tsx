import type { FileSummary } from "@kvarter/core";
import { xor } from "es-toolkit";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FieldError } from "@/components/field";
import { Checkbox } from "@/components/inputs";
import { usePhrases } from "@/i18n/language";
import type { MappingValues } from "./mapping-values";

/** The values of the filter's property, to tick those that are wanted. */
export function FilterValues({ summary: { features, properties } }: { summary: FileSummary }) {
  const { t } = useTranslation("imports");
  const { number } = usePhrases();
  const chosen = useWatch<MappingValues>({ name: "filter.property" });
  const { field, fieldState } = useController<MappingValues, "filter.values">({
    name: "filter.values",
  });
  const property = properties.find(({ name }) => name === chosen);
  if (!property) return null;
  const values = [...property.values, { value: "", count: features - property.filled }];
  return (
    <fieldset className="col-span-full min-w-0 rounded-row border bg-background/40 p-4">
      <legend className="float-left mb-2 w-full">{t("mapping.filterAbout")}</legend>
      <div className="clear-left -m-1 grid max-h-56 grid-cols-1 gap-x-4 overflow-y-auto p-1 wrap-anywhere @lg:grid-cols-2">
        {values
          .filter(({ count }) => count > 0)
          .map(({ value, count }) => (
            <Checkbox
              key={value}
              label={`${value || t("mapping.noValue")} (${number(count)})`}
              checked={field.value.includes(value)}
              onChange={() => field.onChange(xor(field.value, [value]))}
            />
          ))}
      </div>
      <FieldError>{fieldState.error?.message}</FieldError>
    </fieldset>
  );
}
