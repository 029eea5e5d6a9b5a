import { enableCompileCache, flushCompileCache } from "node:module";
import { parentPort, workerData } from "node:worker_threads";
import { Refusal } from "../../errors.ts";
import type { JobRequest, JobOutcome } from "./import-threads.ts";

// Loading is most of a small job's time, and each thread has to ask for the cache itself.
enableCompileCache();
const { openContainer } = await import("../../container/container.ts");
const { JOBS } = await import("./import-jobs.ts");

const { settings, job, input }: JobRequest = workerData;
const cancelled = new AbortController();
parentPort!.once("message", () => cancelled.abort());
const container = await openContainer(settings);
let outcome: JobOutcome;
try {
  outcome = { result: await JOBS[job](container.cradle, input as never, cancelled.signal) };
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  outcome = { refusal: [error.code, error.message, error.fields, error.extra] };
} finally {
  await container.dispose();
}
// The thread is ended as soon as it has answered.
flushCompileCache();
parentPort!.postMessage(outcome);
