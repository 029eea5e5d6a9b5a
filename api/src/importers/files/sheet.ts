import Papa from "papaparse";
import { comparable } from "../names.ts";
import { fileRefusal, refuseTooMany } from "../refusals.ts";
import { textOf } from "./text.ts";

const SEPARATORS = [";", ",", "\t", "|"];
const MOST_ROWS_ABOVE_HEADER = 20;

/** As in "Pris (kr.)". */
const UNIT = /\([^()]*\)/;

/** A spreadsheet runs a cell that begins like this. Our own guard, the apostrophe, is guarded too. */
const FORMULA = /^[=+\-@\t\r']/;

/** Each column's headings. The first is the one that we write. */
export type Columns<Key extends string> = Record<Key, readonly string[]>;

export interface Row<Key extends string> {
  /** As a spreadsheet numbers it. */
  number: number;
  /** A column that the file does not have is left out. */
  cells: Partial<Record<Key, string>>;
  /** It has more or fewer cells than the header, so they may stand in the wrong columns. */
  misaligned: boolean;
}

/** As Danish Excel opens it: semicolons, and a byte order mark. */
export function writeSheet<Key extends string>(
  columns: Columns<Key>,
  rows: Row<Key>["cells"][],
): string {
  const keys = Object.keys(columns) as Key[];
  const table = [
    keys.map((key) => columns[key][0]),
    ...rows.map((row) => keys.map((key) => row[key])),
  ];
  return `\ufeff${Papa.unparse(table, { delimiter: ";", escapeFormulae: FORMULA })}\r\n`;
}

function cellOf(text = ""): string {
  const cell = text.trim();
  return cell.startsWith("'") && FORMULA.test(cell.slice(1)) ? cell.slice(1) : cell;
}

export function readSheet<Key extends string>(
  bytes: Uint8Array,
  columns: Columns<Key>,
  required: NoInfer<Key>[],
  limit?: number,
): Row<Key>[] {
  const text = textOf(bytes).replace(/\r\n?/g, "\n");
  const keyOf = (heading: string) =>
    (Object.keys(columns) as Key[]).find((key) =>
      columns[key].some((name) => comparable(name) === comparable(heading.replace(UNIT, ""))),
    );

  for (const delimiter of SEPARATORS) {
    const top = Papa.parse<string[]>(text, { delimiter, preview: MOST_ROWS_ABOVE_HEADER }).data.map(
      (row) => row.slice(0, 200).map(keyOf),
    );
    const headerAt = top.findIndex((keys) => required.every((key) => keys.includes(key)));
    if (headerAt === -1) continue;

    const keys = top[headerAt]!;
    const repeated = keys.find((key, at) => key && keys.indexOf(key) < at);
    if (repeated)
      throw fileRefusal(
        "repeated_column",
        `Row ${headerAt + 1} has two columns for "${columns[repeated][0]}".`,
        { row: headerAt + 1 },
      );
    const { data, errors } = Papa.parse<string[]>(text, { delimiter });
    if (errors[0]) {
      const row = errors[0].row! + 1;
      throw fileRefusal(
        "open_quote",
        `Row ${row} has a quotation mark that is not closed properly.`,
        { row },
      );
    }
    refuseTooMany(data.length - headerAt - 2, limit);
    return data
      .map((row, index) => {
        const cells = keys.flatMap((key, at) => (key ? [[key, cellOf(row[at])]] : []));
        const misaligned =
          row.length < keys.findLastIndex(Boolean) + 1 ||
          row.slice(keys.length).some((cell) => cell.trim());
        return { number: index + 1, cells: Object.fromEntries(cells), misaligned };
      })
      .filter(({ number, cells }) => number > headerAt + 1 && Object.values(cells).some(Boolean));
  }
  const headings = required.map((key) => columns[key][0]).join(", ");
  throw fileRefusal(
    "no_header",
    `The file has no row with the headings ${headings}. The template shows them.`,
  );
}
