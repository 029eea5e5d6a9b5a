import type { Api } from "../api";
import { createState } from "../app-state";
import { ServerUnreachable, downloadPage } from "./download";
import { noteCheck } from "./freshness";
import { createMemoryStorage } from "./memory-storage";
import { readCells, type Cells } from "./records";
import type { SyncProgress, DownloadedPage, ZoneStorage } from "./zone-storage";
import { isCorruption, openSqliteStorage } from "./sqlite-storage";

/** Only a complete cache gives answers: in any other, a spot with no zone proves nothing. */
export type Coverage =
  | { state: "reading" | "complete" | "not_downloaded" | "failed" }
  | { state: "downloading"; zones: number };

const COMPLETE: Coverage = { state: "complete" };

/** Past this many cells, those that no screen is using are let go. */
const MOST_CELLS_IN_MEMORY = 8000;

export const useCacheState = createState<{ cells: Cells; coverage: Coverage }>(
  { cells: new Map(), coverage: { state: "reading" } },
  { belongsToPhone: true },
);

/** Keeps the catalogue on the phone, and the cells that screens need in `useCacheState`. */
export class ZoneCache {
  private readonly api: Api;
  private readonly signal: AbortSignal;
  private readonly held = new Set<string[]>();
  private storage: ZoneStorage = createMemoryStorage();
  private progress: SyncProgress | null = null;
  private rebuilt = false;
  private syncing: Promise<boolean> | null = null;
  private lastTask: Promise<unknown>;

  constructor(api: Api, signal: AbortSignal) {
    this.api = api;
    this.signal = signal;
    this.lastTask = this.open();
  }

  /** Reads the cells, and keeps them up to date until the returned function is called. */
  hold(cells: string[]): () => void {
    this.held.add(cells);
    void this.load(cells);
    return () => this.held.delete(cells);
  }

  /** Null if the cells are in memory already, so that the caller can go on in the same frame. */
  load(names: string[]): Promise<void> | null {
    const unread = () => names.filter((name) => !useCacheState.getState().cells.has(name));
    if (unread().length === 0) return null;
    return this.enqueue(async () => {
      const { cells } = useCacheState.getState();
      if (cells.size > MOST_CELLS_IN_MEMORY) await this.read([names, ...this.held].flat());
      else if (unread().length > 0) await this.read(unread(), cells);
    });
  }

  countByCell() {
    return this.enqueue(() => this.storage.countByCell());
  }

  sources() {
    return this.enqueue(() => this.storage.readSources());
  }

  /** Resolves with whether the phone has caught up with the server. */
  sync(): Promise<boolean> {
    return (this.syncing ??= this.check().finally(() => (this.syncing = null)));
  }

  private async check(): Promise<boolean> {
    const caughtUp = await this.catchUp();
    if (!this.signal.aborted) noteCheck(caughtUp);
    return caughtUp;
  }

  private async catchUp(): Promise<boolean> {
    await this.lastTask;
    try {
      while (!this.signal.aborted) {
        const from = this.progress;
        this.reportIncomplete({ state: "downloading", zones: from?.zones ?? 0 });
        const page = await downloadPage(this.api, from);
        // If the cache was rebuilt meanwhile, the page follows on from nothing.
        await this.enqueue(async () => this.progress === from && this.store(page));
        if (page.finish && this.progress) return true;
      }
    } catch (error) {
      this.reportIncomplete({
        state: error instanceof ServerUnreachable ? "not_downloaded" : "failed",
      });
    }
    return false;
  }

  private async open() {
    this.storage = await openSqliteStorage().catch(createMemoryStorage);
    try {
      this.progress = await this.storage.readProgress();
      this.publish(new Map());
    } catch {
      await this.rebuild();
    }
  }

  private async read(names: string[], kept: Cells = new Map()) {
    try {
      this.publish(new Map([...kept, ...(await readCells(this.storage, names))]));
    } catch {
      await this.rebuild();
    }
  }

  private async store(page: DownloadedPage) {
    const unchanged = JSON.stringify(page.progress) === JSON.stringify(this.progress);
    if (this.signal.aborted || (unchanged && page.records.length === 0)) return;
    try {
      await this.storage.store(page);
    } catch (error) {
      // A complete cache on a full disk is worth more than an empty one.
      if (isCorruption(error) || !this.progress?.complete) return this.rebuild();
      throw error;
    }
    this.progress = page.progress;
    if (page.finish) await this.read([...this.held].flat());
  }

  /** Starts on a new file. If that one fails too, the storage is at fault and memory must do. */
  private async rebuild() {
    const destroying = this.storage.destroy();
    const firstTime = !this.rebuilt;
    this.rebuilt = true;
    this.progress = null;
    this.storage = createMemoryStorage();
    this.reportIncomplete({ state: "downloading", zones: 0 });
    const [{ status }] = await Promise.allSettled([destroying]);
    if (firstTime && status === "fulfilled") await this.open();
    void this.sync();
  }

  private publish(cells: Cells) {
    if (this.signal.aborted) return;
    useCacheState.setState(this.progress?.complete ? { cells, coverage: COMPLETE } : { cells });
  }

  /** Says why there are no answers. A complete cache goes on answering whatever a sync meets. */
  private reportIncomplete(coverage: Coverage) {
    if (!this.signal.aborted && !this.progress?.complete) useCacheState.setState({ coverage });
  }

  /** One task at a time, so that no read falls inside a page's transaction. */
  private enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const queued = this.lastTask.then(task);
    this.lastTask = Promise.allSettled([queued]);
    return queued;
  }
}
