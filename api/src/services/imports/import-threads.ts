import { addAbortListener, once } from "node:events";
import { Semaphore } from "es-toolkit/promise";
import { Refusal } from "../../errors.ts";
import { tooMuch } from "../../importers/refusals.ts";
import type { Settings } from "../../settings.ts";
import type { JOBS } from "./import-jobs.ts";
import { withWarmThread } from "./warm-threads.ts";

type Jobs = typeof JOBS;
type ResultOf<Job extends keyof Jobs> = Awaited<ReturnType<Jobs[Job]>>;

export interface JobRequest {
  settings: Settings;
  job: keyof Jobs;
  input: unknown;
}

export type JobOutcome = { result: unknown } | { refusal: ConstructorParameters<typeof Refusal> };

/** Each holds a whole file in memory. */
const MOST_THREADS = 2;

function inThread(request: JobRequest, closing: AbortSignal, cancelled?: AbortSignal) {
  return withWarmThread(async (thread): Promise<JobOutcome> => {
    closing.throwIfAborted();
    thread.postMessage(request);
    const relay = cancelled && addAbortListener(cancelled, () => thread.postMessage("cancel"));
    try {
      const [outcome] = await once(thread, "message", { signal: closing });
      return outcome;
    } catch (error) {
      throw (error as NodeJS.ErrnoException).code === "ERR_WORKER_OUT_OF_MEMORY"
        ? tooMuch()
        : error;
    } finally {
      // Or a caller who hangs up later would cancel the thread's next job.
      relay?.[Symbol.dispose]();
    }
  });
}

export interface ImportThreads {
  /** `cancelled` stops a download. An import that has its data runs to the end. */
  run<Job extends keyof Jobs>(
    job: Job,
    input?: Parameters<Jobs[Job]>[1],
    cancelled?: AbortSignal,
  ): Promise<ResultOf<Job>>;
  /** An import that is stopped is rolled back. */
  stop(): void;
}

/** Runs each job in a thread with its own database connection, so that requests go on meanwhile. */
export function importThreads({ settings }: { settings: Settings }): ImportThreads {
  const turns = new Semaphore(MOST_THREADS);
  const closing = new AbortController();
  return {
    async run<Job extends keyof Jobs>(
      job: Job,
      input: unknown,
      cancelled?: AbortSignal,
    ): Promise<ResultOf<Job>> {
      await turns.acquire();
      const outcome = await inThread({ settings, job, input }, closing.signal, cancelled).finally(
        () => turns.release(),
      );
      if ("refusal" in outcome) throw new Refusal(...outcome.refusal);
      return outcome.result as ResultOf<Job>;
    },
    stop: () => closing.abort(),
  };
}
