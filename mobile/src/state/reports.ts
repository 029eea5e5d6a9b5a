import type { Report } from "@kvarter/core";
import type { ReportSubject } from "@/navigation/routes";
import { newId } from "@/services/new-id";
import { services } from "@/services/services";
import { queueWrite, recordIdOf, useWriteQueue, type Write } from "@/services/write-queue";
import { useSyncFailed } from "./sync/schedule";

/** Returns the report's id. */
export function sendReport({ spot, carParkId = null, pole = null }: ReportSubject, words: string) {
  const { lat, lng, accuracyMeters = null } = spot;
  const seenAt = new Date(services().clock.now()).toISOString();
  const body: Report = {
    id: newId(),
    lat,
    lng,
    accuracyMeters,
    carParkId,
    seenAt,
    pole,
    words: words.trim(),
  };
  queueWrite({ method: "POST", path: "/reports", body, canWait: true });
  return body.id;
}

export function useReportProgress(id: string) {
  const outOfReach = useSyncFailed();
  const isIt = (write: Write | null) => write !== null && recordIdOf(write) === id;
  return useWriteQueue(({ writes, postponed, refused }) => {
    if (writes.some(isIt)) return outOfReach ? "offline" : "sending";
    if (postponed.some(isIt)) return "postponed";
    return isIt(refused) ? "refused" : "sent";
  });
}
