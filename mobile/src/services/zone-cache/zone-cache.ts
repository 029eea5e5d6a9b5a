import type { Api } from "../api";
import { createState } from "../app-state";
import { ServerUnreachable, downloadPage } from "./download";
import { noteCheck } from "./freshness";
import { createMemoryStorage } from "./memory-storage";
import { cellsOfSquares, downloadSquares, mostNeededSquare } from "./near-first";
import { readCells, type Cells } from "./records";
import type { DownloadedPage, DownloadedSquares, Squares } from "./zone-storage";
import type { SyncProgress, ZoneStorage } from "./zone-storage";
import { isCorruption, openSqliteStorage } from "./sqlite-storage";

/** Only where it is complete are there answers: elsewhere, a spot with no zone proves nothing. */
export type Coverage =
  | { state: "reading" | "complete" | "not_downloaded" | "failed" }
  | { state: "downloading"; zones: number };

const COMPLETE: Coverage = { state: "complete" };
const READING: Coverage = { state: "reading" };

/** Past this many cells, those that no screen is using are let go. */
const MOST_CELLS_IN_MEMORY = 8000;

interface CacheState {
  cells: Cells;
  /** Of the whole catalogue. */
  coverage: Coverage;
  /** The cells that are whole on the phone while the catalogue is not. */
  early: ReadonlySet<string>;
}

export const useCacheState = createState<CacheState>(
  { cells: new Map(), coverage: READING, early: new Set() },
  { belongsToPhone: true },
);

/** Whether the phone has all of some cells, in memory or not. They are named only if it matters. */
export function storedCoverage({ coverage, early }: CacheState, names: () => string[]): Coverage {
  const whole = coverage.state === "complete" || names().every((name) => early.has(name));
  return whole ? COMPLETE : coverage;
}

/** Whether answers can be given from the cells. */
export function coverageOf(state: CacheState, names: string[]): Coverage {
  const stored = storedCoverage(state, () => names);
  return stored === COMPLETE && !names.every((name) => state.cells.has(name)) ? READING : stored;
}

/** Keeps the catalogue on the phone, and the cells that screens need in `useCacheState`. */
export class ZoneCache {
  private readonly api: Api;
  private readonly signal: AbortSignal;
  private readonly held = new Set<string[]>();
  private readonly wanted = new Set<string[]>();
  private storage: ZoneStorage = createMemoryStorage();
  private progress: SyncProgress | null = null;
  private squares: Squares | null = null;
  private hasManyPages = false;
  private rebuilt = false;
  private syncing: Promise<boolean> | null = null;
  private fetchingSquares: Promise<void> | null = null;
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
    void this.fetchSquares();
    return () => this.held.delete(cells);
  }

  /** Has the cells come ahead of the rest of a first download, until the returned function is called. */
  want(cells: string[]): () => void {
    this.wanted.add(cells);
    void this.fetchSquares();
    return () => this.wanted.delete(cells);
  }

  /** Null if there is nothing more to read of the cells, so that the caller can go on in the same frame. */
  load(names: string[]): Promise<void> | null {
    const unread = () => {
      const { cells, coverage, early } = useCacheState.getState();
      const mayHaveAll = coverage.state === "complete" || coverage.state === "reading";
      return names.filter((name) => !cells.has(name) && (mayHaveAll || early.has(name)));
    };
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
        await this.fetchSquares();
        const page = await downloadPage(this.api, from);
        // The server can work on the first square while the first page is being stored.
        this.hasManyPages = !page.finish;
        if (!from) void this.fetchSquares();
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

  /** While squares are coming, the next page waits. */
  private fetchSquares(): Promise<void> | null {
    const first = !this.fetchingSquares && this.nextSquare();
    if (first) this.fetchingSquares = this.bringSquares(first);
    return this.fetchingSquares;
  }

  private async bringSquares(first: string) {
    try {
      for (let name: string | undefined = first; name; name = this.nextSquare()) {
        const had = this.squares;
        const download = await downloadSquares(this.api, name, had, [...this.held]);
        const stillFits = () => this.isFilling() && this.squares === had;
        await this.enqueue(async () => stillFits() && this.storeSquares(download));
      }
    } catch {
      // They are asked for again before the next page, and it is the pages that report a failure.
    }
    this.fetchingSquares = null;
  }

  private nextSquare() {
    if (!this.isFilling()) return undefined;
    return mostNeededSquare([...this.held, ...this.wanted], useCacheState.getState().early);
  }

  /** Between the first page and the last of a first download. A catalogue of one page needs no squares. */
  private isFilling() {
    return !this.signal.aborted && (this.progress ? !this.progress.complete : this.hasManyPages);
  }

  private async open() {
    this.storage = await openSqliteStorage().catch(createMemoryStorage);
    try {
      const progress = await this.storage.readProgress();
      this.squares = progress?.complete === false ? await this.storage.readSquares() : null;
      this.progress = progress;
      this.publish(new Map(), cellsOfSquares(this.squares?.names));
    } catch {
      await this.rebuild();
    }
  }

  private async read(names: string[], kept: Cells = new Map(), storage = this.storage) {
    const early = cellsOfSquares(this.squares?.names);
    const whole = this.progress?.complete ? names : names.filter((name) => early.has(name));
    try {
      this.publish(new Map([...kept, ...(await readCells(storage, whole))]), early);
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
    if (!page.finish) return;
    this.squares = null;
    await this.readHeld();
  }

  private async storeSquares(download: DownloadedSquares) {
    this.squares = download.squares;
    if (download.first) {
      // These are all that the phone will have, so the first card need not wait for the disk.
      const inMemory = createMemoryStorage();
      await inMemory.storeSquares(download);
      await this.read([...this.held].flat(), new Map(), inMemory);
    }
    try {
      await this.storage.storeSquares(download);
    } catch {
      return this.rebuild();
    }
    await this.readHeld(useCacheState.getState().cells);
  }

  private async readHeld(kept: Cells = new Map()) {
    const unread = [...this.held].flat().filter((name) => !kept.has(name));
    await this.read(unread, kept);
    // A screen may have come meanwhile, and found nothing to read.
    void this.load([...this.held].flat());
  }

  /** Starts on a new file. If that one fails too, the storage is at fault and memory must do. */
  private async rebuild() {
    const destroying = this.storage.destroy();
    const firstTime = !this.rebuilt;
    this.rebuilt = true;
    this.progress = this.squares = null;
    this.storage = createMemoryStorage();
    this.reportIncomplete({ state: "downloading", zones: 0 });
    this.publish(new Map(), new Set());
    const [{ status }] = await Promise.allSettled([destroying]);
    if (firstTime && status === "fulfilled") await this.open();
    void this.sync();
  }

  private publish(cells: Cells, early: CacheState["early"]) {
    if (this.signal.aborted) return;
    useCacheState.setState({
      cells,
      early,
      ...(this.progress?.complete && { coverage: COMPLETE }),
    });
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
