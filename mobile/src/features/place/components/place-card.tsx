import { metersBetween, positionErrorMeters, spotFactsOf } from "@kvarter/core";
import type { BayHolder, LatLng, PlaceRef, Spot } from "@kvarter/core";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { usePhrases } from "@/hooks/use-phrases";
import { useLargeText, useShort } from "@/hooks/use-screen-size";
import { CoverageNotice } from "@/shared/place/coverage-notice";
import { PlaceActions } from "@/shared/place/place-actions";
import { usePlace, type Place } from "@/shared/place/use-place";
import { Remarks } from "@/shared/place/verdict";
import { useViewedTime } from "@/state/viewed-time";
import { useCardLines } from "../hooks/use-card-lines";
import { useChosenSign } from "../hooks/use-chosen-sign";
import type { SignChoice } from "../hooks/use-sign-lines";
import { QuietLines, RankedLines } from "./card-lines";
import { NearestKnown } from "./nearby/nearest-known";
import { StayCard } from "./nearby/stay-card";
import { NoZoneCard } from "./no-zone-card";
import { PreviewStrip } from "./preview-strip";
import { ZoneSummary } from "./zone-summary";

interface PlaceCardProps {
  spot: Spot;
  /** Moves the pin, to show another place. */
  onShowSpot(spot: LatLng): void;
}

export function PlaceCard({ spot, onShowSpot }: PlaceCardProps) {
  const { previewing } = useViewedTime();
  const [claim, setClaim] = useState<PlaceRef | null>(null);
  const atClaim = claim && metersBetween(claim.spot, spot) <= positionErrorMeters(spot);
  const chosenSign = useChosenSign(spot);
  const wanted = { spot, sign: chosenSign.sign, mayUseBay: atClaim ? claim.mayUseBay : null };
  const place = usePlace(wanted, { anew: previewing });
  if (!place) return null;
  if (place.coverage.state !== "complete") return <CoverageNotice {...place} />;
  return (
    <AnswerCard
      wanted={wanted}
      place={place}
      onShowSpot={onShowSpot}
      chosenSign={chosenSign}
      onClaimBay={(mayUseBay) => setClaim({ spot, mayUseBay })}
    />
  );
}

interface AnswerCardProps extends Pick<PlaceCardProps, "onShowSpot">, SignChoice {
  wanted: PlaceRef;
  place: Place;
  onClaimBay(holder: BayHolder | null): void;
}

function AnswerCard({ wanted, place, ...handlers }: AnswerCardProps) {
  const { t } = useTranslation("place");
  const navigation = useNavigation();
  const [short, largeText] = [useShort(), useLargeText()];
  const { at, until, previewing } = useViewedTime();
  const facts = useMemo(() => spotFactsOf(place, place.placeIndex, at), [place, at]);
  const words = usePhrases().card(facts, { previewing, vehicleName: place.vehicle?.name });
  const { ranked, quiet } = useCardLines({ place, facts }, handlers);
  // On a short screen the time pill alone tells of a preview.
  const preview = previewing && !short && <PreviewStrip at={at} />;
  const around = { spot: wanted.spot, onShowSpot: handlers.onShowSpot };

  if (until !== null) {
    const warnings = ranked.filter(({ rank }) => rank === "warning");
    return (
      <Column testID="place-card" gap="sm">
        <StayCard {...around} place={place}>
          {warnings.length > 0 && <RankedLines lines={warnings} most={1} />}
        </StayCard>
        <QuietLines lines={quiet.filter(({ onPress }) => !onPress)} />
      </Column>
    );
  }

  if (facts.terms.status === "no_data") {
    const rows = (short ? 1 : 2) - Math.min(ranked.length, 1);
    return (
      <Column testID="place-card" gap="sm">
        {preview}
        <NoZoneCard spot={wanted.spot} facts={facts} headline={words.headline}>
          <RankedLines lines={ranked} most={1} />
          {rows > 0 && (
            <NearestKnown {...around} most={rows}>
              <Text variant={short ? "note" : "small"} ink="quiet">
                {t("noData.hint")}
              </Text>
            </NearestKnown>
          )}
        </NoZoneCard>
        <QuietLines lines={quiet} />
      </Column>
    );
  }

  // Where room is short, what can wait goes under the buttons.
  const later = words.remarks.filter(
    ({ kind }) => short && (kind === "price" || kind === "diesel"),
  );
  const remarks = words.remarks.filter((remark) => !later.includes(remark));
  const lines = <RankedLines lines={ranked} most={short || remarks.length > 0 ? 1 : 2} />;
  const linesWait = short && (largeText || remarks.length > 0) && ranked[0]?.rank !== "warning";
  const smallPrint = (
    <QuietLines
      lines={words.footnote ? [{ rank: "quiet", text: words.footnote }, ...quiet] : quiet}
    />
  );
  return (
    <Column testID="place-card" gap="sm">
      {preview}
      <ZoneSummary
        place={place}
        facts={facts}
        words={{ ...words, remarks }}
        short={short}
        onPress={() =>
          place.zoneId
            ? navigation.navigate("ZoneDetail", wanted)
            : navigation.navigate("Checklist", { place: wanted })
        }
      />
      {!short && smallPrint}
      {!linesWait && lines}
      <Row wrap>
        <PlaceActions place={wanted} timeline={place.timeline} previewAt={previewing ? at : null} />
      </Row>
      {linesWait && lines}
      {later.length > 0 && <Remarks remarks={later} />}
      {short && smallPrint}
    </Column>
  );
}
