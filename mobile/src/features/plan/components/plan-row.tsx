import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { LinkCard } from "@/components/link-card";
import { usePlanStage } from "../hooks/use-plan-stage";

export function PlanRow() {
  const { t } = useTranslation("plan");
  const navigation = useNavigation();
  const { stage, daysLeft, tone } = usePlanStage();
  const note = stage === "trial" ? t("trialLeft", { count: daysLeft }) : t(`standing.${stage}`);
  return (
    <LinkCard
      icon="sparkles-outline"
      tone={tone}
      title={t("name")}
      note={note}
      onPress={() => navigation.navigate("Paywall", {})}
    />
  );
}
