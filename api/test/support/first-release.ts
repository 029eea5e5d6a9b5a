// `fixtures/release-1.sqlite` and `release-1.backup` hold the same rows, in every table. The first
// release (6169d22) wrote them on 2027-01-04, through its importers and routes. Never remake them:
// add a migration. The files were made up, with the shapes of `test/support/publisher-files.ts`.
//
// copenhagen-zones  cph-1 Rød, cph-2 and cph-3 Blå, cph-4 Gul, cph-5 Havnestad (3 hours) and
//                   cph-6 Grøn, as `square(spot(0))` to `square(spot(5))`
// copenhagen-kerbs  cph-kerb-1 (1 hour), cph-kerb-2 (electric), cph-kerb-3 ("juli undtaget", unread)
// frederiksberg     frb-1 at `spot(6)`
// aarhus            Rød, Gul and Blå at 56.15, 56.16 and 56.17 north, 10.2 east
// vejle, geojson    A lot in Vejle, and two zones of Odense's own file
// Car parks         cph-park-1, osm-way-1 and osm-node-2 at `spot(7)` to `spot(9)`, and a sheet of
//                   two in Aalborg, one with the id 1
// Backdrop          One park
// Staff then        raised cph-3's day price from 26 to 31, renamed cph-4, deleted cph-6, renamed
//                   cph-5 and undid that, and drew own-lot at `spot(10)`
// Accounts          Two staff. A subscriber with two vehicles, a deleted one, an ended session and
//                   an open one. A driver on trial. A sign-in code that is still waiting
import { copyFileSync } from "node:fs";
import path from "node:path";
import { Migrator } from "kysely";
import { databasesLike, unusedDatabase } from "../../../test/support/databases.ts";
import { batchesOf, verifiedHeading } from "../../src/db/backup-file.ts";
import { MIGRATIONS } from "../../src/db/migrations/index.ts";

const fixture = (name) => path.join(import.meta.dirname, "../fixtures", name);

export const FIRST_RELEASE = {
  backup: fixture("release-1.backup"),
  /** Just after the last write. */
  now: () => Date.parse("2027-01-04T09:30:00Z"),
  /** These open nothing but the fixtures. */
  tokens: {
    editor: "HSsLUDUl3zHBi1eWnpyShheWN-B4j-XFi9JhFXS3yGk",
    subscriber: "7c1fAqHvbsJLXBN9o8uERGYGLZ_ga6qnk-PGREhcGlo",
    onTrial: "UctYP6VnvNeFK9x2P4ysJdjBAiVxbW_kusD9Skvd3Zo",
  },
};

const rebuiltFromBackup = databasesLike(async (db) => {
  const { migrations, stamp } = await verifiedHeading(FIRST_RELEASE.backup);
  const provider = { getMigrations: async () => MIGRATIONS };
  await new Migrator({ db, provider }).migrateTo(migrations.at(-1));
  await db.updateTable("catalogueHead").set({ stamp }).execute();
  for await (const { table, rows } of batchesOf(FIRST_RELEASE.backup)) {
    await db.insertInto(table).values(rows).execute();
  }
});

/** The environment variables that name a database as the first release left it, not yet migrated. */
export async function firstReleaseDatabase(engine) {
  if (engine !== "SQLite") return rebuiltFromBackup(engine);
  const env = await unusedDatabase();
  copyFileSync(fixture("release-1.sqlite"), path.join(env.KVARTER_HOME, "kvarter.db"));
  return env;
}
