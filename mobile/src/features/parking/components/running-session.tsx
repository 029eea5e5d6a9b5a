import { caveatsAt, countdownOf, paymentHasBegun, remindersAhead } from "@kvarter/core";
import { timesOf, type ParkingSession } from "@kvarter/core";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Notice, NoticeLine } from "@/components/notice";
import { Page } from "@/components/page";
import { Column } from "@/components/stack";
import { useNow } from "@/hooks/use-now";
import { usePhrases } from "@/hooks/use-phrases";
import { ClosingLine } from "@/shared/place/closing-line";
import { DoubtsNotice } from "@/shared/place/doubts-notice";
import { SmallPrint } from "@/shared/place/small-print";
import { StatusBadge } from "@/shared/place/status-badge";
import { ArrivalRow } from "@/shared/stay/arrival-row";
import { OtherVehicleLine, TermsChangedNotice } from "@/shared/stay/stay-notices";
import { useStayLine } from "@/shared/stay/use-place-line";
import { useHasPlan } from "@/state/account/store";
import { changeStay, leave } from "@/state/stay/actions";
import { useStayPlace } from "../hooks/use-stay-place";
import { BanAheadLine } from "./ban-ahead-line";
import { CarMap } from "./car-map";
import { CarNote } from "./car-note";
import { CostCard } from "./cost-card";
import { CountdownCard } from "./countdown-card";
import { EditReminderSheet } from "./edit-reminder-sheet";
import { LimitEndedNotice } from "./limit-ended-notice";
import { PaymentReminder } from "./payment-reminder";
import { ReminderNotice, useReminderObstacle } from "./reminder-notice";
import { SessionFacts } from "./session-facts";
import { WaysToPay } from "./ways-to-pay";

export function RunningSession({ session }: { session: ParkingSession }) {
  const { t } = useTranslation("parking");
  const phrases = usePhrases();
  const navigation = useNavigation();
  const now = useNow();
  const entitled = useHasPlan();
  const obstacle = useReminderObstacle();
  const place = useStayPlace(session);
  const [editing, setEditing] = useState(false);

  const times = timesOf(session);
  const { phase } = countdownOf(session, now);
  const overdue = phase === "overdue";
  const counting = phase !== "open_ended" && phase !== "unsure";
  const priced = place && times.paidFrom !== null && (!counting || paymentHasBegun(times, now));
  /** With no deadline, the cost is what the page is about. */
  const costLeads = priced && !counting;
  const terms = place?.timeline.termsAt(now);
  const caveats = place && caveatsAt(place.timeline, now);
  const remindable = remindersAhead(times, session, now).length > 0;
  const reminderNotice = remindable && obstacle && <ReminderNotice obstacle={obstacle} />;

  const edit = () => (entitled ? setEditing(true) : navigation.navigate("Paywall", {}));

  return (
    <Page
      overline={useStayLine(session)}
      title={t(overdue ? "session.timeUp" : "session.parked")}
      aside={costLeads && terms && <StatusBadge terms={terms} />}
      dock={
        <>
          {remindable && <Button fill look="soft" label={t("session.edit")} onPress={edit} />}
          <Button fill label={t("session.leave")} onPress={() => leave(session)} />
        </>
      }
    >
      <Column>
        <TermsChangedNotice stay={session} now={now} />
        {!costLeads && <CountdownCard session={session} />}
        {overdue ? (
          <Notice tone="bad" title={t("session.moveNow")} note={t("session.moveNowNote")} />
        ) : (
          <LimitEndedNotice times={times} now={now} />
        )}
        <BanAheadLine stay={session} now={now} />
        {place && <ClosingLine place={place} at={now} />}
        {caveats?.doubts.length ? (
          <DoubtsNotice caveats={caveats} />
        ) : (
          session.doubt && <NoticeLine tone="caution" text={t(`doubt.${session.doubt}`)} />
        )}
        {terms?.conditions.map((name) => (
          <NoticeLine key={name} tone="caution" text={phrases.condition(name)} />
        ))}
        {remindable && !entitled && (
          <Notice
            tone="accent"
            icon="lock-closed-outline"
            title={t("session.lapsed")}
            note={t("session.lapsedNote")}
          />
        )}
        {obstacle !== "only_while_open" && reminderNotice}
        {(!costLeads || times.moveBy !== null || times.discTime !== null) && (
          <SessionFacts session={session} now={now} withPayment={!priced} />
        )}
        {priced && <CostCard session={session} place={place} now={now} withClock={!counting} />}
        {times.paidFrom !== null && !overdue && (
          <PaymentReminder session={session} timeline={place?.timeline} now={now} />
        )}
        {place && times.paidFrom !== null && (
          <WaysToPay place={place} at={terms?.priceRule ? now : times.paidFrom} />
        )}
        <CarMap car={session} />
        <CarNote session={session} />
        {place && (
          <ArrivalRow
            guarded
            arrival={times.arrival}
            timeline={place.timeline}
            now={now}
            onChange={(arrival) =>
              changeStay(session, { startedAt: new Date(arrival).toISOString() })
            }
          />
        )}
        {place && <OtherVehicleLine stay={session} />}
        {obstacle === "only_while_open" && reminderNotice}
        {place && <SmallPrint place={place} at={now} />}
        {editing && remindable && entitled && (
          <EditReminderSheet session={session} onClose={() => setEditing(false)} />
        )}
      </Column>
    </Page>
  );
}
