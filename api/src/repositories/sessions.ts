import type { ParkingSession } from "@kvarter/core";
import type { Db } from "../db/connect.ts";
import type { Tables } from "../db/tables.ts";

function toRow({ state, remindAtMoveBy, ...rest }: ParkingSession): Tables["sessions"] {
  return { ...rest, ended: Number(state === "ended"), remindAtMoveBy: Number(remindAtMoveBy) };
}

/** "Expired" is never stored: it follows from the clock. */
function fromRow({ ended, remindAtMoveBy, ...rest }: Tables["sessions"]): ParkingSession {
  return { ...rest, state: ended ? "ended" : "active", remindAtMoveBy: Boolean(remindAtMoveBy) };
}

export function sessionsOf(db: Db, userId: string) {
  const mine = () => db.selectFrom("sessions").selectAll().where("userId", "=", userId);
  const read = async (query: ReturnType<typeof mine>) => (await query.execute()).map(fromRow);
  return {
    latest: (count: number) =>
      read(mine().orderBy("ended").orderBy("createdAt", "desc").orderBy("id").limit(count)),
    find: async (id: string) => (await read(mine().where("id", "=", id)))[0],
    findOpen: async () => (await read(mine().where("ended", "=", 0)))[0],

    insert: (session: ParkingSession) =>
      db
        .insertInto("sessions")
        .values({ ...toRow(session), userId })
        .execute(),

    replace: (session: ParkingSession) =>
      db
        .updateTable("sessions")
        .set(toRow(session))
        .where((where) => where.and({ id: session.id, userId }))
        .execute(),

    remove: (id: string) =>
      db
        .deleteFrom("sessions")
        .where((where) => where.and({ id, userId }))
        .execute(),
  };
}
