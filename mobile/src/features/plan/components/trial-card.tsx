import { TRIAL_DAYS, wallClock } from "@kvarter/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/card";
import { ProgressRing } from "@/components/progress-ring";
import { Text } from "@/components/text";
import { usePhrases } from "@/hooks/use-phrases";
import { useUser } from "@/state/account/store";
import { usePlanStage } from "../hooks/use-plan-stage";

export function TrialCard({ children }: { children: ReactNode }) {
  const { t } = useTranslation("plan");
  const phrases = usePhrases();
  const user = useUser();
  const { stage, daysLeft, tone } = usePlanStage();
  return (
    <Card>
      <ProgressRing share={daysLeft / TRIAL_DAYS} tone={tone}>
        <Text variant="figure">{daysLeft}</Text>
        <Text variant="overline" ink="quiet">
          {stage === "offer" ? t("daysFree") : t("daysLeft", { count: daysLeft })}
        </Text>
        {user && stage === "trial" && (
          <Text variant="note" ink="quiet">
            {t("until", { day: phrases.dayAndMonth(wallClock(Date.parse(user.trialEndsAt)).day) })}
          </Text>
        )}
      </ProgressRing>
      <Text variant="title" align="center">
        {t(`standing.${stage}`)}
      </Text>
      {children}
    </Card>
  );
}
