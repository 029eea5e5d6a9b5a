import { caveatsAt, weightiestNeighbour, type Place } from "@kvarter/core";
import { paymentHasBegun, timesOf } from "@kvarter/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { NoticeLine } from "@/components/notice";
import { Page } from "@/components/page";
import { RemarkLine } from "@/components/remark-line";
import { Column } from "@/components/stack";
import { Text } from "@/components/text";
import { useNow } from "@/hooks/use-now";
import { usePhrases } from "@/hooks/use-phrases";
import { useShort } from "@/hooks/use-screen-size";
import type { PageProps } from "@/navigation/routes";
import { MiniMap } from "@/shared/map/mini-map";
import { ClosingLine } from "@/shared/place/closing-line";
import { CoverageNotice } from "@/shared/place/coverage-notice";
import { DoubtsNotice } from "@/shared/place/doubts-notice";
import { SmallPrint } from "@/shared/place/small-print";
import { StatusBadge } from "@/shared/place/status-badge";
import { hasRules } from "@/shared/place/use-place";
import { ArrivalRow } from "@/shared/stay/arrival-row";
import { BanStop } from "@/shared/stay/ban-stop";
import { HasCarLeft, StayQuestion } from "@/shared/stay/stay-question";
import { TooLateNotice } from "@/shared/stay/too-late-notice";
import { usePlaceLine, useStayName } from "@/shared/stay/use-place-line";
import { useHasPlan, useUser } from "@/state/account/store";
import { askForReminders } from "@/state/stay/reminder";
import { currentSession } from "@/state/stay/store";
import { BanAheadLine } from "../components/ban-ahead-line";
import { PositionOnlyNotice } from "../components/position-only-notice";
import { ReminderForm } from "../components/reminder-form";
import { ReminderNotice, useReminderObstacle } from "../components/reminder-notice";
import { StayFacts } from "../components/stay-facts";
import { useParkingDraft, useParkingPlace } from "../hooks/use-parking-draft";
import { useParkingSpot } from "../hooks/use-parking-spot";

export function ParkHerePage({ route, navigation }: PageProps<"ParkHere">) {
  const { t } = useTranslation("parking");
  const phrases = usePhrases();
  const now = useNow();
  const user = useUser();
  const entitled = useHasPlan();
  const obstacle = useReminderObstacle();
  // Read once, or the page would speak of its own session as it slides away.
  const [running] = useState(currentSession);
  const runningName = useStayName(running);
  const [started, setStarted] = useState(false);
  const { spot, setSpot, pointedAt, whichSpot } = useParkingSpot(route.params.place.spot);
  const wanted = { ...route.params.place, spot };
  const { place: found, hasCarLeft } = useParkingPlace(wanted, now);
  // A stay keeps its own spot while the driver walks about, but not against their word.
  const place = found && pointedAt ? { ...found, spot } : found;
  const asking = whichSpot?.value === null || hasCarLeft?.value === null;
  const draft = useParkingDraft(asking ? undefined : place, now);
  const allowed = draft !== null && draft.terms.status !== "no_parking";
  const neighbour = place && !asking && weightiestNeighbour(place, place.placeIndex, now);
  const remindersOff = obstacle === "denied" || obstacle === "failed";
  const reminderNotice = draft?.planned && obstacle && <ReminderNotice obstacle={obstacle} />;
  // On a short screen the map would push the price and the limit out of view.
  const short = useShort();
  const map = (
    <Column gap="sm">
      <MiniMap spot={place?.spot ?? spot} onMove={setSpot} />
      <Text variant="note" ink="quiet">
        {t("start.movePin")}
      </Text>
    </Column>
  );

  function moveTo({ spot, carPark }: Place) {
    setSpot(spot);
    navigation.setParams({ place: { ...route.params.place, carParkId: carPark?.id } });
  }

  function start() {
    if (!draft) return;
    if (!user || !entitled) {
      return navigation.replace("Paywall", {
        next: { name: "ParkHere", params: { place: wanted } },
      });
    }
    setStarted(true);
    draft.start(user.id);
    if (draft.planned && obstacle === "undetermined") askForReminders();
    navigation.popTo("Tabs", { screen: "Parking" });
  }

  return (
    <Page
      back
      overline={usePlaceLine(place)}
      title={t("start.title")}
      aside={place && hasRules(place) && <StatusBadge terms={place.timeline.termsAt(now)} />}
      dock={
        <Column fill gap="sm">
          {running && allowed && !place?.stay && (
            <RemarkLine
              tone="caution"
              icon="swap-horizontal-outline"
              text={t(
                paymentHasBegun(timesOf(running), now) ? "start.replacesPaid" : "start.replaces",
                { place: runningName },
              )}
            />
          )}
          {draft?.planned && remindersOff && (
            <RemarkLine
              tone="caution"
              icon="notifications-off-outline"
              text={t("start.unreminded")}
            />
          )}
          {draft?.planned && !remindersOff && draft.planned.fireAt <= now && (
            <RemarkLine tone="caution" icon="flash-outline" text={t("start.atOnce")} />
          )}
          <Button
            look="emphatic"
            icon="timer-outline"
            label={t("start.title")}
            disabled={!allowed}
            busy={started}
            onPress={start}
          />
        </Column>
      }
    >
      <Column>
        {whichSpot && (
          <StayQuestion
            label={t("whichSpot.question")}
            note={t("whichSpot.note", { distance: phrases.distance(whichSpot.distanceMeters) })}
            choices={[
              { value: true, label: t("whichSpot.here"), icon: "locate-outline" },
              { value: false, label: t("whichSpot.pin"), icon: "location-outline" },
            ]}
            value={whichSpot.value}
            onChange={whichSpot.onChange}
          />
        )}
        {hasCarLeft && whichSpot?.value !== null && <HasCarLeft {...hasCarLeft} now={now} />}
        {!short && map}
        {neighbour && (
          <NoticeLine
            tone="caution"
            text={phrases.neighbour(neighbour, now)}
            onPress={() => moveTo(neighbour.place)}
          />
        )}
        {place && !hasRules(place) && (
          <Card>
            <CoverageNotice {...place} />
          </Card>
        )}
        {place && !asking && !draft && <BanStop timeline={place.timeline} now={now} />}
        {draft && <TooLateNotice times={draft.times} now={now} onArrive={draft.setArrival} />}
        {place && allowed && <DoubtsNotice caveats={caveatsAt(place.timeline, now)} />}
        {place && allowed && draft.terms.status !== "no_data" && (
          <StayFacts stay={draft.stay} timeline={place.timeline} now={now} />
        )}
        {allowed && <BanAheadLine stay={draft.stay} now={now} />}
        {place && allowed && <ClosingLine place={place} at={now} />}
        {place && allowed && <SmallPrint place={place} at={now} />}
        {short && map}
        {place && draft?.times.moveBy === null && !draft.planned && (
          <PositionOnlyNotice {...draft} downloaded={hasRules(place)} />
        )}
      </Column>
      {place && draft && (
        <Column>
          {draft.planned && (
            <ReminderForm {...draft} now={now} silent={remindersOff} onChange={draft.setChoice} />
          )}
          {obstacle !== "only_while_open" && reminderNotice}
          <ArrivalRow
            arrival={draft.times.arrival}
            timeline={place.timeline}
            now={now}
            onChange={draft.setArrival}
          />
          {obstacle === "only_while_open" && reminderNotice}
        </Column>
      )}
    </Page>
  );
}
