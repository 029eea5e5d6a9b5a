import { ATTENTIONS, areaOf, boundsOf, priceYearOf, statesPrice } from "@kvarter/core";
import { changeDates, lapsedDates } from "@kvarter/core";
import { searchTextOf, shortcomingsOf, type Attention } from "@kvarter/core";
import type { RecordRow } from "../../db/catalogue-tables.ts";
import type { Db } from "../../db/connect.ts";
import { attentionBit } from "./listings.ts";
import { priceListNamer, rulesKeyOf } from "./price-lists.ts";
import type { Content, Contents } from "./records.ts";
import { sortNameOf } from "./search.ts";

type PriceListOf = Awaited<ReturnType<typeof priceListNamer>>;

function zoneColumns(zone: Contents["zone"], priceList: string | null) {
  const [west, south, east, north] = boundsOf(zone.polygon);
  const lacking: Partial<Record<Attention, boolean>> = shortcomingsOf(zone);
  const lapsed = lapsedDates(zone.rules);
  return {
    searchText: searchTextOf(zone.name, zone.code, zone.municipality, zone.id),
    municipality: zone.municipality,
    kind: zone.kind,
    west,
    south,
    east,
    north,
    area: areaOf(zone.polygon),
    rulesKey: rulesKeyOf(zone),
    statesPrice: Number(statesPrice(zone)),
    priceYear: priceYearOf(zone),
    priceList,
    lapsedFrom: lapsed?.validFrom ?? null,
    lapsedUntil: lapsed?.validUntil ?? null,
    lastChangeOn: changeDates(zone.rules).at(-1) ?? null,
    shortcomings: ATTENTIONS.reduce((bits, it) => bits | (lacking[it] ? attentionBit(it) : 0), 0),
  };
}

function listingOf(
  { type, id, stamp, origin }: RecordRow,
  place: Contents["zone" | "carPark"],
  priceListOf: PriceListOf,
) {
  const { name, operatorId, municipality } = place;
  const columns =
    "polygon" in place
      ? zoneColumns(place, priceListOf(place))
      : { municipality, searchText: searchTextOf(name, municipality, id) };
  return { type, id, stamp, origin, name, operatorId, sortName: sortNameOf(name), ...columns };
}

/** The statements that bring the listings into line with rows of one type and their contents. */
export async function updatingListings(db: Db, rows: RecordRow[], contents: (Content | null)[]) {
  const ids = rows.map((row) => row.id);
  const zones = contents.flatMap((content) => (content && "polygon" in content ? content : []));
  const priceListOf = await priceListNamer(db, zones);
  const listings = contents.flatMap((content, index) =>
    content && "operatorId" in content ? listingOf(rows[index]!, content, priceListOf) : [],
  );
  return [
    db.deleteFrom("catalogueListings").where("type", "=", rows[0]!.type).where("id", "in", ids),
    ...(listings.length > 0 ? [db.insertInto("catalogueListings").values(listings)] : []),
  ];
}
