import { PlaceIndex, UNKNOWN_OPERATOR_ID } from "@kvarter/core";
import type { CarParkAccess, EntryMethod, Operator, PrivateCarPark } from "@kvarter/core";
import { danishOrder } from "../../repositories/catalogue/search.ts";
import { catalogueOf, checkPlace, type Batch, type ExistingRecords, type Place } from "../batch.ts";
import { readSheet, writeSheet, type Row } from "../files/sheet.ts";
import { comparable, shortHash, slugOf } from "../names.ts";
import { Skip, fileRefusal } from "../refusals.ts";
import { SAME_BLOCK_METERS } from "../same-place.ts";
import { SkipList } from "../skip-list.ts";

const COLUMNS = {
  id: ["id"],
  name: ["name", "navn"],
  lat: ["lat", "latitude", "breddegrad"],
  lng: ["lng", "lon", "longitude", "længdegrad"],
  operator: ["operator", "operatør", "operatorId"],
  entry: ["entry method", "entry", "indkørsel"],
  price: ["price per hour", "price", "pricePerHourDkk", "pris", "pris pr. time", "timepris"],
  hours: ["open hours", "opening hours", "åbningstider", "åbningstid"],
  capacity: ["capacity", "spaces", "pladser", "antal pladser", "kapacitet"],
  access: ["access", "adgang"],
};

type Column = keyof typeof COLUMNS;
type Cells = Row<Column>["cells"];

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

const SCIENTIFIC = /^\d([.,]\d+)?e[+-]?\d+$/i;

const NUMBERS = {
  lat: /^(-?\d+(?:[.,]\d+)?)$/,
  lng: /^(-?\d+(?:[.,]\d+)?)$/,
  price: /^(?:kr\.?|dkk)?(\d+(?:[.,]\d\d?)?)(?:,-)?(?:kr\.?|dkk)?$/i,
  // Spaces are whole, so three digits after a separator are thousands.
  capacity: /^(\d+(?:[.,]\d{3})?)(?:[.,]00?)?$/,
};

const quoted = (cells: Cells, column: Column) => `${COLUMNS[column][0]} "${cells[column]}"`;

function numberIn(cells: Cells, column: keyof typeof NUMBERS): number | null {
  if (!cells[column]) return null;
  if (SCIENTIFIC.test(cells[column])) return Number(cells[column].replace(",", "."));
  const digits = cells[column].replace(/\s/g, "").match(NUMBERS[column])?.[1];
  if (!digits) throw new Skip("bad_value", quoted(cells, column), { expected: "number" });
  return Number(digits.replace(/[.,]/, column === "capacity" ? "" : "."));
}

function wordIn<Value>(cells: Cells, column: Column, words: Record<string, Value>): Value | null {
  if (!cells[column]) return null;
  const word = cells[column].toLowerCase();
  if (Object.hasOwn(words, word)) return words[word]!;
  throw new Skip("bad_value", quoted(cells, column), { expected: Object.keys(words) });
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

const NOTHING_KNOWN = {
  entryMethod: null,
  pricePerHourDkk: null,
  openHours: null,
  capacity: null,
  rules: [],
};

/** A row updates the car park with its id, or else the one nearby with its name. */
function rowReader(known: ExistingRecords) {
  const placeIndex = new PlaceIndex([], known.carParks);
  const carParks = new Map(known.carParks.map((carPark) => [carPark.id, carPark]));
  const operators = new Map(known.operators.map((operator) => [operator.id, operator]));

  return ({ cells, misaligned }: Row<Column>): [string, Place] => {
    if (misaligned) throw new Skip("uneven_row");
    const blank = (["name", "lat", "lng"] as const).find((column) => !cells[column]);
    if (blank) throw new Skip("missing_value", blank);
    const name = cells.name!;
    const location = { lat: numberIn(cells, "lat")!, lng: numberIn(cells, "lng")! };
    const before = cells.id
      ? carParks.get(cells.id)
      : placeIndex
          .carParksNear(location, SAME_BLOCK_METERS)
          .find(({ carPark }) => comparable(carPark.name) === comparable(name))?.carPark;

    const current = before && operators.get(before.operatorId);
    const stays = current && (cells.operator ?? current.name) === current.name;
    const operator = stays
      ? current
      : (operators.get(cells.operator ?? "") ?? known.operatorNamed(cells.operator));
    const id = cells.id || before?.id || `${slugOf(name)}-${shortHash(location).slice(0, 6)}`;
    return [
      id,
      { operator, carPark: { ...NOTHING_KNOWN, ...before, ...detailsIn(cells), name, location } },
    ];
  };
}

export function readCarParkSheet(bytes: Uint8Array, known: ExistingRecords, limit?: number): Batch {
  const rows = readSheet(bytes, COLUMNS, ["name", "lat", "lng"], limit);
  if (rows.length === 0) throw fileRefusal("empty", "The file is empty below its headings.");
  const readRow = rowReader(known);
  const skips = new SkipList();
  const places = new Map<string, Place>();
  for (const row of rows) {
    skips.attempt(row.number, row.cells.name || null, () => {
      const [id, place] = readRow(row);
      checkPlace(place, id);
      if (places.has(id)) throw new Skip("repeated_id", id);
      places.set(id, place);
    });
  }
  if (places.size === 0) throw skips.nothingUsable("row");
  return { catalogue: catalogueOf(places), skipped: skips.groups, retain: [] };
}

const withComma = (number: number | null) => number?.toString().replace(".", ",");

/** With no car parks, this is the template. */
export function writeCarParkSheet(
  carParks: PrivateCarPark[] = [],
  operators: Operator[] = [],
): string {
  const named = operators.filter(({ id }) => id !== UNKNOWN_OPERATOR_ID);
  const operatorNames = new Map(named.map(({ id, name }) => [id, name]));
  const rows = carParks
    .toSorted((a, b) => danishOrder(a.name, b.name))
    .map((carPark) => ({
      id: carPark.id,
      name: carPark.name,
      lat: withComma(carPark.location.lat),
      lng: withComma(carPark.location.lng),
      operator: operatorNames.get(carPark.operatorId),
      entry: carPark.entryMethod ?? "",
      price: withComma(carPark.pricePerHourDkk),
      hours: carPark.openHours ?? "",
      capacity: withComma(carPark.capacity),
      access: carPark.access,
    }));
  return writeSheet(COLUMNS, rows);
}
