import { MINUTE_MS } from "@kvarter/core";
import { toast } from "@/components/toast";
import { i18n } from "@/i18n/language";
import { createState } from "@/services/app-state";
import { onWakeUp } from "@/services/wake-ups";
import { useWriteQueue } from "@/services/write-queue";
import { giveUpOldTokens } from "../account/old-tokens";
import { useToken } from "../account/store";
import { currentSession } from "../stay/store";
import { syncAccount } from "./sync";

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 2 * MINUTE_MS;
/** A session that is ended on another phone stops reminding here within a minute. */
const WHILE_PARKED_MS = 55_000;

const useSchedule = createState({ requests: 0, failuresInARow: 0, watched: false });

export function requestSync() {
  useSchedule.setState(({ requests }) => ({ requests: requests + 1 }));
}

/** For a "Try again" button: the driver is waiting, so a failure is not kept quiet. */
export function retrySync() {
  useSchedule.setState({ watched: true });
  requestSync();
}

/** Whether the latest sync failed to get through. */
export function useSyncFailed(): boolean {
  return useSchedule(({ failuresInARow }) => failuresInARow > 0);
}

/** Doubles with each failure. The random part keeps phones from all returning at once. */
function retryDelay(failures: number): number {
  return Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) * (1 - Math.random() / 4);
}

/** Syncs now and whenever there is reason to, one sync at a time, until `signal` aborts. */
export function keepInSync(signal: AbortSignal) {
  if (signal.aborted) return;
  let running = false;
  let wanted = false;
  let next: ReturnType<typeof setTimeout> | undefined;

  async function attempt() {
    clearTimeout(next);
    let wait = Infinity;
    try {
      if (useToken.getState().token) await syncAccount(signal);
      await giveUpOldTokens();
      useSchedule.setState({ failuresInARow: 0, watched: false });
    } catch {
      if (signal.aborted) return;
      const { failuresInARow, watched } = useSchedule.getState();
      if (watched) toast({ tone: "caution", title: i18n.t("account:sync.stillAway") });
      useSchedule.setState({ failuresInARow: failuresInARow + 1, watched: false });
      wait = retryDelay(failuresInARow);
    }
    if (currentSession()) wait = Math.min(wait, WHILE_PARKED_MS);
    if (wait < Infinity && !signal.aborted) next = setTimeout(run, wait);
  }

  async function run() {
    wanted = true;
    if (running) return;
    running = true;
    while (wanted && !signal.aborted) {
      wanted = false;
      await attempt();
    }
    running = false;
  }

  const subscriptions = [
    useToken.subscribe(run),
    useSchedule.subscribe((now, before) => now.requests > before.requests && run()),
    useWriteQueue.subscribe((now, before) => now.writes.length > before.writes.length && run()),
  ];
  signal.addEventListener("abort", () => {
    clearTimeout(next);
    for (const unsubscribe of subscriptions) unsubscribe();
  });
  onWakeUp(signal, run);
  void run();
}
