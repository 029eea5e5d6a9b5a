import { cardFactsOf, dieselTownAt, type CardFacts, type PlaceRef } from "@kvarter/core";
import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/notice";
import { Page } from "@/components/page";
import { Column } from "@/components/stack";
import { usePhrases } from "@/hooks/use-phrases";
import type { PageProps } from "@/navigation/routes";
import { DoubtsNotice } from "@/shared/place/doubts-notice";
import { PlaceActions } from "@/shared/place/place-actions";
import { RankedNoticeLine } from "@/shared/place/ranked-line";
import { StatusBadge } from "@/shared/place/status-badge";
import { useBayLine } from "@/shared/place/use-bay-line";
import { useOfflineNote } from "@/shared/place/use-offline-note";
import type { Place } from "@/shared/place/use-place";
import { ReportLink } from "@/shared/sign/report-link";
import { reportAbout } from "@/shared/sign/use-open-report";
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
  /** Gives the price or says that it is not known, and stands in for "now" while nothing changes. */
  lead?: ReactNode;
  howToPay: ReactNode;
  /** The rules, and what else there is to tell. */
  children: ReactNode;
}

const nothingIsKnown = ({ terms, next }: CardFacts) =>
  terms.status === "unknown" && terms.rules.length === 0 && !next;

/** What the pages of a zone and of a car park share. */
export function DetailFrame({
  placeRef,
  place,
  lead,
  howToPay,
  children,
  ...heading
}: DetailFrameProps) {
  const { t } = useTranslation("place");
  const phrases = usePhrases();
  const navigation = useNavigation<PageProps<"ZoneDetail">["navigation"]>();
  const { at, previewing } = useViewedTime();
  const bay = useBayLine(place, at, (mayUseBay) => navigation.setParams({ mayUseBay }));
  const { timeline, vehicle } = place;
  const notes = [vehicle && t("rules.forVehicle", { name: vehicle.name }), useOfflineNote()];
  const cardFacts = cardFactsOf(place, at);
  const { terms, next } = cardFacts;
  const doubts = cardFacts.doubts.filter(
    ({ reason, text }) => !lead || reason !== "fee_unknown" || text,
  );
  const scheduled = !nothingIsKnown(cardFacts) && (!lead || next !== null);
  const estimated = terms.status !== "no_parking" && (scheduled || phrases.charge(terms) !== null);
  const dieselTown = dieselTownAt(placeRef.spot, timeline.vehicle);
  // The page is several screens long, and the first need not wait for the others.
  const opened = useDeferredValue(true, false);
  return (
    <Page
      back
      {...heading}
      facts={notes.filter(Boolean).join("\n")}
      aside={<StatusBadge terms={terms} />}
      dock={
        <>
          {previewing && <PreviewStrip at={at} />}
          <PlaceActions place={placeRef} timeline={timeline} previewAt={previewing ? at : null} />
        </>
      }
    >
      <Column>
        {lead}
        {scheduled && <NowAndNext cardFacts={cardFacts} previewing={previewing} />}
        <DoubtsNotice caveats={{ ...cardFacts, doubts }} />
        {bay && <RankedNoticeLine {...bay} />}
        {scheduled && (
          <DaySchedule cardFacts={cardFacts} previewing={previewing} timeline={timeline} />
        )}
        {estimated && <StayEstimate timeline={timeline} cardFacts={cardFacts} />}
        {howToPay}
        {dieselTown && (
          <Notice
            tone="caution"
            icon="leaf-outline"
            title={phrases.dieselNotice(dieselTown)}
            note={t("about.diesel")}
          />
        )}
        {opened && next && <WeekOverview timeline={timeline} at={at} />}
      </Column>
      {opened && children}
      {opened && <ReportLink about={reportAbout(place)} />}
    </Page>
  );
}
