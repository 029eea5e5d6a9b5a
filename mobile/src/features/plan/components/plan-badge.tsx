import { useTranslation } from "react-i18next";
import { Badge } from "@/components/badge";
import { useStanding } from "../hooks/use-standing";

export function PlanBadge() {
  const { t } = useTranslation("plan");
  const { stage, tone } = useStanding();
  return <Badge tone={tone} label={t(`badge.${stage}`)} />;
}
