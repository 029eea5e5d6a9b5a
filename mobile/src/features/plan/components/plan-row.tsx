import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/card";
import { Icon } from "@/components/icon";
import { TileRow } from "@/components/tile-row";
import { Touchable } from "@/components/touchable";
import { usePlanStage } from "../hooks/use-plan-stage";

export function PlanRow() {
  const { t } = useTranslation("plan");
  const navigation = useNavigation();
  const { stage, daysLeft, tone } = usePlanStage();
  const note = stage === "trial" ? t("trialLeft", { count: daysLeft }) : t(`standing.${stage}`);
  return (
    <Touchable onPress={() => navigation.navigate("Paywall", {})}>
      <Card>
        <TileRow icon="sparkles-outline" tone={tone} title={t("name")} note={note}>
          <Icon name="chevron-forward" size={18} ink="quiet" />
        </TileRow>
      </Card>
    </Touchable>
  );
}
