import { isOpenQuestion } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/card";
import { NoticeLine } from "@/components/notice";
import { Column } from "@/components/stack";
import { Text } from "@/components/text";
import { usePhrases } from "@/hooks/use-phrases";
import { useOpenWithPlan } from "@/shared/account/use-open-with-plan";
import { DayBar } from "@/shared/place/day-bar";
import { Verdict } from "@/shared/place/verdict";
import { useActiveVehicle } from "@/state/vehicles/store";
import { statusLook } from "@/theme/status-look";
import type { SignVerdict } from "../hooks/use-sign-verdict";
import { answerPayment, answerQuestion, usePole } from "../store";
import { PaymentQuestion } from "./payment-question";

export function VerdictCard({
  cardFacts,
  place,
  ruleSet,
  plates,
  questions,
  paymentUnstated,
}: SignVerdict) {
  const { t } = useTranslation("signs");
  const phrases = usePhrases();
  const openWithPlan = useOpenWithPlan();
  const vehicle = useActiveVehicle();
  const noPaymentSeen = usePole((pole) => pole.noPaymentSeen);

  // The question and the ambiguities say more than these doubts do, and what to do about them.
  const explained = ruleSet.gaps?.filter(({ reason }) => reason !== "unread_text") ?? [];
  const doubts = cardFacts.doubts.filter((doubt) => !explained.some((gap) => gap === doubt));
  const feeOpen = explained.some(
    (gap) => gap.reason === "fee_unknown" && cardFacts.doubts.includes(gap),
  );
  const words = phrases.card({ ...cardFacts, doubts });
  const asked = questions.find(isOpenQuestion);
  const ambiguities = [...new Set(plates.flatMap(({ ambiguity }) => ambiguity ?? []))];
  const unsettled = [
    ...(asked ? [t("verdict.answerFirst", { hours: asked.text })] : []),
    ...ambiguities.map((ambiguity) => t(`ambiguities.${ambiguity}`)),
  ].map((text) => ({ kind: "doubt", text }) as const);
  return (
    <Card testID="sign-verdict" edge={statusLook[words.status].tone}>
      <Column gap="xs" aria-live="polite">
        <Text variant="overline" ink="quiet">
          {vehicle
            ? t(`verdict.for.${vehicle.size}`, {
                name: vehicle.name,
                fuel: phrases.names.fuel[vehicle.fuel],
              })
            : t("verdict.anyVehicle")}
        </Text>
        <Verdict
          words={{
            ...words,
            follows: asked ? null : words.follows,
            remarks: [...unsettled, ...words.remarks],
          }}
        />
      </Column>
      {feeOpen && !asked && <PaymentQuestion privateLand={cardFacts.privateLand} />}
      <Column gap="xs">
        <DayBar timeline={place.timeline} at={cardFacts.at} />
        {words.footnote && (
          <Text variant="note" ink="quiet">
            {words.footnote}
          </Text>
        )}
      </Column>
      {questions
        .filter((question) => !isOpenQuestion(question))
        .map((question) => (
          <NoticeLine
            key={`${question.index} ${question.key}`}
            tone="neutral"
            icon="time-outline"
            text={t(`questions.${question.kind}.${question.answer ? "saidYes" : "saidNo"}`, {
              hours: question.text,
            })}
            onPress={() => answerQuestion(question)}
          />
        ))}
      {paymentUnstated && noPaymentSeen && (
        <NoticeLine
          tone="neutral"
          icon="card-outline"
          text={t("payment.answered")}
          onPress={() => answerPayment(false)}
        />
      )}
      {!vehicle && (
        <NoticeLine
          tone="accent"
          icon="car-outline"
          text={t("verdict.addVehicle")}
          onPress={() => openWithPlan({ name: "VehicleForm", params: {} })}
        />
      )}
    </Card>
  );
}
