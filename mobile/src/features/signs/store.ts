import { HOUR_MS, bareSign, isAtSign, type KeptSign } from "@kvarter/core";
import type { Instant, PostedSign, SignFace, SignQuestion, Signpost, Spot } from "@kvarter/core";
import type { PhotoArea, PhotographedSign } from "@kvarter/core/photo";
import { createState } from "@/services/app-state";
import { signKeptAt } from "@/state/kept-signs";
import type { Frame, Picture } from "@/services/photo/picture";

export interface PolePhoto {
  picture: Picture;
  frame: Frame;
  /** What the frame holds, and where in that the signs are. */
  part: Picture;
  area: PhotoArea;
  blurred: boolean;
  /** What the driver has yet to say. Until that is nothing, there is no verdict. */
  awaits: "symbols" | "match" | null;
}

interface PoleDraft extends Signpost {
  signs: PhotographedSign[];
  photo: PolePhoto | null;
  /** The sign from an earlier visit that the pole began as. */
  earlier: KeptSign | null;
  /** The sign that the controls change. One past the last while its face is being picked. */
  current: number;
  opened: { spot: Spot; at: Instant } | null;
}

const BLANK: Omit<PoleDraft, "opened"> = {
  signs: [],
  noPaymentSeen: false,
  current: 0,
  photo: null,
  earlier: null,
};

export const usePole = createState<PoleDraft>({ ...BLANK, opened: null });

export const clearPole = () => usePole.setState(BLANK);

/** What was entered is kept for a driver who comes back to the same pole, and for no other. */
export function openPoleAt(spot: Spot, now: Instant) {
  const { opened, signs } = usePole.getState();
  const isSame =
    opened && isAtSign(opened.spot, spot) && signKeptAt(opened.spot) === signKeptAt(spot);
  if (isSame && signs.length > 0 && Math.abs(now - opened.at) < HOUR_MS) return;
  const earlier = signKeptAt(spot);
  usePole.setState({ ...BLANK, ...earlier?.pole, earlier, opened: { spot, at: now } });
}

export const selectSign = (current: number) => usePole.setState({ current });

export const answerPayment = (noPaymentSeen: boolean) => usePole.setState({ noPaymentSeen });

export function addSign(sign: PostedSign) {
  usePole.setState(({ signs }) => ({ signs: [...signs, sign], current: signs.length }));
}

export function updateSign(changes: Partial<PhotographedSign>, index = usePole.getState().current) {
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

function selectUnreadFace() {
  const at = usePole.getState().signs.findIndex(({ faceUnread }) => faceUnread);
  if (at !== -1) selectSign(at);
}

export function pickFace(face: SignFace) {
  const { signs, current } = usePole.getState();
  if (!signs[current]) return addSign(bareSign(face));
  updateSign({ face, faceUnread: false });
  selectUnreadFace();
}

export function removeSign(index: number) {
  const signs = usePole.getState().signs.filter((_, at) => at !== index);
  usePole.setState(signs.length > 0 ? { signs, current: 0 } : BLANK);
}

export function fillFromPhoto(signs: PhotographedSign[], photo: Omit<PolePhoto, "awaits">) {
  usePole.setState({ ...BLANK, signs, photo: { ...photo, awaits: "symbols" } });
  selectUnreadFace();
}

export function photoAwaits(awaits: PolePhoto["awaits"]) {
  usePole.setState(({ photo }) => ({ photo: photo && { ...photo, awaits } }));
}

/** The photo that the drawing has yet to be confirmed against. */
export const useUnconfirmedPhoto = () => usePole(({ photo }) => (photo?.awaits ? photo : null));
