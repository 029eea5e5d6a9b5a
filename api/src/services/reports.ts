import { DAY_MS, type Instant, type Report, type ReportOutcome } from "@kvarter/core";
import { Refusal, rateRefusal } from "../errors.ts";
import type { DriverRecords } from "../repositories/driver-records.ts";
import type { ReportInbox } from "../repositories/reports.ts";

const REPORTS_A_DAY = 20;

interface Needs {
  driverRecords: DriverRecords;
  reportInbox: ReportInbox;
  now(): Instant;
}

/** A report never touches the catalogue. Only an editor's own save does. */
export function reports({ driverRecords, reportInbox, now }: Needs) {
  async function read(id: string) {
    const report = await reportInbox.find(id);
    if (!report) throw new Refusal("not_found", "There is no such report.");
    return report;
  }

  return {
    /** One that comes again changes nothing, and is not counted. */
    receive: (userId: string, report: Report) =>
      driverRecords.change(userId, async (own) => {
        if (await own.reports.has(report.id)) return;
        const oldest = await own.reports.receivedAtOfLatest(REPORTS_A_DAY);
        const waitMs = oldest ? Date.parse(oldest) + DAY_MS - now() : 0;
        if (waitMs > 0) {
          throw rateRefusal(`An account can send ${REPORTS_A_DAY} reports in a day.`, waitMs);
        }
        const receivedAt = new Date(now()).toISOString();
        const seenAt = Date.parse(report.seenAt) < now() ? report.seenAt : receivedAt;
        await own.reports.insert({ ...report, seenAt }, receivedAt);
      }),

    list: reportInbox.list,
    read,

    async settle(id: string, outcome: ReportOutcome) {
      await reportInbox.setOutcome(id, outcome);
      return read(id);
    },
  };
}
