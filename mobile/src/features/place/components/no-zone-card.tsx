import {
  COMMON_LIMITS_MINUTES,
  limitSign,
  nearestTown,
  type Spot,
  type SpotFacts,
} from "@kvarter/core";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/button";
import { Pill } from "@/components/choice-pills";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { useLatest } from "@/hooks/use-latest";
import { usePhrases } from "@/hooks/use-phrases";
import { useNarrow } from "@/hooks/use-screen-size";
import { useOpenWithPlan } from "@/shared/account/use-open-with-plan";
import { Remarks } from "@/shared/place/verdict";
import { endPreview } from "@/state/viewed-time";
import { space } from "@/theme/tokens";

interface NoZoneCardProps {
  spot: Spot;
  facts: SpotFacts;
  headline: string;
  /** What is known around the spot. */
  children: ReactNode;
}

/** Where the map has no rules: what lies near, and the ways to go by the sign instead. */
export function NoZoneCard({ spot, facts: { dieselTown }, headline, children }: NoZoneCardProps) {
  const { t } = useTranslation("place");
  const phrases = usePhrases();
  const town = nearestTown(spot);
  return (
    <>
      <Column gap="none">
        {town && (
          <Text variant="overline" ink="quiet">
            {t("noData.near", { town: town.name })}
          </Text>
        )}
        <Text role="heading" variant="title">
          {headline}
        </Text>
      </Column>
      {dieselTown && (
        <Remarks remarks={[{ kind: "diesel", text: phrases.dieselNotice(dieselTown) }]} />
      )}
      {children}
      <GoBySign spot={useLatest(spot)} />
    </>
  );
}

const GoBySign = memo(function GoBySign({ spot }: { spot: RefObject<Spot> }) {
  const { t } = useTranslation("place");
  const { duration, shortDuration } = usePhrases();
  const navigation = useNavigation();
  const openWithPlan = useOpenWithPlan();
  const narrow = useNarrow();

  function goBy(minutes: number) {
    endPreview();
    navigation.navigate("Checklist", { place: { spot: spot.current, sign: limitSign(minutes) } });
  }

  return (
    <>
      <Text variant="overline" ink="quiet">
        {t("noData.question")}
      </Text>
      <Row role="group" aria-label={t("noData.question")} wrap gap="sm">
        {COMMON_LIMITS_MINUTES.map((minutes) => (
          <Pill
            key={minutes}
            label={minutes < 60 ? shortDuration(minutes) : duration(minutes)}
            onPress={() => goBy(minutes)}
            style={styles.limit}
          />
        ))}
      </Row>
      <Row wrap>
        <Button
          fill
          look="soft"
          icon={narrow ? undefined : "book-outline"}
          label={t("noData.general")}
          onPress={() => navigation.navigate("GeneralRules")}
        />
        <Button
          fill
          icon={narrow ? undefined : "camera-outline"}
          label={t("noData.readSign")}
          aria-label={t("noData.readSignHere")}
          onPress={() => openWithPlan({ name: "ReadSign", params: { spot: spot.current } })}
        />
      </Row>
    </>
  );
});

const styles = StyleSheet.create({ limit: { flexGrow: 1, paddingHorizontal: space.xs } });
