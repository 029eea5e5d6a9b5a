import type { Db } from "../db/connect.ts";

export type RateCounts = ReturnType<typeof rateCounts>;

export function rateCounts({ db }: { db: Db }) {
  return {
    /** Counts one use in a single statement. A window that is over starts again at `expiresAt`. */
    countOne: (window: { subject: string; allowance: string; expiresAt: string }, now: string) =>
      db
        .insertInto("rateCounts")
        .values({ ...window, used: 1 })
        .onConflict((conflict) =>
          conflict.columns(["subject", "allowance"]).doUpdateSet((row) => {
            const whenRunning = row.case().when("rateCounts.expiresAt", ">", now);
            return {
              used: whenRunning
                .then(row("rateCounts.used", "+", 1))
                .else(1)
                .end(),
              expiresAt: whenRunning
                .then(row.ref("rateCounts.expiresAt"))
                .else(window.expiresAt)
                .end(),
            };
          }),
        )
        .returning(["used", "expiresAt"])
        .executeTakeFirstOrThrow(),

    giveOneBack: ({ subject, allowance }: { subject: string; allowance: string }) =>
      db
        .updateTable("rateCounts")
        .set((row) => ({ used: row("used", "-", 1) }))
        .where((where) => where.and({ subject, allowance }))
        .execute(),

    forget: (subject: string) =>
      db.deleteFrom("rateCounts").where("subject", "=", subject).execute(),
  };
}
