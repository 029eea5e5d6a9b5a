import { boundsAround } from "../geo/measure.ts";
import type { Gap, RuleContent, RuledZone, ZoneKind } from "../model/catalogue.ts";
import type { LatLng, Outline } from "../model/geometry.ts";
import { readSignpost } from "../sign/pole/read-signpost.ts";
import type { Signpost } from "../sign/pole/signpost.ts";
import { asksPayment } from "../timeline/terms.ts";

const HALF_SIDE_METERS = 15;

export function zoneKindOf({
  rules,
  gaps,
}: {
  rules: readonly RuleContent[];
  gaps: readonly Gap[];
}): ZoneKind {
  if (rules.some(asksPayment)) return "paid";
  if (rules.length > 0 && rules.every(({ noParking }) => noParking)) return "no_parking";
  const restricts = rules.some(({ noParking, maxMinutes }) => noParking || maxMinutes);
  return restricts || gaps.length > 0 ? "time_limited" : "free";
}

function squareAround(spot: LatLng): Outline {
  const [west, south, east, north] = boundsAround(spot, HALF_SIDE_METERS);
  return {
    type: "Polygon",
    coordinates: [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ],
    ],
  };
}

/** What an editor starts from, for a pole that stands in the zones `around`. */
export function zoneFromSign(
  spot: LatLng,
  pole: Signpost | null,
  around: readonly RuledZone[],
): Partial<RuledZone> {
  const town = around.find(({ kind }) => kind !== "private");
  const ground = { polygon: squareAround(spot), municipality: around[0]?.municipality };
  // A sign is silent about the paid zone that it stands in, so the new zone must not hide that.
  const street = { ...ground, operatorId: town?.operatorId, overrides: false };
  if (!pole) return { ...street, kind: "time_limited" };

  const { kind, incomplete, ...read } = readSignpost(pole, around).ruleSet;
  const terms = { rules: [...read.rules], gaps: [...(read.gaps ?? [])], incomplete };
  return kind === "private"
    ? { ...ground, ...terms, kind }
    : { ...street, ...terms, kind: zoneKindOf(terms) };
}
