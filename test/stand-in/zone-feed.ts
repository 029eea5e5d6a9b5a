import { randomUUID } from "node:crypto";
import { SYNC_FORMAT, attachRules, partInSquare } from "@kvarter/core";

const KINDS = ["operators", "zones", "privateCarParks"];
const FIRST_STAMP = Date.parse("2027-01-01T00:00:00Z");

/** A catalogue that gives pages and squares as the server does, and that a test can edit. */
export function createZoneFeed(catalogue, pageSize) {
  /** The latest change to each record, oldest first. A removal has no `record`. */
  const changes = new Map();
  let catalogueId;
  let clock = FIRST_STAMP;

  function note(kind, id, record) {
    changes.delete(`${kind} ${id}`);
    changes.set(`${kind} ${id}`, { kind, id, record, stamp: ++clock });
  }

  function save(given) {
    const zones = attachRules({ zones: [], rules: [], ...given });
    for (const kind of KINDS) {
      for (const record of { ...given, zones }[kind] ?? []) note(kind, record.id, record);
    }
  }

  function remove(ids) {
    for (const kind of KINDS) for (const id of ids[kind] ?? []) note(kind, id);
  }

  /** As after a restore: another catalogue, under another id. */
  function replace(given) {
    catalogueId = randomUUID();
    changes.clear();
    save(given);
  }

  function page(since, size = pageSize) {
    const after = since ? Date.parse(since) : 0;
    const waiting = [...changes.values()].filter(({ stamp }) => stamp > after);
    const taken = waiting.slice(0, size);
    const lists = () => Object.fromEntries(KINDS.map((kind) => [kind, []]));
    const answer = { ...lists(), rules: [], removed: lists() };
    for (const { kind, id, record, stamp } of taken) {
      if (!record) answer.removed[kind].push(id);
      else if (kind !== "zones") answer[kind].push(record);
      else {
        const { rules, ...zone } = record;
        answer.zones.push({ ...zone, updatedAt: new Date(stamp).toISOString() });
        answer.rules.push(...rules);
      }
    }
    const next = new Date(taken.at(-1)?.stamp ?? clock).toISOString();
    const more = waiting.length > taken.length;
    return { ...answer, format: SYNC_FORMAT, catalogueId, next, more };
  }

  const square = (name) => ({
    ...partInSquare(page("", Infinity), name),
    format: SYNC_FORMAT,
    edition: `${catalogueId}_${clock}`,
  });

  replace(catalogue);
  return { save, remove, replace, page, square };
}
