import type { Catalogue, SyncPage } from "@kvarter/core";
import type { RecordRow } from "../../db/catalogue-tables.ts";
import { isoOf } from "../../repositories/catalogue/records.ts";

const LISTS = { zone: "zones", carPark: "privateCarParks", operator: "operators" } as const;

type Changes = Pick<SyncPage, keyof Catalogue | "removed">;

export const noChanges = (): Changes => ({
  zones: [],
  rules: [],
  operators: [],
  privateCarParks: [],
  removed: { zones: [], operators: [], privateCarParks: [] },
});

/** Sorts stored rows into the lists of a catalogue. */
export function unpack(rows: RecordRow[], into = noChanges()): Changes {
  for (const { type, id, stamp, body } of rows) {
    if (body === null) into.removed[LISTS[type]].push(id);
    else if (type !== "zone") into[LISTS[type]].push(JSON.parse(body));
    else {
      const { rules, ...zone } = JSON.parse(body);
      zone.updatedAt = isoOf(stamp);
      into.zones.push(zone);
      into.rules.push(...rules);
    }
  }
  return into;
}
