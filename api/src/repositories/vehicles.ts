import type { Vehicle } from "@kvarter/core";
import type { Db } from "../db/connect.ts";

export function vehiclesOf(db: Db, userId: string) {
  const mine = () => db.selectFrom("vehicles").selectAll().where("userId", "=", userId);
  return {
    list: () => mine().orderBy("createdAt").orderBy("id").execute(),
    find: (id: string) => mine().where("id", "=", id).executeTakeFirst(),

    insert: (vehicle: Omit<Vehicle, "userId">) =>
      db
        .insertInto("vehicles")
        .values({ ...vehicle, userId })
        .returningAll()
        .executeTakeFirstOrThrow(),

    replace: (vehicle: Vehicle) =>
      db
        .updateTable("vehicles")
        .set(vehicle)
        .where((where) => where.and({ id: vehicle.id, userId }))
        .returningAll()
        .executeTakeFirstOrThrow(),

    remove: (id: string) =>
      db
        .deleteFrom("vehicles")
        .where((where) => where.and({ id, userId }))
        .execute(),
  };
}
