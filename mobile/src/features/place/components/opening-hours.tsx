import { openingAt } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/card";
import { Section } from "@/components/section";
import { Column } from "@/components/stack";
import { Text } from "@/components/text";
import { usePhrases } from "@/hooks/use-phrases";
import { useViewedTime } from "@/state/viewed-time";

export function OpeningHours({ hours }: { hours: string }) {
  const { t } = useTranslation("place");
  const { openNow, openingHours } = usePhrases();
  const { at, previewing } = useViewedTime();
  const state = openNow(hours, at, previewing);
  const lines = openingHours(hours).filter((line) => line !== state);
  return (
    <Card>
      <Section overline={t("carPark.hours")}>
        <Column gap="xs">
          {state && (
            <Text weight="bold" ink={openingAt(hours, at)?.open ? "main" : "bad"}>
              {state}
            </Text>
          )}
          {lines.map((line) => (
            <Text key={line} variant="small" ink="second">
              {line}
            </Text>
          ))}
        </Column>
      </Section>
    </Card>
  );
}
