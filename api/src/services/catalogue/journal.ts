import { setImmediate as letOthersRun } from "node:timers/promises";
import type { ChangeEffect, ChangeSubject, RecordType, Undoable } from "@kvarter/core";
import { Mutex } from "es-toolkit/promise";
import type { ChangeItemRow, ChangeRow, RecordState, Stamp } from "../../db/catalogue-tables.ts";
import { inSnapshot, runCompiled, type Db, type Statement } from "../../db/connect.ts";
import { PackedList } from "../../packed-list.ts";
import { savingLayer } from "../../repositories/backdrop-layers.ts";
import { saveChange, savingItems } from "../../repositories/catalogue/changes.ts";
import { advanceHead, headStamp, moveHead } from "../../repositories/catalogue/head.ts";
import { updatingListings } from "../../repositories/catalogue/listing-rows.ts";
import { savingRecords, type Content } from "../../repositories/catalogue/records.ts";

export const NEVER_STORED: RecordState = { body: null, origin: null, staffFields: "" };

/** A record's next state. Null content removes it. */
export interface Revision extends Omit<RecordState, "body"> {
  id: string;
  before: RecordState;
  content: Content | null;
  /** For a record that has content neither before nor after, as when it was deleted on another server. */
  name?: string;
}

type Heading = Pick<ChangeRow, "actor" | "action"> & Partial<Pick<ChangeRow, "origin" | "undoes">>;
type Work<Result> = (change: OpenChange) => Promise<Result>;

export function effectOf(before: unknown, after: unknown): ChangeEffect {
  if (!after) return "removed";
  return before ? "changed" : "added";
}

/** One step of the history while it is being written. */
export class OpenChange {
  readonly trx: Db;
  readonly stamp: Stamp;
  readonly counts = { added: 0, changed: 0, removed: 0 };
  subject: ChangeSubject | null = null;
  private position = 0;
  private readonly run: (statement: Statement) => unknown;

  constructor(trx: Db, stamp: Stamp, run: OpenChange["run"]) {
    this.trx = trx;
    this.stamp = stamp;
    this.run = run;
  }

  /** At most one batch at a time, and each record only once in a change. */
  async save(type: RecordType, revisions: Revision[]) {
    if (revisions.length === 0) return;
    const { trx, stamp } = this;
    const rows = [];
    const items = [];
    for (const revision of revisions) {
      const { id, before, content, origin, staffFields } = revision;
      const name = content?.name ?? revision.name ?? JSON.parse(before.body!).name;
      const item = this.nextItem({ type, id, name }, before, content);
      const body = content && JSON.stringify(content);
      rows.push({ type, id, stamp, position: item.position, origin, staffFields, body });
      items.push(item);
    }
    const contents = revisions.map((revision) => revision.content);
    await this.run(savingRecords(trx, rows));
    await this.run(savingItems(trx, items));
    for (const statement of await updatingListings(trx, rows, contents)) await this.run(statement);
    await letOthersRun();
  }

  /** Replaces a layer of the backdrop. Null is no layer. */
  async saveLayer(name: string, body: string | null, geojson: string | null) {
    const subject = { type: "backdrop", id: name, name } as const;
    await this.run(savingLayer(this.trx, name, geojson));
    await this.run(
      savingItems(this.trx, [this.nextItem(subject, { ...NEVER_STORED, body }, geojson)]),
    );
  }

  private nextItem(subject: ChangeSubject, before: RecordState, after: unknown): ChangeItemRow {
    const { body, origin, staffFields } = before;
    const effect = effectOf(body, after);
    this.counts[effect]++;
    this.subject ??= subject;
    const position = this.position++;
    return { changeId: this.stamp, position, ...subject, effect, body, origin, staffFields };
  }
}

/** Rolls the head back, so that a write which changed nothing leaves no trace. */
const NOTHING_TO_COMMIT = new Error("Nothing to commit.");

/** How often a long change is prepared anew, before it is made with everyone else waiting. */
const PREPARATIONS = 2;

const close = (trx: Db, heading: Heading, { stamp, subject, counts }: OpenChange) =>
  saveChange(trx, { id: stamp, ...heading, ...counts }, subject!);

export type Journal = ReturnType<typeof journal>;

/** The only way to write to the catalogue: stamped, recorded for undoing, and all or nothing. */
export function journal({ db, now }: { db: Db; now: () => number }) {
  // Editors wait here and not in PostgreSQL, where each would hold a connection that drivers need.
  const turn = new Mutex();
  async function inTurn<Result>(work: (trx: Db) => Promise<Result>) {
    await turn.acquire();
    return db
      .transaction()
      .execute(work)
      .finally(() => turn.release());
  }

  async function record<Result extends object>(heading: Heading, work: Work<Result>) {
    let written: (Result & Undoable) | undefined;
    await inTurn(async (trx) => {
      const change = new OpenChange(trx, await advanceHead(trx, now()), (it) => it.execute());
      written = { ...(await work(change)), changeId: change.subject && change.stamp };
      if (!change.subject) throw NOTHING_TO_COMMIT;
      await close(trx, heading, change);
    }).catch((error: unknown) => {
      if (error !== NOTHING_TO_COMMIT) throw error;
    });
    return written!;
  }

  /** Null if someone else wrote to the catalogue meanwhile. */
  async function prepareAndWrite<Result>(heading: Heading, work: Work<Result>) {
    const statements = new PackedList<[sql: string, parameters: unknown[]]>(1);
    function prepare(statement: Statement) {
      const { sql, parameters } = statement.compile();
      statements.push([sql, [...parameters]]);
    }
    const { seen, change, result } = await inSnapshot(db, async (snapshot) => {
      const seen = await headStamp(snapshot);
      const stamp = Math.max(now(), seen + 1);
      const change = new OpenChange(snapshot, stamp, prepare);
      return { seen, change, result: await work(change) };
    });
    if (!change.subject) return { ...result, changeId: null };
    return inTurn(async (trx) => {
      if (!(await moveHead(trx, seen, change.stamp))) return null;
      for (const it of statements.values()) await runCompiled(trx, ...it);
      await close(trx, heading, change);
      return { ...result, changeId: change.stamp };
    });
  }

  return {
    record,

    /**
     * For long work. SQLite has one lock for all writers, drivers too, so the statements are made
     * ready before it is taken. `work` may run more than once, and does not see what it has saved.
     */
    async recordPrepared<Result extends object>(
      heading: Heading,
      work: Work<Result>,
    ): Promise<Result & Undoable> {
      for (let attempt = 0; attempt < PREPARATIONS; attempt++) {
        const written = await prepareAndWrite(heading, work);
        if (written) return written;
      }
      return record(heading, work);
    },
  };
}
