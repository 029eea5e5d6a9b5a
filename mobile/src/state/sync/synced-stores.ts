import type { Write } from "@/services/write-queue";

/** A feature that keeps part of the account on the phone. */
interface SyncedStore<Body> {
  /** Fetched at each sync, once the write queue has drained. */
  path: string;
  /** Takes the server's answer. It is never older than a write that the phone has queued. */
  receive(body: Body): void;
  /** Returns true for a refusal that it has dealt with, of which the driver then gets no notice. */
  takeRefusal?(write: Write, status: number): boolean;
}

export const syncedStores = new Set<SyncedStore<unknown>>();

export function registerSyncedStore<Body>(signal: AbortSignal, store: SyncedStore<Body>) {
  if (signal.aborted) return;
  syncedStores.add(store);
  signal.addEventListener("abort", () => syncedStores.delete(store));
}
