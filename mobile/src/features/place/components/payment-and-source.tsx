import type { Operator, Source } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/card";
import { ValueLine } from "@/components/facts";
import { Icon } from "@/components/icon";
import { Section } from "@/components/section";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { usePhrases } from "@/hooks/use-phrases";

export function HowToPay({ operator, code }: { operator?: Operator | null; code?: string }) {
  const { t } = useTranslation("place");
  const { wayToPay } = usePhrases();
  const ways = operator?.paymentMethods.map(wayToPay).join(" · ");
  return (
    <Card>
      <Section overline={t("about.pay")}>
        <Column gap="xs">
          <Row gap="sm">
            <Icon name="wallet-outline" ink="quiet" />
            <Text
              variant="small"
              weight={ways ? "medium" : "regular"}
              ink={ways ? "main" : "quiet"}
            >
              {ways || t("about.payUnknown")}
            </Text>
          </Row>
          {code ? <ValueLine mono label={t("about.zoneCode")} value={code} /> : null}
        </Column>
      </Section>
    </Card>
  );
}

export function SourceLines({ source }: { source: Source }) {
  const { t } = useTranslation("place");
  const phrases = usePhrases();
  const { publisher, licence, outlineDate } = source;
  return (
    <>
      <ValueLine label={t("about.source")} value={publisher} />
      {licence ? <ValueLine label={t("about.licence")} value={licence} /> : null}
      {outlineDate ? (
        <ValueLine label={t("about.outlineDate")} value={phrases.sourceDate(outlineDate)} />
      ) : null}
    </>
  );
}
