import type { Catalogue } from "./catalogue.ts";

/** One page of `GET /zones?since=`. A zone always travels with all of its rules. */
export interface SyncPage extends Catalogue {
  format: number;
  /** Differs after a restore or on a new database. A phone that knew another starts again. */
  catalogueId: string;
  removed: { zones: string[]; operators: string[]; privateCarParks: string[] };
  /** The `since` of the next request. */
  next: string;
  more: boolean;
}

/** The body of every refusal. `fields` maps a dotted path in the request to what is wrong there. */
export interface ErrorBody {
  code: string;
  message: string;
  fields?: Record<string, string>;
}
