import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { Button } from "@/components/button";
import { Column, Row } from "@/components/stack";
import { Text, useInk } from "@/components/text";
import { TIGHT_TEXT_SCALE, size } from "@/theme/tokens";
import type { StoreOffer } from "../hooks/use-store-offer";

interface PriceLineProps {
  offer: StoreOffer;
  /** Whether the price starts only after a free month that is still to come. */
  later: boolean;
  onRetry(): void;
}

export function PriceLine({ offer, later, onRetry }: PriceLineProps) {
  const { t } = useTranslation(["plan", "common"]);
  const accent = useInk("accent");
  const topic = offer === "failed" ? "failed" : later ? "later" : "now";
  return (
    <Row style={{ minHeight: size.emphatic }}>
      <Column fill gap="none">
        <Text weight="semibold">{t(`price.${topic}.title`)}</Text>
        <Text variant="note" ink="quiet">
          {t(`price.${topic}.note`)}
        </Text>
      </Column>
      {offer === "loading" ? (
        <ActivityIndicator aria-label={t("common:loading")} color={accent} />
      ) : offer === "failed" ? (
        <Button compact look="soft" label={t("common:retry")} onPress={onRetry} />
      ) : (
        <Column gap="none" align="flex-end">
          <Text variant="figure" ink="accent" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
            {offer.priceText}
          </Text>
          <Text variant="note" ink="quiet" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
            {t("price.perMonth")}
          </Text>
        </Column>
      )}
    </Row>
  );
}
