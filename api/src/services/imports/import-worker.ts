import { parentPort, workerData } from "node:worker_threads";
import { openContainer } from "../../container/container.ts";
import { Refusal } from "../../errors.ts";
import { JOBS } from "./import-jobs.ts";
import type { JobRequest, JobOutcome } from "./import-threads.ts";

const { settings, job, input }: JobRequest = workerData;
const container = await openContainer(settings);
let outcome: JobOutcome;
try {
  outcome = { result: await JOBS[job](container.cradle, input as never) };
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  outcome = { refusal: [error.code, error.message, error.fields, error.extra] };
} finally {
  await container.dispose();
}
parentPort!.postMessage(outcome);
