import { GENERATED_CENTRE } from "../../../test/support/generated-catalogue.ts";
import { movedBy, ruleContent, rulesOwnedBy } from "../../src/index.ts";

/** A zone with one rule. Its sides are in metres from the generated town's centre. */
export function rectangle(id, [west, south, east, north], terms, zone = {}) {
  const corners = [west, east, east, west, west].map((x, corner) => {
    const { lat, lng } = movedBy(GENERATED_CENTRE, x, corner === 2 || corner === 3 ? north : south);
    return [lng, lat];
  });
  const polygon = { type: "Polygon", coordinates: [corners] };
  const rules = rulesOwnedBy(id, [ruleContent(terms)]);
  return { id, name: id, kind: "paid", polygon, rules, ...zone };
}
