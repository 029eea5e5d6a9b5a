import {
  glanceAtSpot,
  type LatLng,
  type Operator,
  type Spot,
  type SpotGlance,
} from "@kvarter/core";
import type { CardWords } from "@kvarter/phrasebook";
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import { Button } from "@/components/button";
import { Icon } from "@/components/icon";
import { NoticeLine } from "@/components/notice";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { useSurroundings } from "@/features/map/hooks/use-surroundings";
import { useSubscriberDoor } from "@/features/plan/hooks/use-subscriber-door";
import { useActiveVehicle } from "@/features/vehicles/store";
import { statusLook } from "@/theme/status-look";
import { space } from "@/theme/tokens";
import { usePhrases } from "../hooks/use-phrases";
import { useViewedTime } from "../hooks/use-viewed-time";
import { CoverageNotice } from "./coverage-notice";
import { DayBar } from "./day-bar";
import { GeneralRulesLink } from "./general-rules-link";
import { PlaceActions } from "./place-actions";
import { PreviewStrip } from "./preview-strip";
import { StatusBadge } from "./status-badge";
import { RemarkLine, Verdict } from "./verdict";

interface PlaceCardProps {
  spot: Spot;
  /** Moves the pin, to show the zone across a nearby border. */
  onShowSpot(spot: LatLng): void;
}

export function PlaceCard({ spot, onShowSpot }: PlaceCardProps) {
  const phrases = usePhrases();
  const navigation = useNavigation();
  const { atlas, operators, coverage, retry } = useSurroundings(spot);
  const { at, previewing } = useViewedTime();
  const vehicle = useActiveVehicle();
  const glance = useMemo(() => glanceAtSpot(atlas, spot, at, vehicle), [atlas, spot, at, vehicle]);
  if (coverage.state !== "complete") return <CoverageNotice coverage={coverage} retry={retry} />;

  const {
    zones: [zone],
    border,
    carParks,
    dieselTown,
  } = glance;
  const words = phrases.card(glance, { previewing, vehicleName: vehicle?.name });
  return (
    <Column testID="place-card" gap="sm">
      {previewing && <PreviewStrip at={at} />}
      {zone ? (
        <ZoneSummary
          glance={glance}
          words={words}
          operator={operators.get(zone.operatorId)}
          onPress={() => navigation.navigate("ZoneDetail", { spot })}
        />
      ) : (
        <NoData headline={words.headline} />
      )}
      {dieselTown && (
        <RemarkLine icon="leaf-outline" tone="caution" text={phrases.dieselNotice(dieselTown)} />
      )}
      {border && (
        <NoticeLine
          tone="caution"
          text={phrases.border(border)}
          onPress={() => onShowSpot(border.across)}
        />
      )}
      {carParks.map((near) => (
        <NoticeLine
          key={near.carPark.id}
          {...statusLook.private}
          text={phrases.nearbyCarPark(near)}
          onPress={() =>
            navigation.navigate("CarParkDetail", {
              spot: near.carPark.location,
              carParkId: near.carPark.id,
            })
          }
        />
      ))}
      {zone ? (
        <Row wrap>
          <PlaceActions place={{ kind: "spot", spot }} timeline={glance.timeline} />
        </Row>
      ) : (
        <WaysToFindOut spot={spot} />
      )}
    </Column>
  );
}

interface ZoneSummaryProps {
  glance: SpotGlance;
  words: CardWords;
  operator?: Operator;
  onPress(): void;
}

function ZoneSummary({ glance, words, operator, onPress }: ZoneSummaryProps) {
  const { t } = useTranslation("place");
  const phrases = usePhrases();
  return (
    <Pressable
      role="button"
      accessibilityHint={t("opensDetail")}
      onPress={onPress}
      style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
    >
      <Row gap="sm">
        <Column fill gap="none">
          <Text variant="overline" ink="quiet">
            {phrases.operatorName(operator)}
          </Text>
          <Row gap="xs">
            <Text variant="title" numberOfLines={2}>
              {glance.zones[0]?.name}
            </Text>
            <Icon name="chevron-forward" size={16} ink="quiet" />
          </Row>
        </Column>
        <StatusBadge terms={glance.terms} />
      </Row>
      <Verdict words={words} />
      <Column gap="xs">
        <DayBar timeline={glance.timeline} at={glance.at} inset={space.lg} />
        {words.footnote && (
          <Text variant="caption" weight="regular" ink="quiet">
            {words.footnote}
          </Text>
        )}
      </Column>
    </Pressable>
  );
}

function NoData({ headline }: { headline: string }) {
  const { t } = useTranslation("place");
  return (
    <Column gap="xs" style={styles.noData}>
      <Text role="heading" variant="title">
        {headline}
      </Text>
      <Text variant="small" ink="quiet">
        {t("noData.hint")}
      </Text>
    </Column>
  );
}

function WaysToFindOut({ spot }: { spot: Spot }) {
  const { t } = useTranslation("place");
  const openWithPlan = useSubscriberDoor();
  return (
    <>
      <GeneralRulesLink />
      <Button
        icon="reader-outline"
        label={t("noData.readSign")}
        onPress={() => openWithPlan({ name: "ReadSign", params: { spot } })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm },
  pressed: { opacity: 0.7 },
  noData: { marginBottom: space.xs },
});
