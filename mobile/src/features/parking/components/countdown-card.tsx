import type { ParkingSession } from "@kvarter/core";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Card } from "@/components/card";
import { ProgressRing } from "@/components/progress-ring";
import { Text } from "@/components/text";
import { useCountdown } from "../hooks/use-countdown";

/** The ring grows only so far with the text size, and what it holds must stay inside it. */
const LARGEST_SCALE = 1.25;

export function CountdownCard({ session }: { session: ParkingSession }) {
  const { share, tone, figure, label, note, spoken } = useCountdown(session);
  const inRing = { align: "center", maxFontSizeMultiplier: LARGEST_SCALE } as const;
  const noteFits = useWindowDimensions().fontScale <= 1;
  return (
    <Card accessible role="timer" aria-label={spoken} edge={tone}>
      {!noteFits && (
        <Text align="center" weight="semibold">
          {note}
        </Text>
      )}
      <ProgressRing share={share || 1} tone={tone} diameter={220}>
        <Text {...inRing} variant="clock" ink={tone === "bad" ? "bad" : "main"}>
          {figure}
        </Text>
        <Text {...inRing} variant="overline" ink="quiet">
          {label}
        </Text>
        {noteFits && (
          <Text {...inRing} variant="small" ink="second" style={styles.note}>
            {note}
          </Text>
        )}
      </ProgressRing>
    </Card>
  );
}

const styles = StyleSheet.create({ note: { maxWidth: "70%" } });
