import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { IconTile } from "@/components/icon";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import type { useSurroundings } from "@/features/map/hooks/use-surroundings";
import { usePhrases } from "../hooks/use-phrases";

type Props = Pick<ReturnType<typeof useSurroundings>, "coverage" | "retry">;

/** Why the phone cannot answer yet. That is never the same as there being no rules. */
export function CoverageNotice({ coverage, retry }: Props) {
  const { t } = useTranslation(["place", "common"]);
  const phrases = usePhrases();
  if (coverage.state === "complete" || coverage.state === "reading") return null;
  const downloading = coverage.state === "downloading";
  return (
    <Column aria-live="polite">
      <Row align="flex-start">
        <IconTile
          name={downloading ? "cloud-download-outline" : "cloud-offline-outline"}
          tone={downloading ? "accent" : "caution"}
        />
        <Column fill gap="xs">
          <Text role="heading" variant="title">
            {t(`coverage.${coverage.state}.title`)}
          </Text>
          <Text variant="small" ink="quiet">
            {t(`coverage.${coverage.state}.text`)}
          </Text>
          {downloading && coverage.zones > 0 && (
            <Text variant="note" weight="medium" ink="accent">
              {t("coverage.soFar", { zones: phrases.number(coverage.zones) })}
            </Text>
          )}
        </Column>
      </Row>
      {!downloading && (
        <Button
          look="soft"
          icon="refresh-outline"
          label={t("common:retry")}
          onPress={() => retry()}
        />
      )}
    </Column>
  );
}
