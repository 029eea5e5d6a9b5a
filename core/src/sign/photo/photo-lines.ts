import { withDanishLetters } from "../pole/danish-letters.ts";
import { PRIVATE_HEADING } from "../pole/plate-lines.ts";
import { tidyText } from "../text/tokenise.ts";
import { areaAround, type PhotoText, type TextBox } from "./photo-text.ts";
import { isRedInk, median } from "./pixels.ts";

export interface PhotoLine extends TextBox {
  red: boolean;
}

/** In heights of a line. Text further to the side than this is on something else. */
const WIDEST_GAP = 2.5;

const HOURS_ALONE = /^(?:\d\d?(?:[.:]\d\d)?-\d\d?(?:[.:]\d\d)? ?)+$/;

const RUN_TOGETHER = /[a-z](?=undtage[nt]|påkrævet|forbudt|gratis|døgnet)|\bmod(?=betaling)/gi;

/** Recognisers lack ½, æ, ø and å, and are loose with spaces. No figure is guessed. */
function mended(read: string): string {
  const text = tidyText(read.normalize("NFKC"))
    .replace(/[^ -ÿ⁄]/g, "")
    .replace(/1[/⁄]2(?= ?tim)/gi, "½")
    .replace(/(\d) ?-+ ?(?=\d)/g, "$1-")
    .replace(/\( /g, "(")
    .replace(/ \)/g, ")")
    .replace(/([\d½])(?=[a-zæøå]{2})|([a-zæøå]{2}\.?)(?=\d)/gi, "$& ")
    .replace(/\b([kp]r\.)(?=[a-z])/gi, "$1 ");
  return withDanishLetters(text.trim())
    .replace(RUN_TOGETHER, "$& ")
    .replace(/^privat ?område$/i, PRIVATE_HEADING);
}

/** The boxes that stand above each other and hold the most text. */
function mainColumn(boxes: TextBox[]): TextBox[] {
  const gap = WIDEST_GAP * median(boxes.map(({ height }) => height));
  const columns: TextBox[][] = [[]];
  let reach = Infinity;
  for (const box of [...boxes].sort((a, b) => a.x - b.x)) {
    if (box.x > reach) columns.push([]);
    const column = columns.at(-1)!;
    column.push(box);
    reach = Math.max(...column.map(({ x, width }) => x + width)) + gap;
  }
  const size = (column: TextBox[]) => column.reduce((sum, box) => sum + box.width * box.height, 0);
  return columns.sort((a, b) => size(b) - size(a))[0]!;
}

const middle = ({ y, height }: TextBox) => y + height / 2;

/** On a slanted plate the boxes of two lines overlap, so being level is not enough. */
function standsBeside(a: TextBox, b: TextBox): boolean {
  const overlap = a.width + b.width - areaAround([a, b]).width;
  return (
    Math.abs(middle(a) - middle(b)) < Math.min(a.height, b.height) / 2 &&
    overlap < Math.min(a.width, b.width) / 2
  );
}

function inRows(boxes: TextBox[]): TextBox[][] {
  const rows: TextBox[][] = [];
  for (const box of [...boxes].sort((a, b) => middle(a) - middle(b))) {
    const row = rows.at(-1);
    if (row?.some((other) => standsBeside(box, other))) row.push(box);
    else rows.push([box]);
  }
  return rows.map((row) => row.sort((a, b) => a.x - b.x));
}

/** A lone mark is a bolt, an arrow or a disc, unless it is the P. */
const isWriting = (text: string) => /^p$|[a-z\d].*[a-z\d]/i.test(text);

/** The pole's lines from the top. Only hours count as red, since only there does it mean anything. */
export function photoLines({ boxes, pixels }: PhotoText): PhotoLine[] {
  return inRows(mainColumn(boxes.filter(({ text }) => mended(text))))
    .map((row) => {
      const text = mended(row.map((box) => box.text).join(" "));
      const area = areaAround(row);
      return { ...area, text, red: HOURS_ALONE.test(text) && isRedInk(pixels, area) };
    })
    .filter(({ text }) => isWriting(text));
}
