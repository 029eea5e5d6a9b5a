// Loading is most of a small job's time, and a review is soon followed by another job. So a thread
// stays for a while. It keeps no settings or connection between jobs, and does not hold up an exit.
import path from "node:path";
import { Worker } from "node:worker_threads";
import { MINUTE_MS } from "@kvarter/core";

/** The same extension as this file: TypeScript in a checkout, and JavaScript in a release. */
const WORKER_FILE = path.join(
  import.meta.dirname,
  `import-worker${path.extname(import.meta.filename)}`,
);

const IDLE_MS = 5 * MINUTE_MS;
/** A thread that a large file has grown beyond this is ended, which gives its memory back at once. */
const MOST_IDLE_BYTES = 160 * 1024 * 1024;

const idle = new Map<Worker, NodeJS.Timeout>();

function wake(thread: Worker) {
  clearTimeout(idle.get(thread));
  idle.delete(thread);
  thread.ref();
  return thread;
}

const end = (thread: Worker) => wake(thread).terminate();

function start(): Worker {
  const thread = new Worker(WORKER_FILE);
  return thread.on("error", () => end(thread));
}

/** Lends a thread. If the work fails, the thread is ended wherever it had got to. */
export async function withWarmThread<Result>(work: (thread: Worker) => Promise<Result>) {
  const thread = [...idle.keys()].at(-1) ?? start();
  let stays = false;
  try {
    const result = await work(wake(thread));
    const heap = await thread.getHeapStatistics();
    stays = heap.total_heap_size + heap.external_memory <= MOST_IDLE_BYTES;
    return result;
  } finally {
    if (stays) {
      thread.unref();
      idle.set(thread, setTimeout(end, IDLE_MS, thread).unref());
    } else await end(thread);
  }
}
