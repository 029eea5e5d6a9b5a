import { costSoFar, paymentHasBegun, timesOf, type ParkingSession } from "@kvarter/core";
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/icon";
import { Column, Row } from "@/components/stack";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { useNow } from "@/hooks/use-now";
import { usePhrases } from "@/hooks/use-phrases";
import { useShort } from "@/hooks/use-screen-size";
import { useStayName } from "@/shared/stay/use-place-line";
import { useSession } from "@/state/stay/store";
import { useVehicle } from "@/state/vehicles/store";
import { TIGHT_TEXT_SCALE, corner, size, space } from "@/theme/tokens";
import { paletteStyles, usePalette } from "@/theme/use-palette";
import { useCountdown } from "../hooks/use-countdown";
import { useStayPlace } from "../hooks/use-stay-place";

/** Floats on the map while the car is parked, and leads to the session. */
export function SessionStrip() {
  const session = useSession();
  return session && <Strip session={session} />;
}

/** Null before payment begins, and if the price is not known. */
function useCostSoFar(session: ParkingSession): string | null {
  const { money } = usePhrases();
  const now = useNow();
  const timeline = useStayPlace(session)?.timeline;
  const cost = useMemo(() => {
    const times = timesOf(session);
    if (!timeline || !paymentHasBegun(times, now)) return null;
    return costSoFar(timeline, times.arrival, now).totalDkk;
  }, [session, timeline, now]);
  return cost === null ? null : money(cost);
}

function Strip({ session }: { session: ParkingSession }) {
  const styles = useSheet();
  const { t } = useTranslation("parking");
  const navigation = useNavigation();
  const { phase, tone, figure, note, spoken } = useCountdown(session);
  const { wash, outline } = usePalette().tones[tone];
  const plate = useVehicle(session.vehicleId)?.plate;
  const name = useStayName(session);
  const state = t(phase === "overdue" ? "session.timeUp" : "session.parked");
  const cost = useCostSoFar(session);
  // With no deadline, the cost matters more than the time that has passed.
  const costLeads = cost !== null && phase === "open_ended";
  // There it keeps to a corner, since a strip across the map would cover the pin.
  const short = useShort();
  const tight = { maxFontSizeMultiplier: TIGHT_TEXT_SCALE };
  return (
    <Touchable
      aria-label={[state, spoken, cost && `${t("cost.soFar")}: ${cost}`].filter(Boolean).join(". ")}
      onPress={() => navigation.navigate("Tabs", { screen: "Parking" })}
      style={styles.backing}
    >
      <Row
        style={[
          styles.strip,
          short && styles.chip,
          { backgroundColor: wash, borderColor: outline },
        ]}
      >
        {!short && (
          <Column fill gap="none">
            <Row gap="sm" wrap style={styles.head}>
              <Icon name="ellipse" size={8} ink={tone} />
              <Text {...tight} variant="small" weight="bold" ink={tone}>
                {state}
              </Text>
              {plate ? (
                <Text {...tight} variant="note" weight="mono" ink="second">
                  {plate}
                </Text>
              ) : null}
            </Row>
            <Text {...tight} variant="note" ink="second" numberOfLines={1}>
              {[!costLeads && cost, session.note, name].filter(Boolean).join(" · ")}
            </Text>
          </Column>
        )}
        <Column gap="none" align={short ? "center" : "flex-end"} style={!short && styles.clock}>
          <Text
            {...tight}
            ink={short ? tone : "main"}
            variant={short ? "mono" : "lead"}
            weight="mono"
          >
            {costLeads ? cost : figure}
          </Text>
          <Text {...tight} variant="caption" ink="second" align="right">
            {short ? state : note}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

const useSheet = paletteStyles((palette) => ({
  backing: {
    alignSelf: "stretch",
    borderRadius: corner.control,
    backgroundColor: palette.card,
    boxShadow: palette.cardShadow,
  },
  strip: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.control,
    borderWidth: 1,
  },
  chip: { minHeight: size.touch, paddingHorizontal: space.sm, paddingVertical: 0 },
  head: { rowGap: 0 },
  clock: { maxWidth: "55%" },
}));
