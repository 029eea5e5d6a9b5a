import { TEXT_LIMITS, type ReadColumn, type SheetColumn, type SheetMapping } from "@kvarter/core";
import { maxBy } from "es-toolkit/array";
import Papa from "papaparse";
import { fileRefusal } from "../refusals.ts";
import { HEADINGS, columnsOf } from "./headings.ts";
import { MOST_ROWS_ABOVE_HEADER, tablesOf, type Table } from "./tables.ts";

export const REQUIRED_COLUMNS = ["name", "lat", "lng"] as const;
const MOST_COLUMNS = 200;
const EXAMPLE_LENGTH = 40;

/** A spreadsheet runs a cell that begins like this. Our own guard, the apostrophe, is guarded too. */
const FORMULA = /^[=+\-@\t\r']/;

const SUM_LABEL = /^((grand |sub|hoved)?totalt?|i ?alt|sum|samlet) ?:?$/i;

/** A column that the file does not have is left out. */
export type Cells = Partial<Record<SheetColumn, string>>;

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: Cells;
  /** It has more or fewer cells than the header, so they may stand in the wrong columns. */
  misaligned: boolean;
  /** How it reads if a comma in its price was taken for a separator, where it is long enough for that. */
  rejoined?: Cells;
}

/** As Danish Excel opens it: semicolons, and a byte order mark. */
export function writeSheet(columns: readonly SheetColumn[], rows: Cells[]): string {
  const table = [HEADINGS, ...rows].map((row) => columns.map((column) => row[column]));
  return `\ufeff${Papa.unparse(table, { delimiter: ";", escapeFormulae: FORMULA })}\r\n`;
}

function cellOf(text = ""): string {
  const cell = text.normalize("NFC").replaceAll("\u00a0", " ").trim();
  return cell.startsWith("'") && FORMULA.test(cell.slice(1)) ? cell.slice(1) : cell;
}

/** Under a single row, the sum of its coordinates is a real place. */
function isSumRow(cells: string[]): boolean {
  const words = cells.filter((cell) => /^\s*\p{L}/u.test(cell));
  return words.length === 1 && SUM_LABEL.test(cellOf(words[0]));
}

/** One that is blank or repeated gets its column's number, so that it can be named and assigned. */
function headingsIn(cells: string[]): string[] {
  const texts = cells.slice(0, MOST_COLUMNS).map((cell) => cellOf(cell.slice(0, TEXT_LIMITS.name)));
  return texts.map((text, at) =>
    text && texts.indexOf(text) === at ? text : `${text} (${at + 1})`.trim(),
  );
}

function refuseFaultyHeader(row: number, columns: ReadColumn[]) {
  const found = columns.flatMap(({ column }) => column ?? []);
  const missing = REQUIRED_COLUMNS.filter((column) => !found.includes(column));
  if (missing.length > 0) {
    const message = `The file has no column for ${missing.join(", ")}. The template shows the headings.`;
    throw fileRefusal("no_header", message, { columns, faultyColumns: missing });
  }
  const repeated = found.find((column, at) => found.indexOf(column) < at);
  if (repeated) {
    const both = columns.filter(({ column }) => column === repeated).map(({ heading }) => heading);
    const message = `Row ${row} has more than one column for "${HEADINGS[repeated]}": ${both.join(", ")}.`;
    throw fileRefusal("repeated_column", message, { row, columns, faultyColumns: [repeated] });
  }
}

function rowsOf({ rows, separator }: Table, keys: (SheetColumn | null)[]): Row[] {
  // Rows that are added to an export by hand have no version.
  const needed = keys.findLastIndex((key) => key && key !== "version") + 1;
  const shortest = rows.reduce(
    (least, { cells }) => (cells.length < needed ? least : Math.min(least, cells.length)),
    keys.length,
  );
  const priceAt = separator === "," ? keys.indexOf("price") : -1;
  const named = (cells: string[]): Cells =>
    Object.fromEntries(keys.flatMap((key, at) => (key ? [[key, cellOf(cells[at])]] : [])));

  return rows.map(({ number, cells }) => {
    const price = `${cells[priceAt]},${cells[priceAt + 1]}`;
    const maybeSplit = cells.length > shortest && /\d,(\d\d?|-)(?![\d./:-])/.test(price);
    return {
      number,
      cells: named(cells),
      misaligned: cells.length < needed || cells.slice(keys.length).some((cell) => cell.trim()),
      ...(maybeSplit && { rejoined: named(cells.toSpliced(priceAt, 2, price)) }),
    };
  });
}

export async function readSheet(
  bytes: Uint8Array,
  assigned: SheetMapping["columns"],
  limit?: number,
) {
  /** The required columns count most, then the other known ones, and then any text. */
  function asHeader(cells: string[]): number {
    const found = new Set(columnsOf(headingsIn(cells), assigned).filter(Boolean));
    const required = REQUIRED_COLUMNS.filter((column) => found.has(column)).length;
    const texts = cells.slice(0, MOST_COLUMNS).filter((cell) => /\p{L}/u.test(cell)).length;
    return required * 1e6 + found.size * 1e3 + texts;
  }

  const tables = (await tablesOf(bytes, asHeader, limit)).filter(({ rows }) => rows.length > 0);
  const candidates = tables.flatMap((table) =>
    table.rows.slice(0, MOST_ROWS_ABOVE_HEADER).map((header, at) => ({ table, header, at })),
  );
  const best = maxBy(candidates, ({ header }) => asHeader(header.cells));
  if (!best) throw fileRefusal("empty", "The file is empty.");

  const body = best.table.rows.slice(best.at + 1).filter(({ cells }) => !isSumRow(cells));
  const headings = headingsIn(best.header.cells);
  const keys = columnsOf(headings, assigned);
  const columns = headings
    .map((heading, at) => {
      const example = body.find(({ cells }) => cells[at]?.trim())?.cells[at];
      return {
        heading,
        column: keys[at] ?? null,
        example: cellOf(example).slice(0, EXAMPLE_LENGTH),
      };
    })
    .filter(({ column, example }) => column ?? example);
  refuseFaultyHeader(best.header.number, columns);

  return {
    rows: rowsOf({ ...best.table, rows: body }, keys).filter(({ cells }) =>
      Object.values(cells).some(Boolean),
    ),
    columns,
    unread: [
      ...columns.flatMap(({ heading, column }) => (column ? [] : heading)),
      ...tables.flatMap((table) => (table === best.table ? [] : table.name!)),
    ],
  };
}
