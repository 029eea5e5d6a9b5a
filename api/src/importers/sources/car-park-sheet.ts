import { MAX_LISTED_RECORDS, SHEET_COLUMNS, UNKNOWN_OPERATOR_ID } from "@kvarter/core";
import type { Operator, PrivateCarPark, SheetMapping } from "@kvarter/core";
import { danishOrder } from "../../repositories/catalogue/search.ts";
import { RecordList, type Batch, type ExistingRecords, type Place } from "../batch.ts";
import { readSheet, writeSheet } from "../files/sheet.ts";
import { Skip, fileRefusal } from "../refusals.ts";
import { matchRows } from "../same-row.ts";
import { SkipList } from "../skip-list.ts";
import { readRow, type SheetRow } from "./car-park-row.ts";

const NOTHING_KNOWN = {
  entryMethod: null,
  pricePerHourDkk: null,
  openHours: null,
  capacity: null,
  rules: [],
};

function placeMaker(known: ExistingRecords) {
  const operators = new Map(known.operators.map((operator) => [operator.id, operator]));
  return (
    { name, location, details, operator: named }: SheetRow,
    stored?: PrivateCarPark,
  ): Place => {
    const current = stored && operators.get(stored.operatorId);
    const stays = current && (named ?? current.name) === current.name;
    return {
      operator: stays ? current : (operators.get(named ?? "") ?? known.operatorNamed(named)),
      carPark: { ...NOTHING_KNOWN, ...stored, ...details, name, location },
    };
  };
}

export async function readCarParkSheet(
  bytes: Uint8Array,
  known: ExistingRecords,
  { columns: assigned, separateRows }: SheetMapping = {},
  limit?: number,
): Promise<Batch & { versions: Map<string, number> }> {
  const { rows, columns, unread } = await readSheet(bytes, assigned, limit);
  if (rows.length === 0) throw fileRefusal("empty", "The file is empty below its headings.");
  const skips = new SkipList();
  const readable: SheetRow[] = [];
  const rowIds = new Set<string | undefined>();
  for (const row of rows) {
    skips.attempt(row.number, row.cells.name || null, () => {
      const read = readRow(row);
      if (read.id && rowIds.has(read.id)) throw new Skip("repeated_id", read.id);
      rowIds.add(read.id);
      readable.push(read);
    });
  }

  const separate = new Set(separateRows);
  const matches = matchRows(
    readable.map((row) => ({
      ...row,
      exported: "version" in row,
      separate: separate.has(row.number),
    })),
    known.carParks,
    await known.deletedCarParks(),
    await known.formerCarParks(readable.flatMap(({ id }) => id ?? [])),
  );
  const placeOf = placeMaker(known);
  const places = new RecordList();
  const versions = new Map<string, number>();
  const renamed: { row: number; from: string; to: string }[] = [];
  matches.forEach(({ id, stored, ...match }, at) => {
    const row = readable[at]!;
    skips.attempt(row.number, row.name, () => {
      places.add(id, placeOf(row, stored));
      if (row.version) versions.set(id, row.version);
      if (match.renamed) renamed.push({ row: row.number, from: stored!.name, to: row.name });
    });
  });
  if (places.size === 0) throw skips.nothingUsable("row", { columns });
  return {
    contents: places.contents,
    skipped: skips.groups,
    retain: [],
    versions,
    remarks: {
      columns,
      unread,
      renamed: { count: renamed.length, items: renamed.slice(0, MAX_LISTED_RECORDS) },
    },
  };
}

const withComma = (number: number | null) => number?.toString().replace(".", ",");

export const carParkTemplate = () =>
  writeSheet(
    SHEET_COLUMNS.filter((column) => column !== "version"),
    [],
  );

export function writeCarParkSheet(
  carParks: (PrivateCarPark & { updatedAt?: string })[],
  operators: Operator[],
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
      version: carPark.updatedAt,
    }));
  return writeSheet(SHEET_COLUMNS, rows);
}
