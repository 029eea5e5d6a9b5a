import { nearestTown, type SpotFacts } from "@kvarter/core";
import type { CardWords } from "@kvarter/phrasebook";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import { Icon } from "@/components/icon";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { usePhrases } from "@/hooks/use-phrases";
import { useNarrow } from "@/hooks/use-screen-size";
import { DayBar } from "@/shared/place/day-bar";
import { StatusBadge } from "@/shared/place/status-badge";
import type { Place } from "@/shared/place/use-place";
import { Verdict } from "@/shared/place/verdict";
import { statusLook } from "@/theme/status-look";
import { space } from "@/theme/tokens";

interface ZoneSummaryProps {
  facts: SpotFacts;
  words: CardWords;
  place: Place;
  /** Leaves the day bar to the detail. */
  short: boolean;
  onPress(): void;
}

/** The part of the card that opens Zone detail. */
export function ZoneSummary({ facts, words, place, short, onPress }: ZoneSummaryProps) {
  const { t } = useTranslation(["place", "parking"]);
  const phrases = usePhrases();
  // There the badge would squeeze the name, and the headline says the status anyway.
  const narrow = useNarrow();
  const look = statusLook[words.status];
  const town = place.name ? null : nearestTown(place.spot)?.name;
  const whereabouts = town ? t("noData.near", { town }) : t("parking:unnamedPlace");
  const dayIsKnown = [facts, facts.next].some((each) => each && each.terms.status !== "unknown");
  return (
    <Pressable
      role="button"
      accessibilityHint={t("opensDetail")}
      onPress={onPress}
      style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
    >
      <Row gap="sm">
        <Column fill gap="none">
          <Text variant="overline" ink="quiet" numberOfLines={short ? 1 : 2}>
            {place.sign ? t("parking:yourSign") : phrases.operatorName(place.operator)}
          </Text>
          <Text variant="title" numberOfLines={short ? 1 : 2}>
            {place.name ? phrases.placeName(place.name) : whereabouts}
          </Text>
        </Column>
        <Row gap="xs">
          {narrow ? (
            <Icon name={look.icon} size={24} ink={look.tone} />
          ) : (
            <StatusBadge terms={facts.terms} />
          )}
          <Icon name="chevron-forward" size={16} ink="quiet" />
        </Row>
      </Row>
      <Verdict words={words} compact={short} />
      {!short && dayIsKnown && <DayBar timeline={facts.timeline} at={facts.at} inset={space.lg} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({ summary: { gap: space.sm }, pressed: { opacity: 0.7 } });
