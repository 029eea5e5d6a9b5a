import type { Operator, Source } from "@kvarter/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/card";
import { ValueLine } from "@/components/facts";
import { Section } from "@/components/section";
import { Row } from "@/components/stack";
import { Text } from "@/components/text";
import { corner, space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";
import { usePhrases } from "@/hooks/use-phrases";

export function HowToPay({
  operator,
  children,
}: {
  operator?: Operator | null;
  children?: ReactNode;
}) {
  const styles = useSheet();
  const { t } = useTranslation("place");
  const phrases = usePhrases();
  const methods = operator?.paymentMethods ?? [];
  return (
    <Card>
      <Section overline={t("about.pay")}>
        <Row wrap gap="sm">
          {methods.map((method) => (
            <Text key={method} variant="small" weight="medium" style={styles.method}>
              {phrases.wayToPay(method)}
            </Text>
          ))}
          {methods.length === 0 && (
            <Text variant="small" ink="quiet">
              {t("about.payUnknown")}
            </Text>
          )}
        </Row>
        {children}
      </Section>
    </Card>
  );
}

export function SourceLines({ source }: { source: Source }) {
  const { t } = useTranslation("place");
  const phrases = usePhrases();
  const { publisher, licence, priceYear, outlineDate } = source;
  return (
    <>
      <ValueLine label={t("about.source")} value={publisher} />
      {licence ? <ValueLine label={t("about.licence")} value={licence} /> : null}
      {priceYear ? <ValueLine label={t("about.priceYear")} value={String(priceYear)} /> : null}
      {outlineDate ? (
        <ValueLine label={t("about.outlineDate")} value={phrases.sourceDate(outlineDate)} />
      ) : null}
    </>
  );
}

const useSheet = paletteStyles((palette) => ({
  method: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.chip,
    overflow: "hidden",
    backgroundColor: palette.tones.neutral.fill,
  },
}));
