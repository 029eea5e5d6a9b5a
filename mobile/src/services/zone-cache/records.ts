import { PlaceIndex, NATIONAL_CELL, attachRules, cellOfCarPark, cellOfZone } from "@kvarter/core";
import { readSyncedCarPark, readSyncedZone } from "@kvarter/core";
import type { Catalogue, Operator, PrivateCarPark, RuledZone, SyncPage } from "@kvarter/core";
import { AppState } from "react-native";
import type { StoredRecord, ZoneStorage } from "./zone-storage";

export interface CellContent {
  zones: RuledZone[];
  operators: Operator[];
  privateCarParks: PrivateCarPark[];
}

export const RECORD_KINDS = ["zones", "operators", "privateCarParks"] as const;

/** Half a frame. */
const TURN_MS = 8;

/** The cells that have been read, each of them whole. An empty one is null. */
export type Cells = ReadonlyMap<string, CellContent | null>;

/**
 * Records are stored whole, with all that this build does not know, for a later build to read.
 * A page takes several frames' work, so the map gets its turns in between.
 */
export async function recordsToStore(
  page: Catalogue & Partial<Pick<SyncPage, "removed">>,
): Promise<StoredRecord[]> {
  const records: StoredRecord[] = [];
  let turnBegan = performance.now();

  async function add<Item extends { id: string }>(
    kind: keyof CellContent,
    items: Item[],
    cellOf: (item: Item) => string,
  ) {
    for (const id of page.removed?.[kind] ?? []) records.push([`${kind}/${id}`, null, null]);
    for (const item of items) {
      records.push([`${kind}/${item.id}`, cellOf(item), JSON.stringify(item)]);
      // In the background there is nothing to draw, and timers may stand still.
      if (performance.now() - turnBegan < TURN_MS || AppState.currentState !== "active") continue;
      await new Promise((resolve) => setTimeout(resolve));
      turnBegan = performance.now();
    }
  }

  await add("zones", attachRules(page), cellOfZone);
  await add("operators", page.operators, () => NATIONAL_CELL);
  await add("privateCarParks", page.privateCarParks, cellOfCarPark);
  return records;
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

function indexOf(contents: CellContent[]) {
  const zones = contents.flatMap((cell) => cell.zones);
  const carParks = contents.flatMap((cell) => cell.privateCarParks);
  const operators = contents.flatMap((cell) => cell.operators);
  return {
    placeIndex: new PlaceIndex(zones, carParks),
    operators: new Map(operators.map((operator) => [operator.id, operator])),
  };
}

/** The card's, the map's and Nearby's, and those of the tap before. */
const MOST_INDEXES_KEPT = 6;

let kept: { contents: CellContent[]; index: ReturnType<typeof indexOf> }[] = [];

const sameCells = (a: CellContent[], b: CellContent[]) =>
  a.length === b.length && a.every((cell, index) => cell === b[index]);

/** One index of the cells. A tap asks for the same ones several times, and often the next tap too. */
export function combine(contents: CellContent[]) {
  const latest = kept.find((each) => sameCells(each.contents, contents)) ?? {
    contents,
    index: indexOf(contents),
  };
  kept = [...new Set([latest, ...kept])].slice(0, MOST_INDEXES_KEPT);
  return latest.index;
}
