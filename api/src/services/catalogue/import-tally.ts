import { hash } from "node:crypto";
import {
  differencesOf,
  IMPORT_EFFECTS,
  MAX_LISTED_RECORDS,
  boundsOf,
  centreOf,
} from "@kvarter/core";
import type { Bounds, ChangeSubject, Clash, ImportEffect, ImportReport } from "@kvarter/core";
import type { ImportedRecord, Outline, RecordListing } from "@kvarter/core";
import { pick } from "es-toolkit/object";
import type { Content, Contents } from "../../repositories/catalogue/records.ts";

/** Past the end of a list, so that one new price is seen among 30,000 new dates. */
const LISTED_FOR_EACH_FIELD = 20;
/** What is removed, or clashes with staff's work, has to be looked through one by one. */
const MOST_LISTED: Partial<Record<string, number>> = { removed: 5000, kept: 1000 };
const MOST_CORNERS = 100_000;
const MOST_SPOTS = 50_000;

type Heading = ImportEffect | "operators";

/** What an import did or would do. */
export type ImportOutcome = Pick<
  ImportReport,
  Heading | "unchanged" | "largeRemoval" | "fingerprint"
>;

interface Finding {
  before?: Content | null;
  after?: Content | null;
  clash?: Clash;
}

export function extentOf(place: Contents["zone" | "carPark"]): Bounds {
  if ("polygon" in place) return boundsOf(place.polygon);
  const { lat, lng } = place.location;
  return [lng, lat, lng, lat];
}

/** Counts any number of records, and keeps as much of them as a review can show. */
class Lister {
  private count = 0;
  private corners = 0;
  private readonly items: ImportedRecord[] = [];
  private readonly fields: Record<string, number> = {};
  private readonly spots: RecordListing["spots"] = [];
  private readonly most: number;

  constructor(most = MAX_LISTED_RECORDS) {
    this.most = most;
  }

  add(subject: ChangeSubject, { before, after, clash }: Finding) {
    const differences = before && after ? differencesOf(before, after) : [];
    const seen = differences.map(
      ({ field }) => (this.fields[field] = (this.fields[field] ?? 0) + 1),
    );
    const item: ImportedRecord = { ...subject, differences, ...(clash && { clash }) };
    const listed = this.count++ < this.most || seen.some((count) => count <= LISTED_FOR_EACH_FIELD);
    if (listed) this.items.push(item);

    const shown = after ?? before;
    if (!shown || !("operatorId" in shown)) return;
    const bounds = extentOf(shown);
    const { lat, lng } = centreOf(bounds);
    this.spots.push([Math.round(lng * 1e5) / 1e5, Math.round(lat * 1e5) / 1e5]);
    if (!listed) return;
    const reshaped = differences.some(({ field }) => field === "polygon");
    item.place = {
      ...pick(shown, ["operatorId", "rules"]),
      ...("polygon" in shown
        ? pick(shown, ["kind", "code"])
        : pick(shown, ["pricePerHourDkk", "capacity"])),
      bounds,
      outline: this.drawn(shown),
      formerOutline: reshaped ? this.drawn(before!) : undefined,
    };
  }

  private drawn(content: Content): Outline | undefined {
    if (!("polygon" in content) || this.corners > MOST_CORNERS) return undefined;
    this.corners += content.polygon.coordinates.flat(3).length / 2;
    return content.polygon;
  }

  get listing(): RecordListing {
    const { count, items, fields } = this;
    const step = Math.ceil(this.spots.length / MOST_SPOTS);
    return { count, items, fields, spots: this.spots.filter((_, at) => at % step === 0) };
  }
}

export class ImportTally {
  unchanged = 0;
  /** How many places the source gave before, and how many of those would be gone. */
  readonly losses = { count: 0, of: 0 };
  private digest = 0n;
  private readonly listers = new Map(
    [...IMPORT_EFFECTS, "operators"].map((heading) => [heading, new Lister(MOST_LISTED[heading])]),
  );

  note(heading: Heading, subject: ChangeSubject, finding: Finding = {}) {
    this.listers.get(heading)!.add(subject, finding);
    this.witness([heading, subject, finding]);
  }

  /** Makes the fingerprint depend on a fact. Their order does not count: downloads have none. */
  witness(fact: unknown) {
    this.digest ^= hash("sha256", JSON.stringify(fact), "buffer").readBigUInt64BE();
  }

  get outcome(): ImportOutcome {
    const listings = [...this.listers].map(([heading, { listing }]) => [heading, listing]);
    return {
      fingerprint: this.digest.toString(16).padStart(16, "0"),
      ...(Object.fromEntries(listings) as Record<Heading, RecordListing>),
      unchanged: this.unchanged,
      largeRemoval: this.losses.count > this.losses.of / 5 ? this.losses : null,
    };
  }
}
