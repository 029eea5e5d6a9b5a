import { bareSign } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { corner, space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";
import { addSign, answerPayment } from "../store";
import { PAYMENT_WORDS } from "../wordings";

/** "Yes" puts the payment on the pole as a sign of its own, which can then be given its hours. */
export function PaymentQuestion({ privateLand }: { privateLand: boolean }) {
  const { t } = useTranslation("signs");
  const paymentSign = { ...bareSign(privateLand ? "private" : "zone"), words: PAYMENT_WORDS };
  return (
    <Column gap="sm" style={useSheet().question}>
      <Column gap="none">
        <Text variant="small" weight="semibold" ink="info">
          {t("payment.question")}
        </Text>
        <Text variant="note" ink="second">
          {t("payment.why")}
        </Text>
      </Column>
      <Row wrap gap="sm">
        <Button
          fill
          compact
          look="soft"
          label={t("payment.none")}
          onPress={() => answerPayment(true)}
        />
        <Button
          fill
          compact
          look="soft"
          label={t("payment.due")}
          onPress={() => addSign(paymentSign)}
        />
      </Row>
    </Column>
  );
}

const useSheet = paletteStyles(({ tones }) => ({
  question: {
    padding: space.md,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: tones.info.outline,
    backgroundColor: tones.info.wash,
  },
}));
