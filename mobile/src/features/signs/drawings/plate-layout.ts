import { PRIVATE_HEADING, plateLines, type PostedSign, type VehicleSymbol } from "@kvarter/core";
import { SCOPE_WORDS } from "../wordings";
import { PICTOGRAM } from "@/components/pictogram";

export const PLATE_WIDTH = 124;

const TEXT_WIDTH = 104;
const LARGEST_TYPE = 22;
const LINE_HEIGHT = 1.15;
/** Inter's letters at their widest on average, as a share of the type size. SVG cannot wrap or fit. */
const LETTER_WIDTH = { small: 0.58, capital: 0.74 };
const WRAPPED = /\S.{0,13}(?= |$)|\S{1,18}/gu;
const MOST_TEXT_ROWS = 10;

export type PlateRow = { top: number } & (
  { text: string; fontSize: number; red: boolean } | { symbols: VehicleSymbol[] }
);

function typeSize(text: string): number {
  const widths = [...text].map(
    (letter) => LETTER_WIDTH[/[A-ZÆØÅmw]/.test(letter) ? "capital" : "small"],
  );
  return Math.min(LARGEST_TYPE, TEXT_WIDTH / widths.reduce((sum, width) => sum + width));
}

/** The rows of a plate, and the height that they take together. Unless `whole`, a long one is cut. */
export function layOutPlate(sign: PostedSign, whole: boolean) {
  const lines = plateLines(sign).map(({ text, red }) => ({ text, red }));
  if (sign.face === "private") lines.unshift({ text: PRIVATE_HEADING, red: false });
  if (sign.scope && sign.symbols.length > 0)
    lines.push({ text: SCOPE_WORDS[sign.scope], red: false });

  const texts = lines.flatMap(({ text, red }) => {
    const parts = text.match(WRAPPED) ?? [];
    const fontSize = Math.min(...parts.map(typeSize));
    return parts.map((part) => ({ text: part, fontSize, red }));
  });
  if (!whole && texts.length > MOST_TEXT_ROWS) {
    texts.splice(MOST_TEXT_ROWS - 1, Infinity, { text: "…", fontSize: LARGEST_TYPE, red: false });
  }

  const rows: PlateRow[] = [];
  let height = 0;
  for (const row of texts) {
    rows.push({ ...row, top: height });
    height += row.fontSize * LINE_HEIGHT;
  }
  for (let at = 0; at < sign.symbols.length; at += 2) {
    rows.push({ symbols: sign.symbols.slice(at, at + 2), top: height });
    height += PICTOGRAM.height * LINE_HEIGHT;
  }
  return { rows, height };
}
