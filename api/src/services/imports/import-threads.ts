import { once } from "node:events";
import path from "node:path";
import { Worker } from "node:worker_threads";
import { Semaphore } from "es-toolkit/promise";
import { Refusal } from "../../errors.ts";
import type { Settings } from "../../settings.ts";
import type { JOBS } from "./import-jobs.ts";

type Jobs = typeof JOBS;
type ResultOf<Job extends keyof Jobs> = Awaited<ReturnType<Jobs[Job]>>;

export interface JobOrder {
  settings: Settings;
  job: keyof Jobs;
  input: unknown;
}

export type JobOutcome = { result: unknown } | { refusal: ConstructorParameters<typeof Refusal> };

/** The same extension as this file: TypeScript in a checkout, and JavaScript in a release. */
const WORKER_FILE = path.join(
  import.meta.dirname,
  `import-worker${path.extname(import.meta.filename)}`,
);

/** Each holds a whole file in memory. */
const MOST_THREADS = 2;

/** Runs each job in a thread with its own database connection, so that requests go on meanwhile. */
export class ImportThreads {
  readonly #settings: Settings;
  readonly #turns = new Semaphore(MOST_THREADS);
  readonly #closing = new AbortController();

  constructor({ settings }: { settings: Settings }) {
    this.#settings = settings;
  }

  async run<Job extends keyof Jobs>(
    job: Job,
    input?: Parameters<Jobs[Job]>[1],
  ): Promise<ResultOf<Job>> {
    await this.#turns.acquire();
    const order: JobOrder = { settings: this.#settings, job, input };
    const outcome = await this.#inThread(order).finally(() => this.#turns.release());
    if ("refusal" in outcome) throw new Refusal(...outcome.refusal);
    return outcome.result as ResultOf<Job>;
  }

  /** An import that is stopped is rolled back. */
  stop() {
    this.#closing.abort();
  }

  async #inThread(workerData: JobOrder): Promise<JobOutcome> {
    const worker = new Worker(WORKER_FILE, { workerData });
    try {
      const [outcome] = await once(worker, "message", { signal: this.#closing.signal });
      return outcome;
    } finally {
      await worker.terminate();
    }
  }
}
