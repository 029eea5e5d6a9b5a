import { dayChart, cardFactsAt, wallClock, type Instant, type Timeline } from "@kvarter/core";
import type { Remark } from "@kvarter/phrasebook";
import { CircleAlert } from "lucide-react";
import { Badge } from "@/components/badge";
import { statusLook } from "@/components/status-look";
import { usePhrases } from "@/i18n/language";
import { DayBar, Ticks } from "./day-bar";

const REMARK_LOOK = {
  price: statusLook.paid,
  limit: statusLook.time_limited,
  ban: statusLook.no_parking,
  bay: statusLook.free,
  doubt: statusLook.unknown,
  condition: { tone: "caution", icon: CircleAlert },
  diesel: statusLook.unknown,
};

export function RemarkLine({ kind, text }: Remark) {
  const { tone, icon: Icon } = REMARK_LOOK[kind];
  return (
    <p data-tone={tone} className="flex gap-2 text-[13px] wrap-anywhere">
      <Icon className="mt-0.5 size-3.5 text-tone" />
      {text}
    </p>
  );
}

interface Props {
  name: string;
  operator: string | undefined;
  timeline: Timeline;
  at: Instant;
}

/** The app's card, with the same words from the same phrasebook. */
export function PhoneCard({ name, operator, timeline, at }: Props) {
  const card = usePhrases().card(cardFactsAt(timeline, at));
  const { day, minute } = wallClock(at);
  const chart = dayChart(timeline, day);
  return (
    <div className="flex flex-col gap-3 rounded-row border border-input bg-background/50 p-4">
      <div className="flex items-center justify-between gap-2">
        <div className="min-w-0 wrap-anywhere">
          <p className="caps text-muted-foreground">{operator}</p>
          <p className="text-lg/6 font-semibold tracking-[-0.02em]">{name}</p>
        </div>
        <Badge {...statusLook[card.status]}>{card.badge}</Badge>
      </div>
      <div className="flex items-start justify-between gap-3">
        <div className="min-w-0">
          <p className="text-xl/7 font-semibold tracking-[-0.03em]">{card.headline}</p>
          <p className="text-[13px] text-muted-foreground">{card.follows}</p>
        </div>
        {card.figure && (
          <div data-tone={statusLook[card.figure.status].tone} className="shrink-0 text-right">
            <p className="text-2xl/7 font-bold tracking-[-0.03em] text-tone">{card.figure.value}</p>
            <p className="text-[13px] text-muted-foreground">{card.figure.caption}</p>
          </div>
        )}
      </div>
      <div>
        <DayBar chart={chart} markedMinute={minute} className="h-7" />
        <Ticks minutes={chart.ticks} />
      </div>
      {card.remarks.map((remark) => (
        <RemarkLine key={remark.text} {...remark} />
      ))}
      {card.footnote && <p className="text-xs text-muted-foreground">{card.footnote}</p>}
    </div>
  );
}
