import type { Vehicle } from "@kvarter/core";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/badge";
import { RoundButton } from "@/components/button";
import { Card, Divider } from "@/components/card";
import { Pill } from "@/components/choice-pills";
import { IconTile } from "@/components/icon";
import { QuestionDialog } from "@/components/overlay";
import { PlateChip } from "@/components/plate-chip";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { usePhrases } from "@/hooks/use-phrases";
import { useOpenWithPlan } from "@/shared/account/use-open-with-plan";
import { useHasPlan } from "@/state/account/store";
import { chooseActiveVehicle, removeVehicle } from "@/state/vehicles/actions";
import { FUEL_ICONS } from "../fuel-icons";

interface VehicleEntryProps {
  vehicle: Vehicle;
  active: boolean;
}

export const VehicleEntry = memo(function VehicleEntry({ vehicle, active }: VehicleEntryProps) {
  const { t } = useTranslation("vehicles");
  const { names } = usePhrases();
  const entitled = useHasPlan();
  const enter = useOpenWithPlan();
  const [deleting, setDeleting] = useState(false);
  const { id, name, fuel, size, plate } = vehicle;
  return (
    <Card role="listitem" aria-label={name} edge={active ? "good" : undefined}>
      <Row>
        <IconTile name={{ vehicle: size }} tone={active ? "good" : "neutral"} />
        <Column fill gap="none">
          <Text variant="title">{name}</Text>
          <Text variant="note" ink="quiet">
            {names.size[size]}
          </Text>
        </Column>
      </Row>
      <Row wrap gap="sm">
        {plate ? <PlateChip plate={plate} /> : null}
        <Badge tone="neutral" icon={FUEL_ICONS[fuel]} label={names.fuel[fuel]} />
      </Row>
      <Divider />
      <Row gap="sm">
        <Row fill>
          {active ? (
            <Badge tone="good" icon="checkmark" label={t("active")} />
          ) : entitled ? (
            <Pill
              label={t("activate")}
              aria-label={`${t("activate")}: ${name}`}
              onPress={() => chooseActiveVehicle(id)}
            />
          ) : (
            <Text variant="note" ink="quiet">
              {t("resting")}
            </Text>
          )}
        </Row>
        <RoundButton
          icon="create-outline"
          label={t("editNamed", { name })}
          onPress={() => enter({ name: "VehicleForm", params: { vehicleId: id } })}
        />
        <RoundButton
          icon="trash-outline"
          label={t("deletion.action", { name })}
          onPress={() => setDeleting(true)}
        />
      </Row>
      {deleting && (
        <QuestionDialog
          destructive
          title={t("deletion.question", { name })}
          text={t(active ? "deletion.activeText" : "deletion.text")}
          confirmLabel={t("deletion.confirm")}
          onConfirm={() => removeVehicle(id)}
          onClose={() => setDeleting(false)}
        />
      )}
    </Card>
  );
});
