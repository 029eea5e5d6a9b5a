import { chunk } from "es-toolkit/array";
import { BATCH_ROWS, type Db } from "../../db/connect.ts";
import type { Borders } from "../../municipalities/borders.ts";
import { idsOf } from "../../repositories/catalogue/listings.ts";
import { findRecords, type Content } from "../../repositories/catalogue/records.ts";
import type { ImportTally } from "./import-tally.ts";
import type { OpenChange, Revision } from "./journal.ts";

/** Gives the stored places their municipality. That is nobody's edit, so staff's fields stay. */
export async function locatePlaces(
  db: Db,
  borders: Borders,
  tally: ImportTally,
  change?: OpenChange,
) {
  for (const type of ["zone", "carPark"] as const) {
    for (const ids of chunk(await idsOf(db, type), BATCH_ROWS)) {
      const revisions: Revision[] = [];
      for (const row of (await findRecords(db, type, ids)).values()) {
        const before: Content = JSON.parse(row.body!);
        const after = borders.locate(before);
        if (after === before) continue;
        const { id, origin, staffFields } = row;
        tally.note("changed", { type, id, name: after.name }, { before, after });
        revisions.push({ id, before: row, content: after, origin, staffFields });
      }
      await change?.save(type, revisions);
    }
  }
}
