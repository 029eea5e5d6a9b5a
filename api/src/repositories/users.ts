import { searchTextOf } from "@kvarter/core";
import { sql } from "kysely";
import type { Db } from "../db/connect.ts";
import type { Tables } from "../db/tables.ts";

/** An editor's changes stay in the catalogue's history, under this name. */
const FORMER_EDITOR = "deleted account";

export type UserRecords = ReturnType<typeof userRecords>;

export function userRecords({ db }: { db: Db }) {
  return {
    /** If the address has an account already, returns that one untouched. */
    findOrInsert: (user: Tables["users"]) =>
      db
        .insertInto("users")
        .values(user)
        .onConflict((conflict) => conflict.column("email").doUpdateSet({ email: user.email }))
        .returningAll()
        .executeTakeFirstOrThrow(),

    findByToken: (digest: string, now: string) =>
      db
        .selectFrom("tokens")
        .innerJoin("users", "users.id", "tokens.userId")
        .selectAll("users")
        .where("tokens.digest", "=", digest)
        .where("tokens.expiresAt", ">", now)
        .executeTakeFirst(),

    exists: async (id: string) =>
      Boolean(await db.selectFrom("users").select("id").where("id", "=", id).executeTakeFirst()),

    findDeletedToken: (digest: string) =>
      db
        .selectFrom("deletedTokens")
        .select("digest")
        .where("digest", "=", digest)
        .executeTakeFirst(),

    addToken: (token: Tables["tokens"]) => db.insertInto("tokens").values(token).execute(),
    dropToken: (digest: string) => db.deleteFrom("tokens").where("digest", "=", digest).execute(),

    /** The tables with a `userId` follow by cascade. */
    erase: ({ id, email, subject }: { id: string; email: string; subject: string }) =>
      db.transaction().execute(async (transaction) => {
        await transaction
          .insertInto("deletedTokens")
          .columns(["digest", "expiresAt"])
          .expression(
            transaction
              .selectFrom("tokens")
              .select(["digest", "expiresAt"])
              .where("userId", "=", id),
          )
          .onConflict((conflict) => conflict.doNothing())
          .execute();
        await transaction.deleteFrom("users").where("id", "=", id).execute();
        await transaction.deleteFrom("staff").where("email", "=", email).execute();
        await transaction.deleteFrom("signInCodes").where("subject", "=", subject).execute();
        await transaction.deleteFrom("rateCounts").where("subject", "=", subject).execute();
        await transaction
          .updateTable("changes")
          .set({
            actor: FORMER_EDITOR,
            searchText: sql`replace("searchText", ${searchTextOf(email)}, ${FORMER_EDITOR})`,
          })
          .where("actor", "=", email)
          .execute();
      }),
  };
}
