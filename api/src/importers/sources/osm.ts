// Lots never become zones: many are public ground in a paid zone, whose terms they must not hide.
import { ruleContent, timeLimit } from "@kvarter/core";
import type { CarParkAccess, RuleContent } from "@kvarter/core";
import type { Feature } from "../files/feature.ts";
import type { Layer } from "../pipeline.ts";
import { Skip } from "../refusals.ts";

const OFF_STREET = ["surface", "multi-storey", "underground", "rooftop"];

/** A permissive owner may close the lot at any time, so it is not called public. */
const ACCESS = new Map<string | null, CarParkAccess | undefined>([
  ["yes", "public"],
  ["public", "public"],
  ["customers", "customers"],
  ["permissive", undefined],
  [null, undefined],
]);

const PUBLIC_BODY = /kommune$|^public$|^center for parkering$/i;

/** `fee=no` often means "for customers", so it never becomes a price of 0. */
function rulesOf(feature: Feature): RuleContent[] {
  const [, amount, unit] =
    feature.text("maxstay")?.match(/^(\d{1,3}(?:\.5)?) (hour|minute)s?$/) ?? [];
  const minutes = Math.floor(Number(amount) * (unit === "hour" ? 60 : 1));
  const paid = feature.text("fee") === "yes";
  if (!paid && !minutes) return [];
  return [
    ruleContent({ ...(paid && { priceUnknown: true }), ...(minutes > 0 && timeLimit(minutes)) }),
  ];
}

const operatorOf = (feature: Feature) => feature.text("operator") ?? feature.text("brand");

function nameOf(feature: Feature): string | null {
  const operator = operatorOf(feature);
  return feature.text("name") ?? (operator && !PUBLIC_BODY.test(operator) ? operator : null);
}

export const osm: Layer = {
  title: "an OpenStreetMap export of amenity=parking",
  idPrefix: "osm",
  recognises: (feature) => feature.text("amenity") === "parking",
  nameOf,
  idOf: (feature) =>
    (typeof feature.id === "string" ? feature.id : feature.required("@id")).replace("/", "-"),
  read(feature, known) {
    const [layout, access] = [feature.text("parking"), feature.text("access")];
    if (layout && !OFF_STREET.includes(layout)) throw new Skip("on_street", layout);
    if (feature.text("amenity") !== "parking" || !ACCESS.has(access))
      throw new Skip("not_for_visitors", access);
    if (!nameOf(feature)) throw new Skip("unnamed");
    const operator = known.operatorNamed(operatorOf(feature));
    return {
      operator,
      carPark: {
        name: feature.text("name") ?? operator.name,
        location: feature.location(),
        entryMethod: null,
        pricePerHourDkk: null,
        openHours: feature.text("opening_hours"),
        capacity: Number(feature.text("capacity")) || null,
        access: ACCESS.get(access),
        rules: rulesOf(feature),
        source: { publisher: "© OpenStreetMap contributors", licence: "ODbL" },
      },
    };
  },
};
