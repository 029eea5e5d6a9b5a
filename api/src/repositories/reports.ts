import type { Report, ReportOutcome, ReportQuery, StaffReport } from "@kvarter/core";
import type { Db } from "../db/connect.ts";
import { pageOf } from "./catalogue/search.ts";

/** The sender is not among these, and no query here reads any other column. */
const SHOWN = ["content", "state", "zoneId", "changeId"] as const;

const OPEN: ReportOutcome = { state: "open", zoneId: null, changeId: null };

function unpacked({ content, ...outcome }: ReportOutcome & { content: string }): StaffReport {
  return { ...JSON.parse(content), ...outcome };
}

/** One driver's reports. */
export function reportsOf(db: Db, userId: string) {
  const own = db.selectFrom("reports").select("receivedAt").where("userId", "=", userId);
  return {
    has: async (id: string) => Boolean(await own.where("id", "=", id).executeTakeFirst()),

    /** When the `nth` latest came, if there are so many. */
    receivedAtOfLatest: async (nth: number) =>
      (
        await own
          .orderBy("receivedAt", "desc")
          .limit(1)
          .offset(nth - 1)
          .executeTakeFirst()
      )?.receivedAt,

    insert: (report: Report, receivedAt: string) =>
      db
        .insertInto("reports")
        .values({
          id: report.id,
          userId,
          receivedAt,
          content: JSON.stringify(report),
          ...OPEN,
        })
        .onConflict((conflict) => conflict.doNothing())
        .execute(),
  };
}

export const reopenReportsSettledBy = (db: Db, changeId: number) =>
  db.updateTable("reports").set(OPEN).where("changeId", "=", changeId).execute();

export type ReportInbox = ReturnType<typeof reportInbox>;

/** Everyone's reports, as staff may see them. */
export function reportInbox({ db }: { db: Db }) {
  return {
    async list({ state, ...paging }: ReportQuery) {
      const newestFirst = db
        .selectFrom("reports")
        .select(SHOWN)
        .$if(state !== undefined, (query) => query.where("state", "=", state!))
        .orderBy("receivedAt", "desc")
        .orderBy("id");
      const page = await pageOf(newestFirst, paging);
      return { ...page, rows: page.rows.map(unpacked) };
    },

    async find(id: string) {
      const row = await db
        .selectFrom("reports")
        .select(SHOWN)
        .where("id", "=", id)
        .executeTakeFirst();
      return row && unpacked(row);
    },

    setOutcome: (id: string, outcome: ReportOutcome) =>
      db.updateTable("reports").set(outcome).where("id", "=", id).execute(),
  };
}
