import type { ParkingSession } from "@kvarter/core";
import { StyleSheet } from "react-native";
import { Card } from "@/components/card";
import { ProgressRing } from "@/components/progress-ring";
import { Text } from "@/components/text";
import { useCountdown } from "../hooks/use-countdown";

/** The ring grows only so far with the text size, and what it holds must stay inside it. */
const LARGEST_SCALE = 1.25;

export function CountdownCard({ session }: { session: ParkingSession }) {
  const { share, tone, figure, label, note, spoken } = useCountdown(session);
  const inRing = { align: "center", maxFontSizeMultiplier: LARGEST_SCALE } as const;
  return (
    <Card accessible role="timer" aria-label={spoken} edge={tone}>
      <ProgressRing share={share || 1} tone={tone} diameter={220}>
        <Text {...inRing} variant="clock" ink={tone === "bad" ? "bad" : "main"}>
          {figure}
        </Text>
        <Text {...inRing} variant="overline" ink="quiet">
          {label}
        </Text>
        <Text {...inRing} variant="small" ink="second" style={styles.note}>
          {note}
        </Text>
      </ProgressRing>
    </Card>
  );
}

const styles = StyleSheet.create({ note: { maxWidth: "70%" } });
