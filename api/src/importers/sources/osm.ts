import {
  NO_MUNICIPALITY,
  STOCK_NAMES,
  holdsAlways,
  isRealDate,
  readOpeningHours,
  zoneKindOf,
} from "@kvarter/core";
import type { Operator, RuleContent, Source } from "@kvarter/core";
import { memoize } from "es-toolkit/function";
import type { Batch, ExistingRecords, Place } from "../batch.ts";
import { Feature } from "../files/feature.ts";
import { featuresOf } from "../files/geojson.ts";
import { projectionOf } from "../files/projection.ts";
import { jsonOf } from "../files/text.ts";
import { partsWithin } from "../osm/multipolygon.ts";
import { isPrivatelyRun, operatorNameOf } from "../osm/operator.ts";
import { formatOf } from "../osm/pbf-blocks.ts";
import { parkingInPbf, type Reading } from "../osm/pbf.ts";
import { SIDES, isLot, isTaggedStreet, tagsOfSide } from "../osm/street-sides.ts";
import { stripBeside } from "../osm/strip.ts";
import { TERM_TAGS, termsOfTags, type TermTags } from "../osm/terms.ts";
import { readLayer, type Layer } from "../pipeline.ts";
import { Skip } from "../refusals.ts";
import { gap, type ZoneTerms } from "../zone-terms.ts";

/** The street above or beside these has other rules, so their outlines must not become zones. */
const OFF_THE_GROUND = new Map<string | null, string>([
  ["multi-storey", STOCK_NAMES.multiStorey],
  ["underground", STOCK_NAMES.underground],
  ["rooftop", STOCK_NAMES.rooftop],
]);

/** Its stock name, for one that is not at ground level. */
function structureOf(feature: Feature): string | undefined {
  const layout = feature.text("parking");
  const stated = OFF_THE_GROUND.get(layout) ?? OFF_THE_GROUND.get(feature.text("location"));
  if (stated || layout) return stated;
  if (Number(feature.text("layer")) < 0) return STOCK_NAMES.underground;
  return feature.text("building") === "parking" ? STOCK_NAMES.multiStorey : undefined;
}

const forCustomers = (rule: RuleContent) => Boolean(rule.conditions?.includes("customers"));
const forPermitHolders = (rule: RuleContent) => rule.reservedFor === "permit";

interface Findings extends ZoneTerms {
  operator: Operator;
  openHours: string | null;
  source: Source;
}

function carParkOf(feature: Feature, { operator, rules, gaps, ...findings }: Findings): Place {
  const always = rules.filter(holdsAlways);
  if (always.some((rule) => rule.noParking && rule.reservedFor !== "electric")) {
    throw new Skip("not_for_visitors", feature.text("access"));
  }
  const isPublic = /^(yes|public)$/.test(feature.text("access") ?? "");
  const runBy = operatorNameOf(feature) && isPrivatelyRun(feature, operator) ? operator.name : null;
  const onTheGround = feature.text("parking") === "layby" ? STOCK_NAMES.layBy : STOCK_NAMES.lot;
  return {
    operator,
    carPark: {
      ...findings,
      name: feature.text("name") ?? runBy ?? structureOf(feature) ?? onTheGround,
      location: feature.location(),
      entryMethod: null,
      pricePerHourDkk: null,
      capacity: Number(feature.text("capacity")?.match(/^\d{1,5}$/)?.[0]) || null,
      access: rules.some(forCustomers) ? "customers" : isPublic ? "public" : undefined,
      rules,
      ...(gaps.length > 0 && { gaps }),
    },
  };
}

function zoneOf(feature: Feature, { operator, rules, gaps, openHours, source }: Findings): Place {
  const side = SIDES.find((it) => it === feature.text("@side"));
  if (side && rules.length === 0 && !gaps.some(({ text }) => text)) {
    throw new Skip("no_rule_of_its_own");
  }
  const exclusive = rules.some((rule) => forCustomers(rule) || forPermitHolders(rule));
  const kind = zoneKindOf({ rules, gaps });
  return {
    operator,
    zone: {
      name: feature.text("name") ?? (side ? STOCK_NAMES.streetSide : STOCK_NAMES.lot),
      municipality: NO_MUNICIPALITY,
      kind:
        !side && (exclusive || isPrivatelyRun(feature, operator))
          ? "private"
          : kind === "free"
            ? "time_limited"
            : kind,
      polygon: feature.outline((lines) => (side ? stripBeside(lines, side) : partsWithin(lines))),
      rules,
      source,
      overrides: false,
      incomplete: true,
      ...(gaps.length > 0 && { gaps }),
      ...(openHours && !readOpeningHours(openHours)!.some(holdsAlways) && { openHours }),
    },
  };
}

