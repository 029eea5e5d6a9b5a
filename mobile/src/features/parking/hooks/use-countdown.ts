import { DAY_MS, HOUR_MS, MINUTE_MS, countdownOf } from "@kvarter/core";
import type { ParkingPhase, ParkingSession } from "@kvarter/core";
import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { usePhrases } from "@/hooks/use-phrases";
import { useNow } from "@/hooks/use-now";
import type { ToneName } from "@/theme/tokens";

const TONES: Record<ParkingPhase, ToneName> = {
  open_ended: "accent",
  unsure: "caution",
  limit_ending: "good",
  running: "good",
  due_soon: "caution",
  overdue: "bad",
};

/** "2:09:41", for less than a day. */
const runningClock = (ms: number) => new Date(ms).toISOString().slice(11, 19).replace(/^0/, "");

/** The session's clock in words. It ticks each second, but only on the screen that is in view. */
export function useCountdown(session: ParkingSession) {
  const { t } = useTranslation("parking");
  const { moment, duration } = usePhrases();
  const now = useNow(useIsFocused() ? 1000 : MINUTE_MS);
  const { phase, mark, share } = countdownOf(session, now);
  const ms = Math.abs(mark - now);
  const days = Math.floor(ms / DAY_MS);
  const hours = Math.floor((ms % DAY_MS) / HOUR_MS);
  // Green says that all is well, which is more than is known.
  const doubtful = session.doubt === "rules" && TONES[phase] === "good";
  const label = t(doubtful ? "countdown.atMost" : `countdown.${phase}.label`);
  const note = t(`countdown.${phase}.note`, { time: moment(mark, now) });
  return {
    phase,
    share,
    tone: doubtful ? "caution" : TONES[phase],
    figure: days > 0 ? t("countdown.days", { days, hours }) : runningClock(ms),
    label,
    note,
    /** In whole minutes, so that a screen reader is not interrupted each second. */
    spoken: `${duration(Math.floor(ms / MINUTE_MS))} ${label}. ${note}`,
  };
}
