import { holidayOn, staysUnknown, wallClock, weekdayOf } from "@kvarter/core";
import type { CardFacts, Timeline } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/card";
import { FactGrid } from "@/components/facts";
import { Section } from "@/components/section";
import { Text } from "@/components/text";
import { usePhrases } from "@/hooks/use-phrases";
import { DayBar } from "@/shared/place/day-bar";
import { Remarks } from "@/shared/place/verdict";

interface ScheduleProps {
  cardFacts: CardFacts;
  previewing: boolean;
}

const LETTERS_IN_A_TILE = 16;

/** Where a tile must wrap, it wraps between phrases: "18 kr/h" over "from 18:00". */
function wellBroken(text: string): string {
  if (text.length <= LETTERS_IN_A_TILE) return text;
  return text.replaceAll(", ", ",\n").replace(/ (?=\d\d:)/, "\u00A0");
}

export function NowAndNext({ cardFacts, previewing }: ScheduleProps) {
  const { at, terms, doubts } = cardFacts;
  const next = staysUnknown(cardFacts) ? null : cardFacts.next;
  const { t } = useTranslation("place");
  const phrases = usePhrases();
  const steady = t(doubts.length > 0 ? "schedule.noKnownChange" : "schedule.noChange");
  return (
    <FactGrid
      facts={[
        {
          icon: terms.priceRule ? "cash-outline" : "time-outline",
          label: previewing ? phrases.dayAndTime(at) : t("schedule.now"),
          value: wellBroken(phrases.terms({ ...terms, freeMinutes: 0 })),
        },
        {
          icon: "swap-horizontal-outline",
          label: t("schedule.nextChange"),
          value: next ? wellBroken(phrases.change(next, at, terms)) : steady,
          ink: next ? "main" : "quiet",
        },
      ]}
    />
  );
}

export function DaySchedule({
  cardFacts,
  previewing,
  timeline,
}: ScheduleProps & { timeline: Timeline }) {
  const { t } = useTranslation("place");
  const phrases = usePhrases();
  const { day } = wallClock(cardFacts.at);
  const holiday = holidayOn(day);
  const name = holiday ? phrases.names.holiday[holiday] : phrases.dayName(weekdayOf(day), "wide");
  // The page has no big figure to say when to move, and it gives doubts a notice of their own.
  const { remarks, footnote } = phrases.card({ ...cardFacts, figure: null, doubts: [] });
  return (
    <Card>
      <Section
        overline={`${previewing ? phrases.dayAndMonth(day) : t("schedule.today")} · ${name}`}
      >
        <DayBar timeline={timeline} at={cardFacts.at} />
        {remarks.length > 0 && <Remarks remarks={remarks} />}
        {footnote && (
          <Text variant="note" ink="quiet">
            {footnote}
          </Text>
        )}
      </Section>
    </Card>
  );
}
