import type { ParkingSession } from "@kvarter/core";
import type { Db } from "../db/connect.ts";
import type { Tables } from "../db/tables.ts";

function toRow({ state, ...session }: ParkingSession): Tables["sessions"] {
  return {
    ...session,
    ended: Number(state === "ended"),
    remindAtMoveBy: Number(session.remindAtMoveBy),
    followsRules: Number(session.followsRules),
    sign: session.sign && JSON.stringify(session.sign),
    terms: JSON.stringify(session.terms),
  };
}

/** "Expired" is never stored: it follows from the clock. */
function fromRow({ ended, ...row }: Tables["sessions"]): ParkingSession {
  return {
    ...row,
    state: ended ? "ended" : "active",
    remindAtMoveBy: Boolean(row.remindAtMoveBy),
    followsRules: Boolean(row.followsRules),
    sign: JSON.parse(row.sign ?? "null"),
    terms: JSON.parse(row.terms ?? "[]"),
  };
}

export function sessionsOf(db: Db, userId: string) {
  const mine = () => db.selectFrom("sessions").selectAll().where("userId", "=", userId);
  const read = async (query: ReturnType<typeof mine>) => (await query.execute()).map(fromRow);
  return {
    latest: (count: number) =>
      read(mine().orderBy("ended").orderBy("createdAt", "desc").orderBy("id").limit(count)),
    find: async (id: string) => (await read(mine().where("id", "=", id)))[0],
    findOpen: async () => (await read(mine().where("ended", "=", 0)))[0],
    findNewer: async (createdAt: string) =>
      (await read(mine().where("createdAt", ">", createdAt).limit(1)))[0],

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
