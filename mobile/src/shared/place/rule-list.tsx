import { Timeline, lineInForce, ruleLinesOn, wallClock } from "@kvarter/core";
import type { Instant, SourcedRuleSet } from "@kvarter/core";
import type { RuleWords } from "@kvarter/phrasebook";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/card";
import { Icon } from "@/components/icon";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { usePhrases } from "@/hooks/use-phrases";
import { statusLook } from "@/theme/status-look";
import { space, type ToneName } from "@/theme/tokens";
import { paletteStyles, usePalette } from "@/theme/use-palette";

interface RuleListProps {
  ruleSet: SourcedRuleSet;
  /** The whole place, which tells which rules are in force and which vehicle they are read for. */
  timeline: Timeline;
  at: Instant;
}

export function RuleList({ ruleSet, timeline, at }: RuleListProps) {
  const styles = useSheet();
  const { t } = useTranslation("place");
  const phrases = usePhrases();
  const { day } = wallClock(at);
  const groups = phrases.ruleGroups(ruleLinesOn(ruleSet, day), day, timeline);
  if (groups.length === 0) {
    const { status } = new Timeline([ruleSet]).termsAt(at);
    return (
      <Text variant="small" ink="second">
        {t(`rules.none.${status === "free" || status === "no_parking" ? status : "unknown"}`)}
      </Text>
    );
  }
  const otherHours = { days: t("rules.otherHours"), windows: [] };
  return (
    <Card flush>
      {groups.map(({ shared, rows }, groupIndex) => (
        <Column key={groupIndex} gap="none" style={groupIndex > 0 && styles.parted}>
          {shared.length > 0 && (
            <Text variant="note" weight="medium" ink="second" style={styles.shared}>
              {shared.join("\n")}
            </Text>
          )}
          <Column role="list" gap="none">
            {rows.map(({ line, ...words }, index) => (
              <RuleRow
                key={index}
                {...words}
                {...(line.rule.id === ruleSet.otherHours?.id && otherHours)}
                tone={lineInForce(line, timeline, at) ? statusLook[line.status].tone : undefined}
              />
            ))}
          </Column>
        </Column>
      ))}
    </Card>
  );
}

interface RuleRowProps extends RuleWords {
  priceYear: string | null;
  /** Only a rule in force has one. */
  tone?: ToneName;
}

function RuleRow({ days, windows, duty, details, exemption, priceYear, tone }: RuleRowProps) {
  const styles = useSheet();
  const { t } = useTranslation("place");
  const { tones } = usePalette();
  const ink = exemption ? "quiet" : "main";
  return (
    <Column
      accessible
      role="listitem"
      gap="none"
      style={[styles.row, tone && { backgroundColor: tones[tone].wash }]}
    >
      <Row spread align="flex-start">
        <Text variant="small" weight="medium" ink={ink}>
          {days}
        </Text>
        <Text
          variant="small"
          weight="semibold"
          align="right"
          ink={tone ?? ink}
          style={[styles.duty, exemption !== null && styles.struck]}
        >
          {duty}
        </Text>
      </Row>
      <Row gap="sm" align="flex-start">
        <Text variant="note" weight="mono" ink="quiet" style={styles.windows}>
          {windows.join(", ")}
        </Text>
        {priceYear && (
          <Text variant="note" ink="quiet">
            {priceYear}
          </Text>
        )}
        {tone && (
          <Text variant="note" weight="medium" ink={tone}>
            {t("rules.inForce")}
          </Text>
        )}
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
    </Column>
  );
}

const useSheet = paletteStyles((palette) => ({
  shared: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: palette.track,
  },
  parted: { borderTopWidth: 1, borderColor: palette.outline },
  row: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  duty: { flexShrink: 0, maxWidth: "60%" },
  windows: { flex: 1 },
  struck: { textDecorationLine: "line-through" },
}));
