import { HOUR_MS, bareSign, isAtSign } from "@kvarter/core";
import type { Instant, PostedSign, SignFace, SignQuestion, Signpost, Spot } from "@kvarter/core";
import { createState } from "@/services/app-state";
import { signKeptAt } from "@/state/kept-signs";

interface PoleDraft extends Signpost {
  /** The sign that the controls change. One past the last while its face is being picked. */
  current: number;
  opened: { spot: Spot; at: Instant } | null;
}

const BLANK = { signs: [], noPaymentSeen: false, current: 0 };

export const usePole = createState<PoleDraft>({ ...BLANK, opened: null });

export const clearPole = () => usePole.setState(BLANK);

/** What was entered is kept for a driver who comes back to the same pole, and for no other. */
export function openPoleAt(spot: Spot, now: Instant) {
  const { opened, signs } = usePole.getState();
  const isSame =
    opened && isAtSign(opened.spot, spot) && signKeptAt(opened.spot) === signKeptAt(spot);
  if (isSame && signs.length > 0 && Math.abs(now - opened.at) < HOUR_MS) return;
  usePole.setState({ ...BLANK, ...signKeptAt(spot)?.pole, opened: { spot, at: now } });
}

export const selectSign = (current: number) => usePole.setState({ current });

export const answerPayment = (noPaymentSeen: boolean) => usePole.setState({ noPaymentSeen });

export function addSign(sign: PostedSign) {
  usePole.setState(({ signs }) => ({ signs: [...signs, sign], current: signs.length }));
}

export function updateSign(changes: Partial<PostedSign>, index = usePole.getState().current) {
  usePole.setState(({ signs }) => ({
    signs: signs.map((sign, at) => (at === index ? { ...sign, ...changes } : sign)),
  }));
}

/** A question, and the place on the pole of the sign that raises it. */
export type PoleQuestion = SignQuestion & { index: number };

/** With no answer, it is asked again. */
export function answerQuestion({ key, index }: PoleQuestion, answer?: boolean) {
  const { answers } = usePole.getState().signs[index]!;
  updateSign({ answers: { ...answers, [key]: answer } }, index);
}

export function pickFace(face: SignFace) {
  const { signs, current } = usePole.getState();
  if (signs[current]) updateSign({ face });
  else addSign(bareSign(face));
}

export function removeSign(index: number) {
  usePole.setState(({ signs }) => ({ signs: signs.filter((_, at) => at !== index), current: 0 }));
}
