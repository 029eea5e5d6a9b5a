import { MINUTE_MS, cardFactsOf, costSoFar, timesOf } from "@kvarter/core";
import type { Instant, ParkingSession } from "@kvarter/core";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/card";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { usePhrases } from "@/hooks/use-phrases";
import { DayBar } from "@/shared/place/day-bar";
import type { Place } from "@/shared/place/use-place";
import { Remarks } from "@/shared/place/verdict";
import { useCountdown } from "../hooks/use-countdown";

interface CostCardProps {
  session: ParkingSession;
  place: Place;
  now: Instant;
  /** Left out where a countdown stands above. */
  withClock: boolean;
}

/** What the stay has run up, what it costs just now, and what comes next. */
export function CostCard({ session, place, now, withClock }: CostCardProps) {
  const { t } = useTranslation("parking");
  const phrases = usePhrases();
  const { timeline } = place;
  const { arrival } = timesOf(session);
  const { totalDkk } = costSoFar(timeline, arrival, now);
  const facts = cardFactsOf(place, now);
  const { terms, next } = facts;
  const { headline, follows, remarks } = phrases.card(facts);

  /** "47 kr/h until 18:00, then 18 kr/h until 23:00" */
  function rate(): string {
    const price = terms.status === "paid" && phrases.charge(terms);
    if (!price)
      return [headline, follows]
        .filter(Boolean)
        .join(terms.status === "free" && next ? " " : " · ");
    if (!next) return price;
    return `${t("cost.rateUntil", { price, time: phrases.moment(next.start, now) })}, ${follows}`;
  }

  /** Steps, free time and a daily cap make this minute's price another than the zone's. */
  function ownRate(): string | false {
    const soon = costSoFar(timeline, arrival, now + MINUTE_MS);
    const line = terms.priceRule && soon.totalDkk !== null && soon.lines.at(-1);
    const differs = line && (line.kind !== "charged" || terms.priceRule?.priceSteps?.length);
    return !!differs && t("cost.rightNow", { rate: phrases.costRate(line) });
  }

  return (
    <Card testID="cost-so-far">
      <Row spread wrap align="flex-end">
        <Column gap="xs">
          <Text variant="overline" ink="quiet">
            {t("cost.soFar")}
          </Text>
          {totalDkk === null ? (
            <Text variant="title" ink="caution">
              {t("cost.unknown")}
            </Text>
          ) : (
            <Text variant="display" weight="bold" ink="info">
              {phrases.money(totalDkk)}
            </Text>
          )}
        </Column>
        {withClock && <Stopwatch session={session} />}
      </Row>
      <DayBar timeline={timeline} at={now} />
      <Text variant="small" ink="quiet">
        {[ownRate(), rate()].filter(Boolean).join("\n")}
      </Text>
      {remarks.some(({ kind }) => kind === "price") && (
        <Remarks remarks={remarks.filter(({ kind }) => kind === "price")} />
      )}
    </Card>
  );
}

function Stopwatch({ session }: { session: ParkingSession }) {
  const { figure, note, spoken } = useCountdown(session);
  return (
    <Column accessible role="timer" aria-label={spoken} gap="none" align="flex-end">
      <Text variant="title" weight="mono">
        {figure}
      </Text>
      <Text variant="note" ink="quiet">
        {note}
      </Text>
    </Column>
  );
}
