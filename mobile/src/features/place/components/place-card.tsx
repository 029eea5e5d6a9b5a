import { cardFactsAtSpot, type EnvironmentalTown, type LatLng, type Spot } from "@kvarter/core";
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
import { Remarks } from "@/shared/place/verdict";
import { useArrivals } from "@/state/stay/store";
import { useSurroundings } from "@/state/surroundings";
import { useActiveVehicle } from "@/state/vehicles/store";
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
  const { placeIndex, operators, coverage, retry } = useSurroundings(spot);
  const { at, previewing } = useViewedTime();
  const vehicle = useActiveVehicle();
  const arrivals = useArrivals(previewing);
  const cardFacts = useMemo(
    () => cardFactsAtSpot(placeIndex, spot, at, vehicle, arrivals),
    [placeIndex, spot, at, vehicle, arrivals],
  );
  if (coverage.state !== "complete") return <CoverageNotice coverage={coverage} retry={retry} />;

  const {
    zones: [zone],
    border,
    carParks,
  } = cardFacts;
  const words = phrases.card(cardFacts, { previewing, vehicleName: vehicle?.name });
  return (
    <Column testID="place-card" gap="sm">
      {previewing && <PreviewStrip at={at} />}
      {zone ? (
        <ZoneSummary
          cardFacts={cardFacts}
          words={words}
          operator={operators.get(zone.operatorId)}
          onPress={() => navigation.navigate("ZoneDetail", { spot })}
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
      {zone ? (
        <Row wrap>
          <PlaceActions place={{ kind: "spot", spot }} timeline={cardFacts.timeline} />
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
