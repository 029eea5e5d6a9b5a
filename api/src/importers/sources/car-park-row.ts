// Reads the cells of one row as people type them. What cannot be read skips the row.
import { withoutPriceUnits } from "@kvarter/core";
import type { CarParkAccess, EntryMethod, PrivateCarPark, SheetColumn } from "@kvarter/core";
import type { SkipCause, SkipReason } from "@kvarter/core";
import { mapValues } from "es-toolkit/object";
import { attempt } from "es-toolkit/util";
import { HEADINGS } from "../files/headings.ts";
import { REQUIRED_COLUMNS, type Cells, type Row } from "../files/sheet.ts";
import { Skip } from "../refusals.ts";

const ENTRY_WORDS: Record<string, EntryMethod> = {
  ticket: "ticket",
  billet: "ticket",
  camera: "camera",
  kamera: "camera",
  app: "app",
};
const ACCESS_WORDS: Record<string, CarParkAccess> = {
  public: "public",
  offentlig: "public",
  customers: "customers",
  kunder: "customers",
};

/** A dash is a price that nobody has found, and never no price. */
const NOT_KNOWN = /^([-–—?]+|ukendt|unknown|n\/a|(kr\.? *)?-( *kr\.?)?)$/i;
const FREE = /^(gratis|free)$/i;
const SCIENTIFIC = /^\d([.,]\d+)?e[+-]?\d+$/i;

const NUMBERS = {
  lat: /^(-?\d+(?:[.,]\d+)?)°?N?$/,
  lng: /^(-?\d+(?:[.,]\d+)?)°?[EØ]?$/,
  price: /^(\d+(?:[.,]\d\d?)?)$/,
  // Spaces are whole, so three digits after a separator are thousands.
  capacity: /^(\d+(?:[.,\s]\d{3})?)(?:[.,]00?)?$/,
};

function faultIn(
  cells: Cells,
  column: SheetColumn,
  reason: SkipReason,
  expected?: SkipCause["expected"],
) {
  const text = cells[column] ?? "";
  const detail = text ? `${HEADINGS[column]} "${text}"` : HEADINGS[column];
  return new Skip(reason, detail, { cell: { column, text: text.slice(0, 60) }, expected });
}

function numberIn(cells: Cells, column: keyof typeof NUMBERS): number | null {
  const text = cells[column];
  if (!text) return null;
  if (column === "price" && FREE.test(text)) return 0;
  if (SCIENTIFIC.test(text)) return Number(text.replace(",", "."));
  const digits = (column === "price" ? withoutPriceUnits(text) : text).match(NUMBERS[column])?.[1];
  if (!digits) throw faultIn(cells, column, "bad_value", "number");
  return Number(digits.replace(/[.,\s]/, column === "capacity" ? "" : "."));
}

function wordIn<Value>(
  cells: Cells,
  column: SheetColumn,
  words: Record<string, Value>,
): Value | null {
  if (!cells[column]) return null;
  const word = cells[column].toLowerCase();
  if (Object.hasOwn(words, word)) return words[word]!;
  throw faultIn(cells, column, "bad_value", Object.keys(words));
}

/** A blank cell means "not known". A column that is not there leaves what was known. */
function detailsIn(cells: Cells): Partial<PrivateCarPark> {
  return {
    ...("entry" in cells && { entryMethod: wordIn(cells, "entry", ENTRY_WORDS) }),
    ...("price" in cells && { pricePerHourDkk: numberIn(cells, "price") }),
    ...("hours" in cells && { openHours: cells.hours || null }),
    ...("capacity" in cells && { capacity: numberIn(cells, "capacity") }),
    ...("access" in cells && { access: wordIn(cells, "access", ACCESS_WORDS) ?? undefined }),
  };
}

const withBlanks = (cells: Cells): Cells =>
  mapValues(cells, (text = "", column) => (column !== "name" && NOT_KNOWN.test(text) ? "" : text));

export type SheetRow = ReturnType<typeof readRow>;

export function readRow({ number, misaligned, rejoined, ...row }: Row) {
  if (rejoined && attempt(() => detailsIn(withBlanks(rejoined)))[1]) {
    throw faultIn(rejoined, "price", "split_decimal");
  }
  if (misaligned) throw new Skip("uneven_row");
  const cells = withBlanks(row.cells);
  const blank = REQUIRED_COLUMNS.find((column) => !cells[column]);
  if (blank) throw faultIn(cells, blank, "missing_value");
  const version = Date.parse(cells.version?.match(/^\d{4}-.+Z$/i)?.[0] ?? "");
  return {
    number,
    id: cells.id || undefined,
    name: cells.name!,
    location: { lat: numberIn(cells, "lat")!, lng: numberIn(cells, "lng")! },
    operator: cells.operator,
    details: detailsIn(cells),
    ...(version > 0 && { version }),
  };
}
