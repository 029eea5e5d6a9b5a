import { spotFactsOf, type EnvironmentalTown, type LatLng, type Spot } from "@kvarter/core";
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/button";
import { NoticeLine } from "@/components/notice";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { usePhrases } from "@/hooks/use-phrases";
import { useOpenWithPlan } from "@/shared/account/use-open-with-plan";
import { CoverageNotice } from "@/shared/place/coverage-notice";
import { GeneralRulesLink } from "@/shared/place/general-rules-link";
import { PlaceActions } from "@/shared/place/place-actions";
import { usePlace } from "@/shared/place/use-place";
import { Remarks } from "@/shared/place/verdict";
import { useViewedTime } from "@/state/viewed-time";
import { statusLook } from "@/theme/status-look";
import { space } from "@/theme/tokens";
import { PreviewStrip } from "./preview-strip";
import { ZoneSummary } from "./zone-summary";

interface PlaceCardProps {
  spot: Spot;
  /** Moves the pin, to show the zone across a nearby border. */
  onShowSpot(spot: LatLng): void;
}

export function PlaceCard({ spot, onShowSpot }: PlaceCardProps) {
  const phrases = usePhrases();
  const navigation = useNavigation();
  const { at, previewing } = useViewedTime();
  const place = usePlace({ spot }, { anew: previewing });
  const cardFacts = useMemo(() => place && spotFactsOf(place, place.placeIndex, at), [place, at]);
  if (!place || !cardFacts) return null;
  if (place.coverage.state !== "complete") return <CoverageNotice {...place} />;

  const { border, carParks } = cardFacts;
  const known = place.zoneId !== null || place.sign !== null;
  const words = phrases.card(cardFacts, { previewing, vehicleName: place.vehicle?.name });
  return (
    <Column testID="place-card" gap="sm">
      {previewing && <PreviewStrip at={at} />}
      {known ? (
        <ZoneSummary
          cardFacts={cardFacts}
          words={words}
          place={place}
          onPress={() =>
            place.zoneId
              ? navigation.navigate("ZoneDetail", { spot })
              : navigation.navigate("Checklist", { place: { spot } })
          }
        />
      ) : (
        <NoData headline={words.headline} dieselTown={cardFacts.dieselTown} />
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
      {known ? (
        <Row wrap>
          <PlaceActions place={{ spot }} timeline={cardFacts.timeline} />
        </Row>
      ) : (
        <WaysToFindOut spot={spot} />
      )}
    </Column>
  );
}

function NoData({
  headline,
  dieselTown,
}: {
  headline: string;
  dieselTown: EnvironmentalTown | null;
}) {
  const { t } = useTranslation("place");
  const phrases = usePhrases();
  return (
    <Column gap="xs" style={styles.noData}>
      <Text role="heading" variant="title">
        {headline}
      </Text>
      <Text variant="small" ink="quiet">
        {t("noData.hint")}
      </Text>
      {dieselTown && (
        <Remarks remarks={[{ kind: "diesel", text: phrases.dieselNotice(dieselTown) }]} />
      )}
    </Column>
  );
}

function WaysToFindOut({ spot }: { spot: Spot }) {
  const { t } = useTranslation("place");
  const openWithPlan = useOpenWithPlan();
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

const styles = StyleSheet.create({ noData: { marginBottom: space.xs } });
