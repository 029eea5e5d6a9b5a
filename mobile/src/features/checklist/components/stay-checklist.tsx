import type { Instant, Spot } from "@kvarter/core";
import { Fragment } from "react";
import { Card, Divider } from "@/components/card";
import { Column } from "@/components/stack";
import type { Place } from "@/shared/place/use-place";
import { ArrivalRow } from "@/shared/stay/arrival-row";
import { TooLateNotice } from "@/shared/stay/too-late-notice";
import { useItemWords } from "../hooks/use-item-words";
import { useStayChecklist } from "../hooks/use-stay-checklist";
import { ParkingDisc } from "./parking-disc";
import { TickRow } from "./tick-row";

export function StayChecklist({ spot, place, now }: { spot: Spot; place: Place; now: Instant }) {
  const { stay, items, ticked, toggle, setArrival } = useStayChecklist(spot, place, now);
  const wordsFor = useItemWords(place, stay.arrival, now);
  return (
    <Column gap="lg">
      {stay.discTime !== null && (
        <Column align="center">
          <ParkingDisc time={stay.discTime} until={stay.expiresAt} />
        </Column>
      )}
      <Column>
        <TooLateNotice times={stay} now={now} onArrive={setArrival} />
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
        <ArrivalRow arrival={stay.arrival} now={now} onChange={setArrival} />
      </Column>
    </Column>
  );
}
