import { changedFields } from "@kvarter/core";
import { StackActions, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { QuestionDialog } from "@/components/overlay";
import { Page } from "@/components/page";
import type { PageProps } from "@/navigation/routes";
import { addVehicle, updateVehicle } from "@/state/vehicles/actions";
import { useVehicles } from "@/state/vehicles/store";
import { VehicleInputs, type VehicleDraft } from "../components/vehicle-inputs";

// A petrol car has no exemptions, so a driver who leaves these alone is never told too little.
const BLANK = { name: "", plate: null, fuel: "petrol", size: "car" } as const;

export function VehicleFormPage({ navigation, route }: PageProps<"VehicleForm">) {
  const { t } = useTranslation(["vehicles", "common"]);
  const vehicle = useVehicles().find(({ id }) => id === route.params.vehicleId);
  // A sync may change the vehicle while the form is open.
  const [opened] = useState(vehicle ?? BLANK);
  const { name, plate, fuel, size } = opened;
  const form = useForm<VehicleDraft>({ defaultValues: { name, plate: plate ?? "", fuel, size } });
  const { isDirty, isSubmitting, isSubmitSuccessful: saved } = form.formState;
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !saved, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    // The target closes this page, not the one that a quick 401 or 403 has opened above it.
    if (saved) navigation.dispatch({ ...StackActions.pop(), target: navigation.getState().key });
  }, [saved, navigation]);

  const save = form.handleSubmit((draft) => {
    const fields = { ...draft, name: draft.name.trim(), plate: draft.plate || null };
    const changes = changedFields(opened, fields);
    if (!vehicle) addVehicle(fields);
    else if (changes) updateVehicle(vehicle.id, changes);
  });

  return (
    <Page
      back
      overline={t("title")}
      title={t(vehicle ? "form.editTitle" : "form.newTitle")}
      dock={
        <Button fill label={t("common:save")} busy={isSubmitting || saved} onPress={() => save()} />
      }
    >
      <>
        <VehicleInputs control={form.control} />
        {leaving && (
          <QuestionDialog
            destructive
            title={t("form.discardQuestion")}
            text={t("form.discardText")}
            cancelLabel={t("form.stay")}
            confirmLabel={t("form.discard")}
            onConfirm={() => navigation.dispatch(leaving)}
            onClose={() => setLeaving(null)}
          />
        )}
      </>
    </Page>
  );
}
