import { DAY_MS, HORIZON_MS, MINUTE_MS, costByDay, lengthsToQuote, quoteStay } from "@kvarter/core";
import type { CostLine, CardFacts, Instant, Timeline } from "@kvarter/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, Divider } from "@/components/card";
import { ChoicePills } from "@/components/choice-pills";
import { RemarkLine } from "@/components/remark-line";
import { Section } from "@/components/section";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { TimePicker } from "@/components/time-picker";
import { usePhrases } from "@/hooks/use-phrases";
import { useNarrow } from "@/hooks/use-screen-size";
import { useViewedTime } from "@/state/viewed-time";
import { statusLook } from "@/theme/status-look";

/** Follows the stay that is chosen on the map, until another is chosen here. */
export function StayEstimate({
  timeline,
  cardFacts,
}: {
  timeline: Timeline;
  cardFacts: CardFacts;
}) {
  const { at, stay } = cardFacts;
  const { t } = useTranslation("place");
  const phrases = usePhrases();
  const { lengths, first } = lengthsToQuote(cardFacts);
  const offered = useNarrow() ? lengths.slice(0, -1) : lengths;
  const { until } = useViewedTime();
  const [chosen, choose] = useState<{ minutes?: number; end?: Instant } | null>(null);
  const chosenEnd = chosen ? (chosen.end ?? null) : until;
  const [picking, setPicking] = useState(false);
  const minutes = lengths.find((length) => length === chosen?.minutes) ?? first;
  const untilChosen = chosenEnd !== null && chosenEnd > at;
  const end = untilChosen ? chosenEnd : at + minutes * MINUTE_MS;
  const { cost, overstay } = quoteStay(timeline, at, end, stay);
  const total = overstay
    ? t("stay.notAllowed")
    : cost.totalDkk !== null && phrases.money(cost.totalDkk);

  function explanation() {
    if (overstay) {
      const time = phrases.moment(overstay.moveBy, at);
      return (
        <RemarkLine
          {...statusLook.no_parking}
          text={t(`stay.overstay.${overstay.reason}`, { time })}
        />
      );
    }
    if (cost.totalDkk !== null) return <Breakdown timeline={timeline} lines={cost.lines} at={at} />;
    return (
      cost.obstacle !== "banned" && (
        <Text variant="note" ink="second">
          {t(`stay.obstacle.${cost.obstacle}`)}
        </Text>
      )
    );
  }

  return (
    <Card testID="stay-estimate">
      <Section
        overline={t(stay.arrival < at ? "stay.titleSince" : "stay.title", {
          since: phrases.moment(stay.arrival, at),
          time: phrases.moment(end, at),
        })}
        aside={
          total && (
            <Text
              aria-live="polite"
              variant={overstay ? "body" : "title"}
              weight="bold"
              ink={overstay ? "bad" : "main"}
            >
              {total}
            </Text>
          )
        }
      >
        <ChoicePills<number | "until">
          label={t("stay.length")}
          choices={[
            ...offered.map((value) => ({ value, label: phrases.shortDuration(value) })),
            { value: "until", label: t("stay.until") },
          ]}
          value={untilChosen ? "until" : minutes}
          onChange={(choice) =>
            choice === "until" ? setPicking(true) : choose({ minutes: choice })
          }
        />
        {explanation()}
      </Section>
      {picking && (
        <TimePicker
          title={t("stay.pickTitle")}
          value={end}
          min={at + MINUTE_MS}
          max={at + HORIZON_MS}
          onPick={(end) => choose({ end })}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}

interface BreakdownProps {
  timeline: Timeline;
  lines: readonly CostLine[];
  at: Instant;
}

/** Rate by rate or, for a stay of more than a day, date by date. */
function Breakdown({ timeline, lines, at }: BreakdownProps) {
  const { t } = useTranslation("place");
  const { costRate, date, money, shortDuration, span } = usePhrases();
  if (lines.every(({ kind }) => kind === "no_charge")) return null;

  const [arrival, departure] = [lines[0]!.start, lines.at(-1)!.end];
  const length = (start: Instant, end: Instant) => shortDuration((end - start) / MINUTE_MS);
  const rows =
    departure - arrival > DAY_MS
      ? costByDay(timeline, arrival, departure).map(({ day, start, end, costDkk }) => {
          return { label: `${date(day)} · ${length(start, end)}`, hours: null, costDkk };
        })
      : lines.map((line) => ({
          label: `${length(line.start, line.end)} · ${costRate(line)}`,
          hours: lines.length > 1 && span(line.start, line.end, at),
          costDkk: line.costDkk,
        }));
  return (
    <Column gap="sm">
      <Divider />
      {rows.map(({ label, hours, costDkk }, index) => (
        <Row key={index} align="flex-start">
          <Column fill gap="none">
            <Text variant="small" ink="second">
              {label}
            </Text>
            {hours && (
              <Text variant="caption" weight="mono" ink="quiet">
                {hours}
              </Text>
            )}
          </Column>
          <Text variant="small" weight="medium">
            {money(costDkk)}
          </Text>
        </Row>
      ))}
      <Text variant="note" ink="quiet">
        {t("stay.estimate")}
      </Text>
    </Column>
  );
}
