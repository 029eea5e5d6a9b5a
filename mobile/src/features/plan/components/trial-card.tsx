import { TRIAL_DAYS, wallClock } from "@kvarter/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/card";
import { ProgressRing } from "@/components/progress-ring";
import { Text } from "@/components/text";
import { usePhrases } from "@/hooks/use-phrases";
import { useShort } from "@/hooks/use-screen-size";
import { useUser } from "@/state/account/store";
import { usePlanStage } from "../hooks/use-plan-stage";

export function TrialCard({ children }: { children: ReactNode }) {
  const { t } = useTranslation("plan");
  const phrases = usePhrases();
  const user = useUser();
  const { stage, daysLeft, tone } = usePlanStage();
  // On a short screen the ring would push the price out of view.
  const short = useShort();
  const offer = (
    <>
      <Text variant="title" align="center">
        {t(`standing.${stage}`)}
      </Text>
      {children}
    </>
  );
  return (
    <Card>
      {short && offer}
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
      {!short && offer}
    </Card>
  );
}
