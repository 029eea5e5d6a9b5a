import { enableCompileCache, flushCompileCache } from "node:module";
import { parentPort } from "node:worker_threads";
import { Refusal } from "../../errors.ts";
import type { JobRequest, JobOutcome } from "./import-threads.ts";

// Each thread has to ask for the cache itself, and one that is ended does not write it.
enableCompileCache();
const { openContainer } = await import("../../container/container.ts");
const { JOBS } = await import("./import-jobs.ts");
flushCompileCache();

async function outcomeOf(request: JobRequest, cancelled: AbortSignal): Promise<JobOutcome> {
  const container = await openContainer(request.settings);
  try {
    return { result: await JOBS[request.job](container.cradle, request.input as never, cancelled) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: [error.code, error.message, error.fields, error.extra] };
  } finally {
    await container.dispose();
  }
}

let latestJob: AbortController;
parentPort!.on("message", async (message: JobRequest | "cancel") => {
  if (message === "cancel") return latestJob.abort();
  latestJob = new AbortController();
  parentPort!.postMessage(await outcomeOf(message, latestJob.signal));
});
