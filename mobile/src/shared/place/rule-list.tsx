import {
  Timeline,
  lineInForce,
  ruleLinesOn,
  wallClock,
  type Instant,
  type RuleSet,
} from "@kvarter/core";
import type { RuleWords } from "@kvarter/phrasebook";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/card";
import { Icon } from "@/components/icon";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { statusLook } from "@/theme/status-look";
import { corner, space, type ToneName } from "@/theme/tokens";
import { paletteStyles } from "@/theme/use-palette";
import { usePhrases } from "@/hooks/use-phrases";

interface RuleListProps {
  ruleSet: RuleSet;
  /** The whole place, which tells which rules are in force and which vehicle they are read for. */
  timeline: Timeline;
  at: Instant;
}

export function RuleList({ ruleSet, timeline, at }: RuleListProps) {
  const { t } = useTranslation("place");
  const phrases = usePhrases();
  const lines = ruleLinesOn(ruleSet, wallClock(at).day);
  if (lines.length === 0) {
    const { status } = new Timeline([ruleSet]).termsAt(at);
    return (
      <Card>
        <Text variant="small" ink="second">
          {t(`rules.none.${status === "free" || status === "no_parking" ? status : "unknown"}`)}
        </Text>
      </Card>
    );
  }
  return (
    <Column role="list" gap="sm">
      {lines.map((line, index) => (
        <RuleRow
          key={index}
          words={phrases.ruleLine(line, timeline.vehicle, timeline.holderOf)}
          tone={lineInForce(line, timeline, at) ? statusLook[line.status].tone : undefined}
        />
      ))}
    </Column>
  );
}

/** Only a rule in force has a `tone`. */
function RuleRow({ words, tone }: { words: RuleWords; tone?: ToneName }) {
  const styles = useSheet();
  const { t } = useTranslation("place");
  const { days, windows, duty, details, exemption } = words;
  const ink = exemption ? "quiet" : "main";
  return (
    <Card
      accessible
      role="listitem"
      edge={tone}
      style={[styles.rule, exemption !== null && styles.greyed]}
    >
      <Row spread align="flex-start">
        <Column gap="none" style={styles.half}>
          <Text variant="small" weight="semibold" ink={ink}>
            {days}
          </Text>
          {windows.map((window) => (
            <Text key={window} variant="mono" ink="quiet">
              {window}
            </Text>
          ))}
        </Column>
        <Column gap="none" align="flex-end" style={styles.half}>
          <Text
            variant="small"
            weight="semibold"
            align="right"
            ink={tone ?? ink}
            style={exemption !== null && styles.struck}
          >
            {duty}
          </Text>
          {tone && (
            <Text variant="note" ink={tone}>
              {t("rules.inForce")}
            </Text>
          )}
        </Column>
      </Row>
      {details.map((detail) => (
        <Text key={detail} variant="note" ink={exemption ? "quiet" : "second"}>
          {detail}
        </Text>
      ))}
      {exemption && (
        <Row gap="xs">
          <Icon name="checkmark-circle-outline" size={16} ink="good" />
          <Text variant="note" weight="semibold" ink="good">
            {exemption}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const useSheet = paletteStyles((palette) => ({
  rule: { gap: space.xs, paddingVertical: space.md, borderRadius: corner.control },
  greyed: {
    borderStyle: "dashed",
    borderColor: palette.tones.neutral.outline,
    backgroundColor: "transparent",
    boxShadow: "none",
  },
  half: { flexShrink: 1 },
  struck: { textDecorationLine: "line-through" },
}));
