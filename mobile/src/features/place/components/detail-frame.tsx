import { cardFactsOf, dieselTownAt, type CardFacts, type PlaceRef } from "@kvarter/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/notice";
import { Page } from "@/components/page";
import { Column } from "@/components/stack";
import { usePhrases } from "@/hooks/use-phrases";
import { DoubtsNotice } from "@/shared/place/doubts-notice";
import { PlaceActions } from "@/shared/place/place-actions";
import { StatusBadge } from "@/shared/place/status-badge";
import type { Place } from "@/shared/place/use-place";
import { useViewedTime } from "@/state/viewed-time";
import { PreviewStrip } from "./preview-strip";
import { DaySchedule, NowAndNext } from "./schedule";
import { StayEstimate } from "./stay-estimate";
import { WeekOverview } from "./week-overview";

interface DetailFrameProps {
  placeRef: PlaceRef;
  place: Place;
  overline: ReactNode;
  title: string;
  facts?: string;
  /** Takes the place of "now" and "next change" for as long as the terms stay the same. */
  lead?: ReactNode;
  rules: ReactNode;
  about: ReactNode;
}

const nothingIsKnown = ({ terms, next }: CardFacts) =>
  terms.status === "unknown" && terms.rules.length === 0 && !next;

/** What the pages of a zone and of a car park share. */
export function DetailFrame({ placeRef, place, lead, rules, about, ...heading }: DetailFrameProps) {
  const { t } = useTranslation("place");
  const phrases = usePhrases();
  const { at, previewing } = useViewedTime();
  const { timeline } = place;
  const cardFacts = cardFactsOf(place, at);
  const dieselTown = dieselTownAt(placeRef.spot, timeline.vehicle);
  return (
    <Page
      back
      {...heading}
      aside={<StatusBadge terms={cardFacts.terms} />}
      dock={
        <>
          {previewing && <PreviewStrip at={at} />}
          <PlaceActions place={placeRef} timeline={timeline} />
        </>
      }
    >
      <Column>
        {lead}
        <DoubtsNotice caveats={cardFacts} />
        {!nothingIsKnown(cardFacts) && (
          <>
            {(!lead || cardFacts.next) && (
              <NowAndNext cardFacts={cardFacts} previewing={previewing} />
            )}
            <DaySchedule cardFacts={cardFacts} previewing={previewing} timeline={timeline} />
            {cardFacts.terms.status !== "no_parking" && (
              <StayEstimate timeline={timeline} cardFacts={cardFacts} />
            )}
          </>
        )}
        {dieselTown && (
          <Notice
            tone="caution"
            icon="leaf-outline"
            title={phrases.dieselNotice(dieselTown)}
            note={t("about.diesel")}
          />
        )}
      </Column>
      {rules}
      {cardFacts.next && <WeekOverview timeline={timeline} at={at} />}
      {about}
    </Page>
  );
}
