import { PlaceIndex, metersBetween, type PrivateCarPark } from "@kvarter/core";
import { sortBy } from "es-toolkit/array";
import { comparable, shortHash, slugOf } from "./names.ts";
import { SAME_BLOCK_METERS } from "./same-place.ts";

/** Four decimals of a degree are about this exact. */
const SAME_POSITION_METERS = 10;
const SAME_TOWN_METERS = 3000;

/** What tells apart car parks to which two sheets gave one id. */
const SUFFIX = /~[\da-f]{6}$/;

interface Sighting extends Pick<PrivateCarPark, "name" | "location"> {
  /** As the row has it. */
  id?: string;
  /** The row comes from an export, so its id is ours. */
  exported?: boolean;
  /** The editor has said that it is not the car park at its position. */
  separate?: boolean;
}

interface Match {
  id: string;
  stored?: PrivateCarPark;
  /** Nothing but the position says that they are the same. */
  renamed?: boolean;
}

const hashOfPosition = ({ location }: Sighting) => shortHash(location).slice(0, 6);
const idFor = (row: Sighting) => `${slugOf(row.name)}-${hashOfPosition(row)}`;

/** Of neighbours that share a name, only the nearest is the stored one. */
function withoutRivals(rows: Sighting[], found: (PrivateCarPark | undefined)[]) {
  const meters = found.map((stored, at) =>
    stored ? metersBetween(stored.location, rows[at]!.location) : 0,
  );
  const nearest = new Map<unknown, number>();
  found.forEach((stored, at) =>
    nearest.set(stored, Math.min(meters[at]!, nearest.get(stored) ?? Infinity)),
  );
  return found.map((stored, at) =>
    meters[at]! <= nearest.get(stored)! + SAME_POSITION_METERS ? stored : undefined,
  );
}

/**
 * The car park that each row of a sheet is about. Those that staff deleted count, but come last.
 * `former` has the stored ones as they were before staff's edits.
 */
export function matchRows(
  rows: Sighting[],
  live: PrivateCarPark[],
  deleted: PrivateCarPark[],
  former: PrivateCarPark[] = [],
) {
  const all = [...live, ...deleted];
  const ids = new Set(all.map(({ id }) => id));
  const byId = Map.groupBy(all, ({ id }) => id.replace(SUFFIX, ""));
  const [standing, gone] = [new PlaceIndex([], live), new PlaceIndex([], deleted)];
  const near = (index: PlaceIndex, { location }: Sighting, meters: number) =>
    index.carParksNear(location, meters).map(({ carPark }) => carPark);

  const formerById = Map.groupBy(former, ({ id }) => id);
  const statesOf = (carPark: PrivateCarPark) => [carPark, ...(formerById.get(carPark.id) ?? [])];
  const hasName = (row: Sighting, { name }: PrivateCarPark) =>
    comparable(name) === comparable(row.name);
  const isWithin = (meters: number, row: Sighting, { location }: PrivateCarPark) =>
    metersBetween(location, row.location) <= meters;
  const withId = ({ id = "" }: Sighting) =>
    sortBy(byId.get(id.replace(SUFFIX, "")) ?? [], [(it) => Number(it.id !== id)]);

  /** Sheets number their rows from 1, so an id needs the position or the name to agree. */
  function isSurely(row: Sighting, carPark: PrivateCarPark) {
    if (row.exported && carPark.id === row.id) {
      if (hasName(row, carPark) || isWithin(SAME_TOWN_METERS, row, carPark)) return true;
    }
    return statesOf(carPark).some((state) => isWithin(SAME_POSITION_METERS, row, state));
  }

  const isLikely = (row: Sighting, carPark: PrivateCarPark) =>
    statesOf(carPark).some(
      (state) => hasName(row, state) && isWithin(SAME_TOWN_METERS, row, state),
    );

  /** Surest first. An id and a name come late: a new row at the top numbers all the others anew. */
  const ways: ((row: Sighting) => PrivateCarPark[])[] = [
    (row) => withId(row).filter((it) => isSurely(row, it)),
    (row) => near(standing, row, SAME_POSITION_METERS).filter((it) => hasName(row, it)),
    (row) => withId(row).filter((it) => isLikely(row, it)),
    (row) =>
      [standing, gone]
        .flatMap((index) => near(index, row, SAME_BLOCK_METERS))
        .filter((it) => hasName(row, it)),
    // The one that this row once made, which staff have since renamed or moved.
    (row) => byId.get(idFor(row)) ?? [],
  ];

  let found: (PrivateCarPark | undefined)[] = [];
  for (const candidatesOf of ways) {
    const taken = new Set(found);
    const next = withoutRivals(
      rows,
      rows.map((row, at) =>
        found[at] ? undefined : candidatesOf(row).find((it) => !taken.has(it)),
      ),
    );
    found = next.map((stored, at) => found[at] ?? stored);
  }
  const claimed = new Set(found);
  return rows.map((row, at): Match => {
    const stored = found[at];
    if (stored) return { id: stored.id, stored };
    const here = near(standing, row, SAME_POSITION_METERS).find((it) => !claimed.has(it));
    if (here && !row.separate) {
      claimed.add(here);
      return { id: here.id, stored: here, renamed: true };
    }
    if (!row.id) return { id: idFor(row) };
    return { id: ids.has(row.id) ? `${row.id}~${hashOfPosition(row)}` : row.id };
  });
}
