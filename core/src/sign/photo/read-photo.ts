import { MOST_SIGNS } from "../../schemas/signpost.ts";
import { PRIVATE_HEADING } from "../pole/plate-lines.ts";
import { bareSign, type PostedSign, type SignFace } from "../pole/signpost.ts";
import { question } from "../text/doubts.ts";
import { cutBefore } from "../text/phrases.ts";
import { MAX_SIGN_LENGTH } from "../text/read-sign.ts";
import { photoLines, type PhotoLine } from "./photo-lines.ts";
import { areaAround, type PhotoArea, type PhotoText, type Pixels } from "./photo-text.ts";
import { sharpness } from "./pixels.ts";

export interface PhotographedSign extends PostedSign {
  /** No P stood above the text, and discs are not read. `face` means nothing until it is picked. */
  faceUnread?: boolean;
}

type PhotoReading =
  | {
      signs: PhotographedSign[];
      /** Where the signs are, in shares of the picture's sides. */
      area: PhotoArea;
      /** Small lines are then likely to be missing. */
      blurred: boolean;
    }
  | { problem: "blurred" | "no_text" | "too_much_text" };

const LEAST_SHARPNESS = 0.4;
/** In heights of a line. A gap this tall has room for a disc. */
const ROOM_FOR_DISC = 2.5;

const isLetterP = ({ text }: PhotoLine) => /^p$/i.test(text);
const isWordZone = ({ text }: PhotoLine) => /^zone$/i.test(text);
const isHeading = ({ text }: PhotoLine) => text === PRIVATE_HEADING;
const isOfFace = (line: PhotoLine) => isLetterP(line) || isWordZone(line) || isHeading(line);

/** A P is about as tall as two lines. */
const lineHeight = (line: PhotoLine) => (isLetterP(line) ? line.height / 2 : line.height);

function startsSign(line: PhotoLine, above: PhotoLine): boolean {
  const gap = line.y - above.y - above.height;
  return isLetterP(line) || gap > ROOM_FOR_DISC * Math.max(lineHeight(line), lineHeight(above));
}

function faceOf(lines: PhotoLine[]): SignFace | null {
  if (!lines.some(isLetterP)) return null;
  if (lines.some(({ text }) => /^privat/i.test(text))) return "private";
  return lines.some(isWordZone) ? "zone" : "parking";
}

const textOf = (lines: PhotoLine[]) => lines.map(({ text }) => text).join("\n");

function signOf(all: PhotoLine[]): PhotographedSign {
  const face = faceOf(all);
  const lines = face ? all.filter((line) => !isOfFace(line)) : all;
  const reds = lines.filter(({ red }) => red).map(({ text }) => [question("red", text).key, true]);
  return {
    ...bareSign(face ?? "parking"),
    faceUnread: !face,
    words: textOf(lines),
    answers: Object.fromEntries(reds),
  };
}

/** With room for a disc above the text, and for a plate below it that was missed. */
function poleArea(lines: PhotoLine[], pixels: Pixels): PhotoArea {
  const { x, y, width, height } = areaAround(lines);
  const above = width * (isLetterP(lines[0]!) ? 0.35 : 1.7);
  const [top, bottom] = [Math.max(y - above, 0), Math.min(y + height + 0.5 * width, pixels.height)];
  return {
    x: (x - 0.2 * width) / pixels.width,
    y: top / pixels.height,
    width: (1.4 * width) / pixels.width,
    height: (bottom - top) / pixels.height,
  };
}

/** The signs in a photo, for the driver to check. A line may have been missed or misread. */
export function readPhoto(photo: PhotoText): PhotoReading {
  const lines = photoLines(photo);
  const blurred = sharpness(photo.pixels) < LEAST_SHARPNESS;
  // A large P is still made out when the plate under it no longer is.
  if (lines.every(isLetterP)) return { problem: blurred ? "blurred" : "no_text" };
  const signs = cutBefore(lines, startsSign).map(signOf);
  if (textOf(lines).length > MAX_SIGN_LENGTH || signs.length > MOST_SIGNS)
    return { problem: "too_much_text" };
  return { signs, area: poleArea(lines, photo.pixels), blurred };
}
