import { setImmediate as letOthersRun } from "node:timers/promises";
import type { ChangeEffect, RecordRef, RecordType, Undoable } from "@kvarter/core";
import { Mutex } from "es-toolkit/promise";
import type { ChangeRow, RecordState, Stamp } from "../../db/catalogue-tables.ts";
import type { Db } from "../../db/connect.ts";
import { saveChange, saveItems } from "../../repositories/catalogue/changes.ts";
import { advanceHead } from "../../repositories/catalogue/head.ts";
import { updateListings } from "../../repositories/catalogue/listing-rows.ts";
import { saveRecords, type Content } from "../../repositories/catalogue/records.ts";

export const NEVER_STORED: RecordState = { body: null, origin: null, staffFields: "" };

/** A record's next state. Null content removes it. */
export interface Revision extends Omit<RecordState, "body"> {
  id: string;
  before: RecordState;
  content: Content | null;
}

type Heading = Pick<ChangeRow, "actor" | "action"> & Partial<Pick<ChangeRow, "origin" | "undoes">>;

const stateOf = ({ body, origin, staffFields }: RecordState) => ({ body, origin, staffFields });

export function effectOf({ before, content }: Revision): ChangeEffect {
  if (!content) return "removed";
  return before.body ? "changed" : "added";
}

/** One step of the history while it is being written. */
export class OpenChange {
  readonly trx: Db;
  readonly stamp: Stamp;
  readonly counts = { added: 0, changed: 0, removed: 0 };
  subject: RecordRef | null = null;
  private position = 0;

  constructor(trx: Db, stamp: Stamp) {
    this.trx = trx;
    this.stamp = stamp;
  }

  /** At most one batch at a time, and each record only once in a change. */
  async save(type: RecordType, revisions: Revision[]) {
    if (revisions.length === 0) return;
    const { trx, stamp } = this;
    const rows = [];
    const items = [];
    for (const revision of revisions) {
      const { id, before, content, origin, staffFields } = revision;
      const { name } = content ?? (JSON.parse(before.body!) as Content);
      const effect = effectOf(revision);
      const position = this.position++;
      const body = content && JSON.stringify(content);
      rows.push({ type, id, stamp, position, origin, staffFields, body });
      items.push({ changeId: stamp, position, type, id, name, effect, ...stateOf(before) });
      this.counts[effect]++;
      this.subject ??= { type, id, name };
    }
    await saveRecords(trx, rows);
    await saveItems(trx, items);
    await updateListings(
      trx,
      rows,
      revisions.map((revision) => revision.content),
    );
    await letOthersRun();
  }
}

/** Rolls the head back, so that a write which changed nothing leaves no trace. */
const NOTHING_TO_COMMIT = new Error("Nothing to commit.");

export type Journal = ReturnType<typeof journal>;

/** The only way to write to the catalogue: stamped, recorded for undoing, and all or nothing. */
export function journal({ db, now }: { db: Db; now: () => number }) {
  async function write<Result>(heading: Heading, work: (change: OpenChange) => Promise<Result>) {
    let written: (Result & Undoable) | undefined;
    await db
      .transaction()
      .execute(async (trx) => {
        const change = new OpenChange(trx, await advanceHead(trx, now()));
        const result = await work(change);
        const { stamp, subject, counts } = change;
        written = { ...result, changeId: subject && stamp };
        if (!subject) throw NOTHING_TO_COMMIT;
        await saveChange(trx, { id: stamp, ...heading, ...counts }, subject);
      })
      .catch((error: unknown) => {
        if (error !== NOTHING_TO_COMMIT) throw error;
      });
    return written!;
  }

  // Editors wait here and not in PostgreSQL, where each would hold a connection that drivers need.
  const turn = new Mutex();
  return {
    async record<Result extends object>(
      heading: Heading,
      work: (change: OpenChange) => Promise<Result>,
    ) {
      await turn.acquire();
      return write(heading, work).finally(() => turn.release());
    },
  };
}
