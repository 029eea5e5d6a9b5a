import { EARLIEST_ARRIVAL_MS, MINUTE_MS, isBannedAt } from "@kvarter/core";
import type { Instant, Timeline } from "@kvarter/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "@/components/card";
import { Pill } from "@/components/choice-pills";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { TimePicker } from "@/components/time-picker";
import { toast } from "@/components/toast";
import { usePhrases } from "@/hooks/use-phrases";
import { corner, space } from "@/theme/tokens";
import { TimedText } from "./timed-text";

interface ArrivalRowProps {
  arrival: Instant;
  /** The driver has not said that they are parked. */
  supposed?: boolean;
  /** A reminder hangs on it, so no single tap restarts it. */
  guarded?: boolean;
  timeline: Timeline;
  now: Instant;
  onChange(arrival: Instant): void;
}

export function ArrivalRow({
  arrival,
  supposed,
  guarded,
  timeline,
  now,
  onChange,
}: ArrivalRowProps) {
  const { t } = useTranslation("parking");
  const { moment, shortDuration } = usePhrases();
  const [picking, setPicking] = useState(false);
  const minutesAgo = (now - arrival) / MINUTE_MS;
  const ago =
    minutesAgo > 0
      ? t("arrival.ago", { duration: shortDuration(minutesAgo) })
      : t("arrival.justNow");

  /** No stay begins in a ban. */
  function pick(at: Instant) {
    if (!isBannedAt(timeline, at)) return onChange(at);
    const title = t("arrival.banned.title", { time: moment(at, now) });
    toast({ tone: "bad", title, text: t("arrival.banned.note") });
  }

  return (
    <Card style={styles.card}>
      <Row gap="sm" wrap>
        <Column gap="none" style={styles.words}>
          <TimedText
            text={t(supposed ? "arrival.supposed" : "arrival.at", { time: moment(arrival, now) })}
          />
          <Text variant="note" ink="quiet">
            {supposed ? t("arrival.supposedNote") : ago}
          </Text>
        </Column>
        <Row gap="sm">
          {minutesAgo > 0 && !supposed && !guarded && (
            <Pill
              label={t("arrival.now")}
              aria-label={t("arrival.nowInFull")}
              onPress={() => pick(now)}
            />
          )}
          <Pill
            label={t("arrival.change")}
            aria-label={t("arrival.changeInFull")}
            onPress={() => setPicking(true)}
          />
        </Row>
      </Row>
      {picking && (
        <TimePicker
          title={t("arrival.pick")}
          confirmLabel={t("arrival.confirm")}
          value={arrival}
          min={now - EARLIEST_ARRIVAL_MS}
          max={now}
          stepMinutes={5}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.md, borderRadius: corner.control },
  words: { flexGrow: 1, flexBasis: "45%" },
});
