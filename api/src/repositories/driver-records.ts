import type { Db } from "../db/connect.ts";
import type { Tables } from "../db/tables.ts";
import { Refusal, deletedAccountRefusal } from "../errors.ts";
import { reportsOf } from "./reports.ts";
import { sessionsOf } from "./sessions.ts";
import { vehiclesOf } from "./vehicles.ts";

export type DriverRecords = ReturnType<typeof driverRecords>;
export type OwnRecords = ReturnType<typeof recordsOf>;

/** The only way to vehicles and sessions. Every query is bound to one user before it is run. */
export function driverRecords({ db }: { db: Db }) {
  return {
    of: (userId: string) => recordsOf(db, userId),

    /** One transaction, in turn with all other changes to that user's records in any process. */
    change<Result>(
      userId: string,
      work: (own: OwnRecords, account: Tables["users"]) => Promise<Result>,
    ) {
      return db.transaction().execute(async (transaction) => {
        const own = recordsOf(transaction, userId);
        // Writing the user's row is a lock that both databases understand.
        return work(own, await own.amendAccount({ id: userId }));
      });
    },
  };
}

function recordsOf(db: Db, userId: string) {
  return {
    vehicles: vehiclesOf(db, userId),
    sessions: sessionsOf(db, userId),
    reports: reportsOf(db, userId),

    takeId: (id: string) =>
      db
        .insertInto("takenIds")
        .values({ id, userId })
        .onConflict((conflict) => conflict.doNothing())
        .returning("id")
        .executeTakeFirstOrThrow(() => new Refusal("conflict", "That id has been used before.")),

    /** Resolves with nothing if another account has it. */
    claimPurchase: (id: string) =>
      db
        .insertInto("purchases")
        .values({ id, userId })
        .onConflict((conflict) =>
          conflict.column("id").doUpdateSet({ userId }).where("purchases.userId", "=", userId),
        )
        .returning("id")
        .executeTakeFirst(),

    amendAccount: (fields: Partial<Tables["users"]>) =>
      db
        .updateTable("users")
        .set(fields)
        .where("id", "=", userId)
        .returningAll()
        .executeTakeFirstOrThrow(deletedAccountRefusal),
  };
}
