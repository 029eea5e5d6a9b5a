// Turns a spreadsheet, however it was saved, into rows of text.
import { MAX_UPLOAD_BYTES } from "@kvarter/core";
import { maxBy } from "es-toolkit/array";
import { strFromU8, unzipSync } from "fflate";
import Papa from "papaparse";
import readWorkbook from "read-excel-file/universal";
import { Refusal } from "../../errors.ts";
import { fileRefusal, refuseTooMany, tooMuch } from "../refusals.ts";
import { MOST_VALUES } from "./limits.ts";
import { textOf } from "./text.ts";

const SEPARATORS = [";", ",", "\t", "|"];
export const MOST_ROWS_ABOVE_HEADER = 20;
const TOP_CHARACTERS = 100_000;
const MOST_BYTES_IN_FIRST_ROW = 1_000_000;
const LINE_ENDS = ["\n", "\r"];

/** Excel's own limit. Empty rows count here, and not as records. */
const MOST_ROWS = 2 ** 20;

export interface Table {
  /** The worksheet's. */
  name?: string;
  separator?: string;
  /** Without the empty ones, and numbered as a spreadsheet does. */
  rows: { number: number; cells: string[] }[];
}

const isFilled = (cells: string[]) => cells.some((cell) => cell.trim());

function occursMoreThan(most: number, character: string, bytes: Uint8Array): boolean {
  let at = -1;
  for (let count = 0; count <= most; count++) {
    at = bytes.indexOf(character.charCodeAt(0), at + 1);
    if (at === -1) return false;
  }
  return true;
}

function tableOfText(
  bytes: Uint8Array,
  asHeader: (cells: string[]) => number,
  limit?: number,
): Table {
  if (limit && LINE_ENDS.some((end) => occursMoreThan(MOST_ROWS, end, bytes))) {
    refuseTooMany(MOST_ROWS, limit);
  }
  if (limit && bytes.length > MOST_BYTES_IN_FIRST_ROW) {
    const opening = bytes.subarray(0, MOST_BYTES_IN_FIRST_ROW);
    if (!LINE_ENDS.some((end) => occursMoreThan(0, end, opening))) throw tooMuch();
  }
  const text = textOf(bytes).replace(/\r\n?/g, "\n");
  const separator = maxBy(SEPARATORS, (delimiter) => {
    const options = { delimiter, preview: MOST_ROWS_ABOVE_HEADER };
    const top = Papa.parse<string[]>(text.slice(0, TOP_CHARACTERS), options);
    return Math.max(...top.data.map(asHeader));
  })!;
  if (limit && occursMoreThan(MOST_VALUES, separator, bytes)) throw tooMuch();

  const rows: Table["rows"] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter: separator,
    newline: "\n",
    step({ data: cells, errors }) {
      const row = ++number;
      if (errors.length > 0) {
        const message = `Row ${row} has a quotation mark that is not closed properly.`;
        throw fileRefusal("open_quote", message, { row });
      }
      if (isFilled(cells)) refuseTooMany(rows.push({ number, cells }) - 1, limit);
    },
  });
  return { separator, rows };
}

const CELL_WITH_VALUE = /<(?:\w+:)?c [^<>]*?\br="([A-Z]+)(\d+)"[^<>]*(?<!\/)>/g;
const ROW = /<(?:\w+:)?row\b(?:[^<>]*? r="(\d+)")?/g;

const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** A small archive can unpack to gigabytes, and the reader fills every gap up to a sheet's last cell. */
function refuseHeavyWorkbook(bytes: Uint8Array, limit: number) {
  let unpacked = 0;
  const worksheets = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if ((unpacked += originalSize) > MAX_UPLOAD_BYTES) throw tooMuch();
      return name.includes("worksheets/");
    },
  });
  let cells = 0;
  for (const xml of Object.values(worksheets).map((sheet) => strFromU8(sheet))) {
    let [rows, height, width] = [0, 0, 0];
    for (const [, number = 0] of xml.matchAll(ROW)) {
      if ((rows = Math.max(rows + 1, Number(number))) > MOST_ROWS) refuseTooMany(rows, limit);
    }
    for (const [, column, row] of xml.matchAll(CELL_WITH_VALUE)) {
      height = Math.max(height, Number(row));
      width = Math.max(width, columnNumber(column!));
    }
    refuseTooMany(height - 1, limit);
    if ((cells += height * width) > MOST_VALUES) throw tooMuch();
  }
}

function textOfCell(value: unknown): string {
  // Twelve digits drop the noise that a formula leaves, as in 24.499999999999996.
  if (typeof value === "number") return String(Number(value.toPrecision(12)));
  return value instanceof Date ? value.toISOString() : String(value ?? "");
}

async function tablesOfWorkbook(bytes: Uint8Array, limit?: number): Promise<Table[]> {
  try {
    if (limit) refuseHeavyWorkbook(bytes, limit);
    return (await readWorkbook(bytes as Uint8Array<ArrayBuffer>)).map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((row, at) => ({ number: at + 1, cells: row.map(textOfCell) }))
        .filter(({ cells }) => isFilled(cells)),
    }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const message = "The file is damaged, or is not an Excel workbook. Save it as .xlsx or CSV.";
    throw fileRefusal("bad_workbook", message);
  }
}

/** `asHeader` says how well a row would do as the header, which tells the separator. */
export async function tablesOf(
  bytes: Uint8Array,
  asHeader: (cells: string[]) => number,
  limit?: number,
): Promise<Table[]> {
  const isZip = String.fromCharCode(...bytes.subarray(0, 4)) === "PK\x03\x04";
  return isZip ? tablesOfWorkbook(bytes, limit) : [tableOfText(bytes, asHeader, limit)];
}
