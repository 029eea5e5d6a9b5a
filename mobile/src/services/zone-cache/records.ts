import { Atlas, NATIONAL_CELL, attachRules, cellOfCarPark, cellOfZone } from "@kvarter/core";
import type { Operator, PrivateCarPark, RuledZone, SyncPage } from "@kvarter/core";
import type { FiledRecord, Shelf } from "./shelf";

export interface CellContent {
  zones: RuledZone[];
  operators: Operator[];
  privateCarParks: PrivateCarPark[];
}

export const RECORD_KINDS = ["zones", "operators", "privateCarParks"] as const;

/** The cells that have been read. An empty one is null. */
export type Cells = ReadonlyMap<string, CellContent | null>;

export function fileRecords(page: SyncPage): FiledRecord[] {
  const file = <Item extends { id: string }>(
    kind: keyof CellContent,
    items: Item[],
    cellOf: (item: Item) => string,
  ) => [
    ...page.removed[kind].map((id): FiledRecord => [`${kind}/${id}`, null, null]),
    ...items.map((item): FiledRecord => [`${kind}/${item.id}`, cellOf(item), JSON.stringify(item)]),
  ];
  return [
    ...file("zones", attachRules(page), cellOfZone),
    ...file("operators", page.operators, () => NATIONAL_CELL),
    ...file("privateCarParks", page.privateCarParks, cellOfCarPark),
  ];
}

export async function readCells(shelf: Shelf, names: string[]): Promise<Cells> {
  const cells = new Map<string, CellContent | null>(names.map((name) => [name, null]));
  for (const { key, cell, body } of await shelf.read([...cells.keys()])) {
    const content = cells.get(cell) ?? { zones: [], operators: [], privateCarParks: [] };
    content[key.slice(0, key.indexOf("/")) as keyof CellContent].push(JSON.parse(body));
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
    atlas: new Atlas(zones, carParks),
    operators: new Map(operators.map((operator) => [operator.id, operator])),
  };
}
