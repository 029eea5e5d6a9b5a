import type { Db } from "../db/connect.ts";

export type StaffRecords = ReturnType<typeof staffRecords>;

/** Who may edit the catalogue. `add` and `remove` return whether they changed anything. */
export function staffRecords({ db }: { db: Db }) {
  const addresses = db.selectFrom("staff").select("email");
  return {
    list: async () => (await addresses.orderBy("email").execute()).map(({ email }) => email),

    has: async (email: string) =>
      Boolean(await addresses.where("email", "=", email).executeTakeFirst()),

    async add(email: string) {
      const added = await db
        .insertInto("staff")
        .values({ email })
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirst();
      return Boolean(added.numInsertedOrUpdatedRows);
    },

    async remove(email: string) {
      const removed = await db.deleteFrom("staff").where("email", "=", email).executeTakeFirst();
      return Boolean(removed.numDeletedRows);
    },
  };
}
