import { OPERATORS } from "@kvarter/api/importers/operators";
import { TOWNS, type Town } from "@kvarter/api/importers/towns/index";
import { asksPayment, rulesOwnedBy, type Catalogue, type RuledZone } from "@kvarter/core";
import { STARTER_CAR_PARKS } from "./car-parks.ts";
import { AARHUS_PAID, COPENHAGEN_LIMITED, COPENHAGEN_PAID, FREDERIKSBERG } from "./outlines.ts";
import { sketchedOutline } from "./sketch.ts";

const ACCURACY_METERS = 100;

type Sketched = [town: Town, code: string, name: string, sketch: string];

function sketchesIn(town: Town, sketches: Record<string, string>, namedBy: "colour" | "area") {
  return Object.entries(sketches).map(([key, sketch]): Sketched => {
    const [code, area] = key.split("/") as [string, string];
    return [town, code, namedBy === "colour" ? `${code} zone` : area, sketch];
  });
}

function starterZone([town, code, name, sketch]: Sketched, index: number): RuledZone {
  const id = `starter-${index + 1}`;
  const rules = rulesOwnedBy(id, town.tariffs[code] ?? []);
  const paid = rules.some(asksPayment);
  return {
    id,
    name,
    code,
    rules,
    kind: paid ? "paid" : "time_limited",
    municipality: town.municipality,
    operatorId: town.operator.id,
    polygon: sketchedOutline(sketch),
    accuracyMeters: ACCURACY_METERS,
    source: { publisher: "Kvarter", ...(paid && { priceYear: town.priceYear }) },
    updatedAt: "2027-01-01T00:00:00Z",
  };
}

/** Real tariffs on approximate outlines, for the towns that have no zones yet. */
export function starterCatalogue(townsWithZones: readonly string[] = []): Catalogue {
  const zones = [
    ...sketchesIn(TOWNS.copenhagen, COPENHAGEN_PAID, "colour"),
    ...sketchesIn(TOWNS.copenhagen, COPENHAGEN_LIMITED, "area"),
    ...sketchesIn(TOWNS.frederiksberg, { "2000/Frederiksberg": FREDERIKSBERG }, "area"),
    ...sketchesIn(TOWNS.aarhus, AARHUS_PAID, "colour"),
  ]
    .map(starterZone)
    .filter((zone) => !townsWithZones.includes(zone.municipality));
  return {
    zones: zones.map(({ rules, ...zone }) => zone),
    rules: zones.flatMap((zone) => zone.rules),
    operators: Object.values(OPERATORS),
    privateCarParks: STARTER_CAR_PARKS,
  };
}
