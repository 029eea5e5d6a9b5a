import { useTranslation } from "react-i18next";
import { Badge } from "@/components/badge";
import { usePlanStage } from "../hooks/use-plan-stage";

export function PlanBadge() {
  const { t } = useTranslation("plan");
  const { stage, tone } = usePlanStage();
  return <Badge tone={tone} label={t(`badge.${stage}`)} />;
}
