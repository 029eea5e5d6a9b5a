import { SYNC_FORMAT, wallClock, type SyncPage } from "@kvarter/core";
import type { RecordRow, Stamp } from "../../db/catalogue-tables.ts";
import { inSnapshot, type Db } from "../../db/connect.ts";
import { hasChange, headReader } from "../../repositories/catalogue/head.ts";
import { operatorsAfter, recordsAfter } from "../../repositories/catalogue/records.ts";
import { packedAnswers } from "./packed-answers.ts";
import { BEGINNING, WHOLE_WRITE, cursorText, type SyncCursor } from "./sync-cursor.ts";
import { inFormat1 } from "./sync-format-1.ts";
import { squareReader } from "./sync-square.ts";
import { unpack } from "./unpack.ts";

/** A phone parses and stores a page in one go, so pages are kept small in both respects. */
const PAGE_ROWS = 1000;
const PAGE_CHARACTERS = 1_000_000;

const endOf = (stamp: Stamp) => ({ stamp, position: WHOLE_WRITE });

function firstPageOf(rows: RecordRow[]): RecordRow[] {
  let characters = 0;
  return rows.slice(0, PAGE_ROWS).filter(({ body }) => {
    const fits = characters < PAGE_CHARACTERS;
    characters += body?.length ?? 0;
    return fits;
  });
}

/** The catalogue as phones fetch it. */
export function syncFeed({ db, now }: { db: Db; now: () => number }) {
  const readHead = headReader(db);
  const readSquare = squareReader();
  const answerTo = packedAnswers(async () => (await readHead()).edition);

  async function pageAfter(since: SyncCursor, headStamp: Stamp) {
    const found = await recordsAfter(db, since, PAGE_ROWS + 1);
    const rows = firstPageOf(found);
    const last = rows.at(-1) ?? BEGINNING;
    const more = rows.length < found.length;
    // An operator that was written after its zones must not reach the phone after them.
    if (more) rows.push(...(await operatorsAfter(db, last)));
    // Read after the rows, so that none of them is of a later change.
    const { latest } = await readHead();
    const next = cursorText(more ? last : endOf(Math.max(headStamp, last.stamp)), latest);
    return { ...unpack(rows), next, more };
  }

  async function changesSince(since: SyncCursor): Promise<SyncPage> {
    const { catalogueId, stamp } = await readHead();
    const page = await pageAfter(since, stamp);
    // To a phone that has seen a change which is gone, this is another catalogue.
    const suffix = (await hasChange(db, since.seen)) ? "" : "-wound-back";
    return { format: SYNC_FORMAT, catalogueId: catalogueId + suffix, ...page };
  }

  return {
    page(format: number, since = BEGINNING) {
      if (format > 1) return answerTo([since], () => changesSince(since));
      const today = wallClock(now()).day;
      return answerTo([since, today], async () => inFormat1(await changesSince(since), today));
    },

    square: (square: string) =>
      answerTo([square], () => inSnapshot(db, (snapshot) => readSquare(snapshot, square))),
  };
}
