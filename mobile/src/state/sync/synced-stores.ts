/** A feature that keeps part of the account on the phone. */
interface SyncedStore<Body> {
  /** Fetched at each sync, once the write queue has drained. */
  path: string;
  /** Takes the server's answer. It is never older than a write that the phone has queued. */
  receive(body: Body): void;
  /** Clears the account's data: at sign-out, at deletion, and before another account signs in. */
  forget(): Promise<void> | void;
}

export const syncedStores = new Set<SyncedStore<unknown>>();

export function registerSyncedStore<Body>(signal: AbortSignal, store: SyncedStore<Body>) {
  if (signal.aborted) return;
  syncedStores.add(store);
  signal.addEventListener("abort", () => syncedStores.delete(store));
}
