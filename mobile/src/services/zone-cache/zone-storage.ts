/** A zone, operator or car park as JSON. With no cell and no body, it has been removed. */
export type StoredRecord = [key: string, cell: string | null, body: string | null];

/** Whether a run of pages is a whole new catalogue, or changes to the one that can be read. */
type SyncMode = "replace" | "update";

/** How far the phone has come in the server's catalogue. */
export interface SyncProgress {
  catalogueId: string;
  since: string;
  /** The records that can be read make up a whole catalogue, though perhaps an old one. */
  complete: boolean;
  /** Set from the first page of several until the last. */
  underWay: SyncMode | null;
  /** How many zones and car parks those pages have brought. */
  zones: number;
}

export interface DownloadedPage {
  records: StoredRecord[];
  progress: SyncProgress;
  /** Drops any pages that were under way. */
  first: boolean;
  /** Set on the last page. */
  finish: SyncMode | null;
}

/** The squares that have come ahead of the first whole catalogue. They are all of one edition. */
export interface Squares {
  edition: string;
  names: string[];
}

export interface DownloadedSquares {
  records: StoredRecord[];
  /** All that the phone has, once these records are stored. */
  squares: Squares;
  /** Drops the squares that were there. */
  first: boolean;
}

export interface StoredSource {
  publisher: string;
  licence: string | null;
}

/**
 * Where the cache is kept. Pages are set aside until the last one has come, since half a change,
 * such as old outlines gone and new ones missing, would give wrong answers.
 */
export interface ZoneStorage {
  readProgress(): Promise<SyncProgress | null>;
  readSquares(): Promise<Squares | null>;
  read(cells: string[]): Promise<{ key: string; cell: string; body: string }[]>;
  /** Each source that the records name, once. This goes through them all. */
  readSources(): Promise<StoredSource[]>;
  /** How many records each cell holds. It reads none of them. */
  countByCell(): Promise<Record<string, number>>;
  /** Stores all of the page or none of it. */
  store(page: DownloadedPage): Promise<void>;
  /** These can be read at once, until the last page replaces them. */
  storeSquares(download: DownloadedSquares): Promise<void>;
  /** Throws away everything, the file included. */
  destroy(): Promise<void>;
}
