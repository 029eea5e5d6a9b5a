import { caveatsAt, isBannedAt, nearbyBorder, type Spot } from "@kvarter/core";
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
import type { PageProps } from "@/navigation/routes";
import { MiniMap } from "@/shared/map/mini-map";
import { CoverageNotice } from "@/shared/place/coverage-notice";
import { DoubtsNotice } from "@/shared/place/doubts-notice";
import { StatusBadge } from "@/shared/place/status-badge";
import { ArrivalRow } from "@/shared/stay/arrival-row";
import { BanStop } from "@/shared/stay/ban-stop";
import { TooLateNotice } from "@/shared/stay/too-late-notice";
import { useParkingPlace } from "@/shared/stay/use-parking-place";
import { usePlaceLine } from "@/shared/stay/use-place-line";
import { useHasPlan, useUser } from "@/state/account/store";
import { park } from "@/state/stay/actions";
import { askForReminders } from "@/state/stay/reminder";
import { useParking } from "@/state/stay/store";
import { useActiveVehicle } from "@/state/vehicles/store";
import { PositionOnlyNotice } from "../components/position-only-notice";
import { ReminderForm } from "../components/reminder-form";
import { ReminderNotice, useReminderObstacle } from "../components/reminder-notice";
import { StayFacts } from "../components/stay-facts";
import { useParkingDraft } from "../hooks/use-parking-draft";

export function ParkHerePage({ route, navigation }: PageProps<"ParkHere">) {
  const { t } = useTranslation("parking");
  const phrases = usePhrases();
  const now = useNow();
  const user = useUser();
  const entitled = useHasPlan();
  const vehicle = useActiveVehicle();
  const obstacle = useReminderObstacle();
  // Read once, or the page would speak of its own session as it slides away.
  const [running] = useState(useParking.getState().session);
  const [started, setStarted] = useState(false);
  const [spot, setSpot] = useState<Spot>(route.params.place.spot);
  const wanted = { ...route.params.place, spot };
  const { place, surroundings, downloaded } = useParkingPlace(wanted);
  const banned = place !== undefined && isBannedAt(place.timeline, now);
  const draft = useParkingDraft(spot, banned ? undefined : place?.timeline, now);
  const allowed = draft !== null && draft.terms.status !== "no_parking";
  const border =
    wanted.kind === "spot" && nearbyBorder(surroundings.placeIndex, spot, now, vehicle);
  const remindersOff = obstacle === "denied" || obstacle === "failed";
  const reminderNotice = draft?.planned && obstacle && <ReminderNotice obstacle={obstacle} />;

  function start() {
    if (!place || !draft) return;
    if (!user || !entitled) {
      return navigation.replace("Paywall", {
        next: { name: "ParkHere", params: { place: wanted } },
      });
    }
    setStarted(true);
    const { times, choice, planned } = draft;
    const names = { zoneId: place.zoneId, placeLabel: place.name, vehicleId: vehicle?.id ?? null };
    park({ userId: user.id, spot, times, choice, ...names });
    if (planned && obstacle === "undetermined") askForReminders();
    navigation.popTo("Tabs", { screen: "Parking" });
  }

  return (
    <Page
      back
      overline={usePlaceLine(place?.name, vehicle)}
      title={t("start.title")}
      aside={place && downloaded && <StatusBadge terms={place.timeline.termsAt(now)} />}
      dock={
        <Column fill gap="sm">
          {running && allowed && (
            <RemarkLine
              tone="caution"
              icon="swap-horizontal-outline"
              text={t("start.replaces", { place: running.placeLabel ?? t("unnamedPlace") })}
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
        <Column gap="sm">
          <MiniMap spot={spot} onMove={setSpot} />
          <Text variant="note" ink="quiet">
            {t("start.movePin")}
          </Text>
        </Column>
        {border && (
          <NoticeLine
            tone="caution"
            text={phrases.border(border)}
            onPress={() => setSpot(border.across)}
          />
        )}
        {place && !downloaded && (
          <Card>
            <CoverageNotice {...surroundings} />
          </Card>
        )}
        {banned && <BanStop timeline={place.timeline} now={now} />}
        {draft && <TooLateNotice times={draft.times} now={now} onArrive={draft.setArrival} />}
        {place && allowed && <DoubtsNotice caveats={caveatsAt(place.timeline, now)} />}
        {allowed && draft.terms.status !== "no_data" && <StayFacts {...draft} now={now} />}
        {draft?.times.moveBy === null && !draft.planned && (
          <PositionOnlyNotice terms={draft.terms} downloaded={downloaded} />
        )}
      </Column>
      {draft && (
        <Column>
          {draft.planned && (
            <ReminderForm {...draft} planned={draft.planned} now={now} onChange={draft.setChoice} />
          )}
          {obstacle !== "only_while_open" && reminderNotice}
          <ArrivalRow arrival={draft.times.arrival} now={now} onChange={draft.setArrival} />
          {obstacle === "only_while_open" && reminderNotice}
        </Column>
      )}
    </Page>
  );
}
