import { isOverdue, placeOfStay, timesOf, type Instant, type Stay } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { RemarkLine } from "@/components/remark-line";
import { Column, Row } from "@/components/stack";
import { TileRow } from "@/components/tile-row";
import { usePhrases } from "@/hooks/use-phrases";
import { useOpenWithPlan } from "@/shared/account/use-open-with-plan";
import { TermsChangedNotice } from "@/shared/stay/stay-notices";
import { TimedText } from "@/shared/stay/timed-text";
import { useStayLine } from "@/shared/stay/use-place-line";
import { leave } from "@/state/stay/actions";
import { termsInBrief } from "@/state/stay/stay-words";
import { CarMap } from "./car-map";

/** A stay that began on the checklist, and has no session. */
export function UnremindedStay({ stay, now }: { stay: Stay; now: Instant }) {
  const { t } = useTranslation("parking");
  const { moment } = usePhrases();
  const openWithPlan = useOpenWithPlan();
  const times = timesOf(stay);
  const tone = isOverdue(times, now) ? "bad" : "accent";
  return (
    <Column>
      <TermsChangedNotice stay={stay} now={now} />
      <Card edge={tone}>
        <TileRow
          icon="car-outline"
          tone={tone}
          title={useStayLine(stay)}
          note={t("arrival.at", { time: moment(times.arrival, now) })}
        />
        <TimedText text={termsInBrief(stay, now)} timeInk={tone} />
        {stay.doubt && (
          <RemarkLine tone="caution" icon="alert-circle-outline" text={t(`doubt.${stay.doubt}`)} />
        )}
        <RemarkLine tone="neutral" icon="notifications-off-outline" text={t("session.none")} />
        <Row wrap>
          <Button fill look="soft" label={t("session.leave")} onPress={() => leave(stay)} />
          <Button
            fill
            label={t("start.title")}
            onPress={() => openWithPlan({ name: "ParkHere", params: { place: placeOfStay(stay) } })}
          />
        </Row>
      </Card>
      <CarMap car={stay} />
    </Column>
  );
}
