import { PlaceIndex, NATIONAL_CELL, attachRules, cellOfCarPark, cellOfZone } from "@kvarter/core";
import { readSyncedCarPark, readSyncedZone } from "@kvarter/core";
import type { Operator, PrivateCarPark, RuledZone, SyncPage } from "@kvarter/core";
import type { StoredRecord, ZoneStorage } from "./zone-storage";

export interface CellContent {
  zones: RuledZone[];
  operators: Operator[];
  privateCarParks: PrivateCarPark[];
}

export const RECORD_KINDS = ["zones", "operators", "privateCarParks"] as const;

/** The cells that have been read. An empty one is null. */
export type Cells = ReadonlyMap<string, CellContent | null>;

/** Records are stored whole, with all that this build does not know, for a later build to read. */
export function recordsToStore(page: SyncPage): StoredRecord[] {
  const rowsOf = <Item extends { id: string }>(
    kind: keyof CellContent,
    items: Item[],
    cellOf: (item: Item) => string,
  ) => [
    ...page.removed[kind].map((id): StoredRecord => [`${kind}/${id}`, null, null]),
    ...items.map((item): StoredRecord => [
      `${kind}/${item.id}`,
      cellOf(item),
      JSON.stringify(item),
    ]),
  ];
  return [
    ...rowsOf("zones", attachRules(page), cellOfZone),
    ...rowsOf("operators", page.operators, () => NATIONAL_CELL),
    ...rowsOf("privateCarParks", page.privateCarParks, cellOfCarPark),
  ];
}

export async function readCells(storage: ZoneStorage, names: string[]): Promise<Cells> {
  const cells = new Map<string, CellContent | null>(names.map((name) => [name, null]));
  for (const { key, cell, body } of await storage.read([...cells.keys()])) {
    const content = cells.get(cell) ?? { zones: [], operators: [], privateCarParks: [] };
    const record = JSON.parse(body);
    if (key.startsWith("zones/")) content.zones.push(readSyncedZone(record));
    else if (key.startsWith("operators/")) content.operators.push(record);
    else content.privateCarParks.push(readSyncedCarPark(record));
    cells.set(cell, content);
  }
  return cells;
}

export function contentsOf(cells: Cells, names: string[]): CellContent[] {
  return names.map((name) => cells.get(name)).filter((content) => content != null);
}

export function combine(contents: CellContent[]) {
  const zones = contents.flatMap((cell) => cell.zones);
  const carParks = contents.flatMap((cell) => cell.privateCarParks);
  const operators = contents.flatMap((cell) => cell.operators);
  return {
    placeIndex: new PlaceIndex(zones, carParks),
    operators: new Map(operators.map((operator) => [operator.id, operator])),
  };
}
