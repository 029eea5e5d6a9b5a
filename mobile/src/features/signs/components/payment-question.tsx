import { bareSign } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { addSign, answerPayment } from "../store";
import { PAYMENT_WORDS } from "../wordings";
import { QuestionBox } from "./question-box";

/** "Yes" puts the payment on the pole as a sign of its own, which can then be given its hours. */
export function PaymentQuestion({ privateLand }: { privateLand: boolean }) {
  const { t } = useTranslation("signs");
  const paymentSign = { ...bareSign(privateLand ? "private" : "zone"), words: PAYMENT_WORDS };
  return (
    <QuestionBox
      question={t("payment.question")}
      why={t("payment.why")}
      no={t("payment.none")}
      yes={t("payment.due")}
      onAnswer={(due) => (due ? addSign(paymentSign) : answerPayment(true))}
    />
  );
}
