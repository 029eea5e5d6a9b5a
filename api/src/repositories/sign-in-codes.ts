import type { Db } from "../db/connect.ts";
import type { Tables } from "../db/tables.ts";

export type CodeRecords = ReturnType<typeof codeRecords>;

export function codeRecords({ db }: { db: Db }) {
  return {
    replace: (code: Tables["signInCodes"]) =>
      db
        .insertInto("signInCodes")
        .values(code)
        .onConflict((conflict) => conflict.column("subject").doUpdateSet(code))
        .execute(),

    live: (subject: string, now: string) =>
      db
        .selectFrom("signInCodes")
        .selectAll()
        .where("subject", "=", subject)
        .where("expiresAt", ">", now)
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
