import { isOverdue, paymentHasBegun, remindersAhead, timesOf } from "@kvarter/core";
import type { ParkingSession } from "@kvarter/core";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Notice } from "@/components/notice";
import { Page } from "@/components/page";
import { Column } from "@/components/stack";
import { toast } from "@/components/toast";
import { useNow } from "@/hooks/use-now";
import { MiniMap } from "@/shared/map/mini-map";
import { TermsChangedNotice } from "@/shared/stay/stay-notices";
import { usePlaceLine } from "@/shared/stay/use-place-line";
import { useHasPlan } from "@/state/account/store";
import { leave } from "@/state/stay/actions";
import { useVehicle } from "@/state/vehicles/store";
import { BanAheadLine } from "./ban-ahead-line";
import { CountdownCard } from "./countdown-card";
import { EditReminderSheet } from "./edit-reminder-sheet";
import { LimitEndedNotice } from "./limit-ended-notice";
import { ReminderNotice, useReminderObstacle } from "./reminder-notice";
import { SessionFacts } from "./session-facts";

export function RunningSession({ session }: { session: ParkingSession }) {
  const { t } = useTranslation("parking");
  const navigation = useNavigation();
  const now = useNow();
  const entitled = useHasPlan();
  const obstacle = useReminderObstacle();
  const vehicle = useVehicle(session.vehicleId);
  const [editing, setEditing] = useState(false);
  const spot = useMemo(() => ({ lat: session.lat, lng: session.lng }), [session.lat, session.lng]);

  const times = timesOf(session);
  const overdue = isOverdue(times, now);
  const remindable = remindersAhead(times, session, now).length > 0;
  const reminderNotice = remindable && obstacle && <ReminderNotice obstacle={obstacle} />;

  const edit = () => (entitled ? setEditing(true) : navigation.navigate("Paywall", {}));

  function end() {
    leave(session);
    const text = paymentHasBegun(times, now) ? t("session.stopPaying") : undefined;
    toast({ tone: "good", title: t("session.left"), text });
  }

  return (
    <Page
      overline={usePlaceLine({ name: session.placeLabel, sign: session.sign, vehicle })}
      title={t(overdue ? "session.timeUp" : "session.parked")}
      dock={
        <>
          {remindable && <Button fill look="soft" label={t("session.edit")} onPress={edit} />}
          <Button fill label={t("session.leave")} onPress={end} />
        </>
      }
    >
      <Column>
        <TermsChangedNotice stay={session} now={now} />
        <CountdownCard session={session} />
        {overdue && (
          <Notice tone="bad" title={t("session.moveNow")} note={t("session.moveNowNote")} />
        )}
        {!overdue && <LimitEndedNotice times={times} now={now} />}
        <BanAheadLine stay={session} now={now} />
        {remindable && !entitled && (
          <Notice
            tone="accent"
            icon="lock-closed-outline"
            title={t("session.lapsed")}
            note={t("session.lapsedNote")}
          />
        )}
        {obstacle !== "only_while_open" && reminderNotice}
        <SessionFacts times={times} now={now} />
        <MiniMap spot={spot} />
        {obstacle === "only_while_open" && reminderNotice}
        {editing && remindable && entitled && (
          <EditReminderSheet session={session} onClose={() => setEditing(false)} />
        )}
      </Column>
    </Page>
  );
}
