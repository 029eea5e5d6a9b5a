import { HORIZON_MS, MINUTE_MS, quoteStay } from "@kvarter/core";
import type { CostLine, CardFacts, Instant, Timeline } from "@kvarter/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, Divider } from "@/components/card";
import { ChoicePills } from "@/components/choice-pills";
import { NoticeLine } from "@/components/notice";
import { Section } from "@/components/section";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { TimePicker } from "@/components/time-picker";
import { usePhrases } from "@/hooks/use-phrases";

const STAY_MINUTES = [30, 60, 120, 240];

export function StayEstimate({
  timeline,
  cardFacts,
}: {
  timeline: Timeline;
  cardFacts: CardFacts;
}) {
  const { at, terms, stay } = cardFacts;
  const { t } = useTranslation("place");
  const phrases = usePhrases();
  // Two hours to begin with, or the longest choice that the limit allows.
  const [minutes, setMinutes] = useState(() => {
    const longest = Math.min(120, terms.maxMinutes ?? Infinity);
    return STAY_MINUTES.findLast((choice) => choice <= longest) ?? 30;
  });
  const [chosenEnd, setChosenEnd] = useState<Instant | null>(null);
  const [picking, setPicking] = useState(false);
  const untilChosen = chosenEnd !== null && chosenEnd > at;
  const end = untilChosen ? chosenEnd : at + minutes * MINUTE_MS;
  const { cost, overstay } = quoteStay(timeline, at, end, stay);

  return (
    <Card testID="stay-estimate">
      <Section
        overline={t("stay.title", { time: phrases.moment(end, at) })}
        aside={
          cost.totalDkk !== null && (
            <Text aria-live="polite" variant="title" weight="bold">
              {phrases.money(cost.totalDkk)}
            </Text>
          )
        }
      >
        <ChoicePills<number | "until">
          label={t("stay.length")}
          choices={[
            ...STAY_MINUTES.map((value) => ({ value, label: phrases.shortDuration(value) })),
            { value: "until", label: t("stay.until") },
          ]}
          value={untilChosen ? "until" : minutes}
          onChange={(choice) => {
            if (choice === "until") return setPicking(true);
            setMinutes(choice);
            setChosenEnd(null);
          }}
        />
        {overstay && (
          <NoticeLine
            tone="bad"
            text={t(`stay.overstay.${overstay.reason}`, {
              time: phrases.moment(overstay.moveBy, at),
            })}
          />
        )}
        {cost.totalDkk !== null && cost.lines.some(({ kind }) => kind !== "no_charge") && (
          <Breakdown lines={cost.lines} at={at} />
        )}
        {cost.totalDkk === null && cost.obstacle !== "banned" && (
          <Text variant="note" ink="second">
            {t(`stay.obstacle.${cost.obstacle}`)}
          </Text>
        )}
      </Section>
      {picking && (
        <TimePicker
          title={t("stay.pickTitle")}
          value={end}
          min={at + MINUTE_MS}
          max={at + HORIZON_MS}
          onPick={setChosenEnd}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}

function Breakdown({ lines, at }: { lines: readonly CostLine[]; at: Instant }) {
  const { t } = useTranslation("place");
  const phrases = usePhrases();
  return (
    <Column gap="sm">
      <Divider />
      {lines.map((line) => (
        <Row key={line.start} align="flex-start">
          <Column fill gap="none">
            <Text variant="small" ink="second">
              {phrases.shortDuration((line.end - line.start) / MINUTE_MS)} ·{" "}
              {phrases.costRate(line)}
            </Text>
            {lines.length > 1 && (
              <Text variant="caption" weight="mono" ink="quiet">
                {phrases.span(line.start, line.end, at)}
              </Text>
            )}
          </Column>
          <Text variant="small" weight="medium">
            {phrases.money(line.costDkk)}
          </Text>
        </Row>
      ))}
      <Text variant="note" ink="quiet">
        {t("stay.estimate")}
      </Text>
    </Column>
  );
}
