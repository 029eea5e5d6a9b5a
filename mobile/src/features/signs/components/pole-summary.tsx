import {
  Timeline,
  cardFactsAt,
  plateLines,
  readSignpost,
  ruleLines,
  type Signpost,
  type Spot,
} from "@kvarter/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/card";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { useNow } from "@/hooks/use-now";
import { usePhrases } from "@/hooks/use-phrases";
import { useSurroundings } from "@/state/surroundings";
import { space } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";
import { Pole } from "../drawings/pole";

interface PoleSummaryProps {
  pole: Signpost;
  spot: Spot;
  children?: ReactNode;
}

/** A pole as it was entered, beside what it means. */
export function PoleSummary({ pole, spot, children }: PoleSummaryProps) {
  const styles = useSheet();
  const { t } = useTranslation("signs");
  const phrases = usePhrases();
  const { ruleSet } = readSignpost(pole, useSurroundings(spot).placeIndex.zonesAt(spot));
  const doubts = phrases.doubts(cardFactsAt(new Timeline([ruleSet]), useNow()));
  const faces = pole.signs.map(({ face }) => t(`faces.${face}.name`));
  const text = [...faces, ...pole.signs.flatMap(plateLines).map((line) => line.text)].join(", ");
  return (
    <Card flush>
      <Row gap="none" align="stretch">
        <View accessible role="img" aria-label={t("pole.drawn", { text })} style={styles.sky}>
          <Pole signs={pole.signs} />
        </View>
        <Column fill gap="sm" style={styles.meaning}>
          <Text variant="overline" ink="quiet">
            {faces.join(" · ")}
          </Text>
          {ruleLines(ruleSet).map((line, at) => {
            const { duty, days, windows, details } = phrases.ruleLine(line);
            return (
              <Column key={at} gap="none">
                <Text weight="semibold">{duty}</Text>
                <Text variant="note" ink="quiet">
                  {[[days, ...windows].join(" · "), ...details].join("\n")}
                </Text>
              </Column>
            );
          })}
          {doubts.map((doubt) => (
            <Text key={doubt} variant="note" ink="caution">
              {doubt}
            </Text>
          ))}
          {children}
        </Column>
      </Row>
    </Card>
  );
}

const useSheet = paletteStyles((palette) => ({
  sky: {
    width: "34%",
    minHeight: 164,
    overflow: "hidden",
    backgroundColor: palette.tones.info.fill,
  },
  meaning: { justifyContent: "center", padding: space.lg },
}));
