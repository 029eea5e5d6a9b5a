import * as v from "valibot";
import { caveatsAt } from "../card/caveats.ts";
import { isSameValue } from "../editing/differences.ts";
import type { SignRules, Stay, StayFacts, StayFigures } from "../model/driver.ts";
import type { Place } from "../place/place.ts";
import { ruleSchema } from "../schemas/rule.ts";
import { MOST_SIGN_RULES, signRulesSchema } from "../schemas/stay.ts";
import { stayFactsSchema, stayFiguresSchema } from "../schemas/stay.ts";
import { planStay, type StayPlan } from "../stay/stay.ts";
import { DAY_MS, MINUTE_MS, type Instant } from "../time/instant.ts";
import type { SourcedRuleSet } from "../timeline/terms.ts";
import type { Timeline } from "../timeline/timeline.ts";
import { keepTerms } from "./kept-terms.ts";
import { planParking, storedTimes, timesOf } from "./times.ts";

function pickFields<Fields extends object>(record: Fields, { entries }: { entries: object }) {
  const names = Object.keys(entries) as (keyof Fields)[];
  return Object.fromEntries(names.map((name) => [name, record[name]])) as Fields;
}

export const factsOf = (stay: Stay) => pickFields<StayFacts>(stay, stayFactsSchema);
export const figuresOf = (stay: Stay) => pickFields<StayFigures>(stay, stayFiguresSchema);

/** Those of `changes` that would make a difference. Null if none would. */
export function changedFields<Changes extends object>(
  before: Partial<Record<keyof Changes, unknown>>,
  changes: Changes,
): Partial<Changes> | null {
  const changed = Object.entries(changes).filter(
    ([name, value]) => !isSameValue(value, before[name as keyof Changes]),
  );
  return changed.length > 0 ? (Object.fromEntries(changed) as Partial<Changes>) : null;
}

/** What is beyond the bounds of any real sign is not kept, and leaves the rest in doubt. */
export function signOfStay(sign: SourcedRuleSet): SignRules {
  const whole = v.safeParse(signRulesSchema, sign);
  if (whole.success) return whole.output;
  const rules = sign.rules.filter((rule) => v.is(ruleSchema, rule)).slice(0, MOST_SIGN_RULES);
  const gaps = [{ reason: "duty_unknown" }];
  return v.parse(signRulesSchema, { kind: sign.kind, rules, incomplete: true, gaps });
}

function doubtDuring(timeline: Timeline, from: Instant, to: Instant): Stay["doubt"] {
  if (timeline.ruleSets.length === 0) return "rules";
  const doubts = [...timeline.periods(from, to)].flatMap(
    ({ start }) => caveatsAt(timeline, start).doubts,
  );
  if (doubts.length === 0) return null;
  return doubts.every(({ reason }) => reason === "fee_unknown") ? "fee" : "rules";
}

/** The stay of a car that arrives at a place, with all its figures. */
export function stayAt(
  place: Place,
  arrivedAt: Instant,
  vehicleId: string | null,
  now = arrivedAt,
): Stay {
  const { spot, timeline, sign } = place;
  const times = planParking(timeline, arrivedAt, now);
  const { arrival, moveBy } = times;
  // The minute of `moveBy` is taken in, since its terms say why the car must move.
  const firstDayEnds = Math.min(arrival + DAY_MS, (moveBy ?? Infinity) + MINUTE_MS);
  return {
    lat: spot.lat,
    lng: spot.lng,
    vehicleId,
    carParkId: place.carPark?.id ?? null,
    sign: sign && signOfStay(sign),
    mayUseBay: place.mayUseBay,
    followsRules: true,
    zoneId: place.zoneId,
    placeLabel: place.name,
    ...storedTimes(times),
    doubt: doubtDuring(timeline, arrival, firstDayEnds),
    terms: keepTerms(timeline, arrival, firstDayEnds),
  };
}

/** Times that were given, and that ask more than the map does, come from a sign or a car park. */
function holdsGivenTimes(stay: Stay, { timeline, sign }: Place): boolean {
  if (stay.followsRules || sign) return false;
  const given = timesOf(stay);
  const mapped = planParking(timeline, given.arrival);
  const sooner = (time: "moveBy" | "paidFrom") =>
    given[time] !== null &&
    given[time] >= given.arrival &&
    given[time] < (mapped[time] ?? Infinity);
  const inCarPark = stay.zoneId === null && stay.placeLabel !== null;
  return inCarPark || sooner("moveBy") || sooner("paidFrom");
}

/** A stay's figures by the rules that now hold at its place. */
export function figuresToday(stay: Stay, place: Place, now: Instant): StayFigures {
  if (holdsGivenTimes(stay, place)) return figuresOf(stay);
  return figuresOf(stayAt(place, timesOf(stay).arrival, stay.vehicleId, now));
}

/** Whether a stay's figures can only be worked out with the zones at hand. */
export function restsOnMap({ followsRules, zoneId, carParkId }: Stay): boolean {
  return !followsRules || zoneId !== null || carParkId !== null;
}

/** Whether a driver would want to be told of the change. A new name for the place is no news. */
export function termsHaveChanged(before: StayFigures, after: StayFigures): boolean {
  const { discTime, moveBy, paidFrom, doubt, terms } = after;
  const known = before.terms.length > 0 && { doubt, terms };
  return changedFields(before, { discTime, moveBy, paidFrom, ...known }) !== null;
}

/** The plan of the stay at a place or, if there is none, of a car that arrives at `at`. */
export function planAt(place: Place, at: Instant): StayPlan {
  const { stay, timeline } = place;
  if (!stay) return planStay(timeline, at);
  const { arrival, discTime, expiresAt, moveBy } = timesOf(stay);
  const plan = planStay(timeline, arrival, at);
  const givenIsSooner = moveBy !== null && moveBy < (plan.moveBy ?? Infinity);
  if (!givenIsSooner || !holdsGivenTimes(stay, place)) return plan;
  const limitEndsAt = expiresAt === moveBy ? null : expiresAt;
  return { arrival, discTime, expiresAt, moveBy, moveReason: "limit", limitEndsAt };
}
