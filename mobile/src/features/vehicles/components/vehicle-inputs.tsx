import {
  FUELS,
  PLATE_MAX,
  plateProblem,
  tidyPlate,
  VEHICLE_NAME_MAX,
  VEHICLE_SIZES,
  vehicleNameProblem,
  type VehicleFields,
} from "@kvarter/core";
import { Controller, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/card";
import { PillField } from "@/components/pill-field";
import { TextField } from "@/components/text-field";
import { usePhrases } from "@/hooks/use-phrases";
import { space } from "@/theme/tokens";
import { FUEL_ICONS } from "../fuel-icons";

export type VehicleDraft = VehicleFields & { plate: string };

export function VehicleInputs({ control }: { control: Control<VehicleDraft> }) {
  const { t } = useTranslation("vehicles");
  const { names } = usePhrases();

  function checkName(typed: string) {
    const problem = vehicleNameProblem(typed);
    return problem ? t(`form.nameProblem.${problem}`, { most: VEHICLE_NAME_MAX }) : true;
  }

  function checkPlate(typed: string) {
    const problem = plateProblem(typed);
    return problem ? t(`form.plateProblem.${problem}`, { most: PLATE_MAX }) : true;
  }

  const fuels = FUELS.map((value) => ({
    value,
    label: names.fuel[value],
    icon: FUEL_ICONS[value],
  }));
  const sizes = VEHICLE_SIZES.map((value) => ({
    value,
    label: names.size[value],
    icon: { vehicle: value },
  }));

  return (
    <Card style={{ gap: space.xl }}>
      <Controller
        control={control}
        name="name"
        rules={{ validate: checkName }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t("form.name")}
            placeholder={t("form.nameExample")}
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
            autoComplete="off"
            enterKeyHint="done"
          />
        )}
      />
      <Controller
        control={control}
        name="plate"
        rules={{ validate: checkPlate }}
        render={({ field, fieldState }) => (
          <TextField
            mono
            ref={field.ref}
            label={t("form.plate")}
            hint={t("form.plateHint")}
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={(typed) => field.onChange(tidyPlate(typed))}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
          />
        )}
      />
      <Controller
        control={control}
        name="fuel"
        render={({ field: { value, onChange } }) => (
          <PillField label={t("form.fuel")} choices={fuels} value={value} onChange={onChange} />
        )}
      />
      <Controller
        control={control}
        name="size"
        render={({ field: { value, onChange } }) => (
          <PillField label={t("form.size")} choices={sizes} value={value} onChange={onChange} />
        )}
      />
    </Card>
  );
}
