import { isSession, weightiestNeighbour, type Instant } from "@kvarter/core";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { Card, Divider } from "@/components/card";
import { QuestionDialog } from "@/components/overlay";
import { RemarkLine } from "@/components/remark-line";
import { Column } from "@/components/stack";
import { usePhrases } from "@/hooks/use-phrases";
import { ClosingLine } from "@/shared/place/closing-line";
import { SmallPrint } from "@/shared/place/small-print";
import { ArrivalRow } from "@/shared/stay/arrival-row";
import { OtherVehicleLine, TermsChangedNotice } from "@/shared/stay/stay-notices";
import { HasCarLeft } from "@/shared/stay/stay-question";
import { TooLateNotice } from "@/shared/stay/too-late-notice";
import { useStayName } from "@/shared/stay/use-place-line";
import { undoLeaving } from "@/state/stay/actions";
import { useItemWords } from "../hooks/use-item-words";
import type { StayChecklistState } from "../hooks/use-stay-checklist";
import { ParkingDisc } from "./parking-disc";
import { TickRow } from "./tick-row";

export function StayChecklist({ list, now }: { list: StayChecklistState; now: Instant }) {
  const { place, plan, items, ticked, justLeft, replacing, toggle, setArrival } = list;
  const { t } = useTranslation("checklist");
  const replaced = useStayName(replacing?.session);
  const wordsFor = useItemWords(place, plan.arrival, now);
  const phrases = usePhrases();
  const neighbour = weightiestNeighbour(place, place.placeIndex, now);
  return (
    <Column gap="lg">
      {justLeft && (
        <HasCarLeft
          stay={justLeft}
          now={now}
          value={null}
          onChange={(hasLeft) => (hasLeft ? setArrival(plan.arrival) : undoLeaving())}
        />
      )}
      {plan.discTime !== null && (
        <Column align="center">
          <ParkingDisc time={plan.discTime} until={plan.expiresAt} />
        </Column>
      )}
      <Column>
        {place.stay && <TermsChangedNotice stay={place.stay} now={now} />}
        <TooLateNotice times={plan} now={now} onArrive={setArrival} />
        <ClosingLine place={place} at={now} />
        {neighbour && (
          <RemarkLine
            tone="caution"
            icon="alert-circle-outline"
            text={phrases.neighbour(neighbour, now)}
          />
        )}
        {items.length > 0 && (
          <Card flush>
            {items.map((item, index) => (
              <Fragment key={item.kind}>
                {index > 0 && <Divider />}
                <TickRow
                  kind={item.kind}
                  {...wordsFor(item)}
                  ticked={ticked.includes(item.kind)}
                  onToggle={() => toggle(item.kind)}
                />
              </Fragment>
            ))}
          </Card>
        )}
        <ArrivalRow
          arrival={plan.arrival}
          supposed={!place.stay}
          guarded={isSession(place.stay)}
          timeline={place.timeline}
          now={now}
          onChange={setArrival}
        />
        {place.stay && <OtherVehicleLine stay={place.stay} />}
        <SmallPrint place={place} at={now} />
      </Column>
      {replacing && (
        <QuestionDialog
          title={t("replace.title")}
          text={t("replace.text", { place: replaced })}
          cancelLabel={t("replace.keep")}
          confirmLabel={t("replace.confirm")}
          onConfirm={replacing.onConfirm}
          onClose={replacing.onClose}
        />
      )}
    </Column>
  );
}
