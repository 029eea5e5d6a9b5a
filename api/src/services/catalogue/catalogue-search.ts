import { DENMARK_BOUNDS, attentionsOf, boundsOf, shownKind, wallClock } from "@kvarter/core";
import type {
  Bounds,
  CarParkPin,
  CarParkQuery,
  OperatorRow,
  Paged,
  RecordType,
} from "@kvarter/core";
import type { StaffCarPark, ZoneFilter, ZoneOutlines, ZoneQuery, ZoneRow } from "@kvarter/core";
import type { Db } from "../../db/connect.ts";
import * as listings from "../../repositories/catalogue/listings.ts";
import { readRecords, recordsOf } from "../../repositories/catalogue/records.ts";
import { danishOrder } from "../../repositories/catalogue/search.ts";
import { notFound } from "../../validators/catalogue-records.ts";

const MOST_OUTLINES = 1500;
const MOST_PINS = 20_000;

export type CatalogueSearch = ReturnType<typeof catalogueSearch>;

/** What staff read. */
export function catalogueSearch({ db, now }: { db: Db; now: () => number }) {
  const today = () => wallClock(now()).day;

  return {
    async record<Type extends RecordType>(type: Type, id: string) {
      const [record] = await readRecords(db, type, [id]);
      if (!record) throw notFound(type);
      return record;
    },

    async zones(query: ZoneQuery): Promise<Paged<ZoneRow>> {
      const page = await listings.pageOfIds(db, "zone", query, today());
      const rows = (await recordsOf(db, "zone", page.rows)).map(({ polygon, ...zone }) => ({
        ...zone,
        bounds: boundsOf(polygon),
        attention: attentionsOf(zone, today()),
      }));
      return { ...page, rows };
    },

    zoneSummary: () => listings.summariseZones(db, today()),

    async zoneOutlines(filter: ZoneFilter & { bounds?: Bounds }): Promise<ZoneOutlines> {
      const view = { ...filter, bounds: filter.bounds ?? DENMARK_BOUNDS };
      const { rows, total } = await listings.largestZonesIn(db, view, today(), MOST_OUTLINES);
      const zones = await recordsOf(db, "zone", rows);
      return {
        total,
        zones: zones.map(({ id, name, kind, polygon, rules }) => ({
          id,
          name,
          kind,
          shownKind: shownKind({ kind, rules }),
          polygon,
        })),
      };
    },

    async carParks(query: CarParkQuery): Promise<Paged<StaffCarPark>> {
      const page = await listings.pageOfIds(db, "carPark", query, today());
      return { ...page, rows: await recordsOf(db, "carPark", page.rows) };
    },

    async carParkPins(query: CarParkQuery): Promise<CarParkPin[]> {
      const all = { pageSize: MOST_PINS, ...query };
      const { rows } = await listings.pageOfIds(db, "carPark", all, today());
      const carParks = await recordsOf(db, "carPark", rows);
      return carParks.map(({ id, name, location }) => ({ id, name, location }));
    },

    async operators(): Promise<OperatorRow[]> {
      const uses = await listings.operatorUses(db);
      return (await readRecords(db, "operator"))
        .map((it) => ({ ...it, usedBy: uses.get(it.id) ?? { zones: 0, carParks: 0 } }))
        .sort((a, b) => danishOrder(a.name, b.name));
    },
  };
}
