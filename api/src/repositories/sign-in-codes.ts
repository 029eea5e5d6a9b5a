import type { Db } from "../db/connect.ts";
import type { Tables } from "../db/tables.ts";

export type CodeRecords = ReturnType<typeof codeRecords>;

/** Each step is one statement, so simultaneous guesses cannot share a try or a code. */
export function codeRecords({ db }: { db: Db }) {
  return {
    replace: (code: Tables["signInCodes"]) =>
      db
        .insertInto("signInCodes")
        .values(code)
        .onConflict((conflict) => conflict.column("subject").doUpdateSet(code))
        .execute(),

    spendTry: (subject: string, now: string) =>
      db
        .updateTable("signInCodes")
        .set((row) => ({ triesLeft: row("triesLeft", "-", 1) }))
        .where("subject", "=", subject)
        .where("triesLeft", ">", 0)
        .where("expiresAt", ">", now)
        .returning("triesLeft")
        .executeTakeFirst(),

    /** True for exactly one caller with the right digest. */
    async redeem(subject: string, digest: string) {
      const { numDeletedRows } = await db
        .deleteFrom("signInCodes")
        .where((where) => where.and({ subject, digest }))
        .executeTakeFirst();
      return Boolean(numDeletedRows);
    },
  };
}
