import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Column } from "@/components/stack";
import { Text } from "@/components/text";
import { TileHeading } from "@/components/tile-row";
import { usePhrases } from "@/hooks/use-phrases";
import type { useSurroundings } from "@/state/surroundings";

type Props = Pick<ReturnType<typeof useSurroundings>, "coverage" | "retry">;

/** Why the phone cannot answer yet. That is never the same as there being no rules. */
export function CoverageNotice({ coverage, retry }: Props) {
  const { t } = useTranslation(["place", "common"]);
  const phrases = usePhrases();
  if (coverage.state === "complete" || coverage.state === "reading") return null;
  const downloading = coverage.state === "downloading";
  return (
    <Column aria-live="polite">
      <TileHeading
        icon={downloading ? "cloud-download-outline" : "cloud-offline-outline"}
        tone={downloading ? "accent" : "caution"}
        title={t(`coverage.${coverage.state}.title`)}
        note={t(`coverage.${coverage.state}.text`)}
      >
        {downloading && coverage.zones > 0 && (
          <Text variant="note" weight="medium" ink="accent">
            {t("coverage.soFar", { zones: phrases.number(coverage.zones) })}
          </Text>
        )}
      </TileHeading>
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