/** "way/12" from Overpass and our own reader. Other exports have the id among the tags. */
const osmIdOf = (feature: Feature) =>
  typeof feature.id === "string" ? feature.id : feature.text("@id");

function layerOf(outlineDate: string | undefined): Layer {
  const credit = { publisher: "© OpenStreetMap contributors", licence: "ODbL", outlineDate };
  // A country's lots have a few thousand sets of terms between them.
  const termsOf = memoize(termsOfTags, { getCacheKey: (tags) => JSON.stringify(tags) });
  const recognises = (feature: Feature) => isLot(feature.properties) || feature.has("@side");
  return {
    title: "an OpenStreetMap export of parking",
    idPrefix: "osm",
    recognises,
    // In a report, the id lets staff find what has no name.
    nameOf: (feature) => feature.text("name") ?? osmIdOf(feature),
    idOf: (feature) =>
      [(osmIdOf(feature) ?? feature.required("@id")).replace("/", "-"), feature.text("@side")]
        .filter(Boolean)
        .join("-"),
    read(feature, known) {
      if (!recognises(feature)) throw new Skip("not_for_visitors", feature.text("amenity"));
      const tags: TermTags = {};
      for (const key of TERM_TAGS) tags[key] = feature.text(key) ?? undefined;
      const { rules, gaps } = termsOf(tags);
      const hours = feature.text("opening_hours");
      const openHours = hours && readOpeningHours(hours) ? hours : null;
      const priced = outlineDate && rules.some((rule) => rule.pricePerHourDkk);
      const isPoint = feature.geometry.type === "Point";
      return (isPoint || structureOf(feature) ? carParkOf : zoneOf)(feature, {
        operator: known.operatorNamed(operatorNameOf(feature)),
        rules,
        // Mappers also write limits there.
        gaps: hours === openHours ? gaps : [...gaps, gap("unread_text", hours)],
        openHours,
        source: {
          ...credit,
          priceYear: priced ? parseInt(outlineDate) : undefined,
          unconfirmed: true,
        },
      });
    },
  };
}

/** A street stands for its two sides, each of which may become a zone. */
function sidesOf(feature: unknown): unknown[] {
  const { id, properties, geometry } = Object(feature);
  const tags = Object(properties);
  if (!isTaggedStreet(tags) || !["LineString", "MultiLineString"].includes(geometry?.type))
    return [feature];
  return SIDES.map((side) => ({
    id,
    geometry,
    properties: tagsOfSide(tags, side),
  }));
}

async function readPbf(file: Blob, reading: Reading) {
  const { timestamp, features } = await parkingInPbf(file, reading);
  const [project, asked] = [projectionOf("EPSG:4326"), new Set<string>()];
  const values = () =>
    features()
      .flatMap(sidesOf)
      .map((raw) => new Feature(raw, project, asked));
  return { timestamp, features: { values } };
}

async function readGeojson(file: Blob, { maxFeatures }: Reading) {
  const json = Object(jsonOf(await file.bytes()));
  if (Array.isArray(json.features)) json.features = json.features.flatMap(sidesOf);
  return { timestamp: json.timestamp as unknown, features: featuresOf(json, maxFeatures) };
}

/** Takes an .osm.pbf extract, or GeoJSON as Overpass exports it. */
export async function readOsm(
  file: Blob,
  known: ExistingRecords,
  reading: Reading,
): Promise<Batch> {
  const read = (await formatOf(file)) === "pbf" ? readPbf : readGeojson;
  const { timestamp, features } = await read(file, reading);
  const date = typeof timestamp === "string" ? timestamp.slice(0, 10) : "";
  return readLayer(layerOf(isRealDate(date) && date > "2000" ? date : undefined), features, known);
}
