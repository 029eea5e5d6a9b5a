// A rider is a condition or an aside. It speaks of the whole sign, wherever it stands.
import { CONDITIONS, type Condition, type RuleContent } from "../../model/catalogue.ts";
import { ruleContent } from "../../model/rules.ts";
import { statesFee } from "../../timeline/terms.ts";
import { holdsAlways, overlaps } from "../../when/index.ts";
import type { Doubts } from "./doubts.ts";
import { phrasesAndBreaks } from "./pairing.ts";
import { BRIEF_STOP } from "./sense.ts";
import { UNKNOWN, isAboutTime, reread, sparesVehicles, statesTerms } from "./token.ts";
import type { AsideTopic, Token, TokenOf } from "./token.ts";

type Rider = TokenOf<"condition" | "aside">;
export type RiderName = AsideTopic | Condition;

export const isRider = (token: Token): token is Rider =>
  token.kind === "condition" || token.kind === "aside";
export const nameOf = (rider: Rider) => (rider.kind === "aside" ? rider.topic : rider.condition);

/** "P-skive påkrævet hele døgnet" gives the limit's own hours, if the sign has no others. */
const isDiscAllDay = ([first, ...times]: Token[]) =>
  first?.kind === "aside" &&
  first.topic === "disc" &&
  times.every((token) => token.kind === "hours" && token.roundTheClock);

const isBareTimes = (phrase: Token[] = []) => phrase.some(isAboutTime) && !phrase.some(statesTerms);

/** A rider with times of its own, or one that qualifies an exception, is not for the whole sign. */
export function withoutLocalRiders(tokens: Token[]): Token[] {
  const hasOneTime = tokens.filter(isAboutTime).length === 1;
  return phrasesAndBreaks(tokens).flatMap((phrase, index, phrases) => {
    // Times under a shop's name or a phone number may be its opening hours.
    const headsTimes =
      phrase.every((token) => token.kind === "aside" && token.topic === "small_print") &&
      isBareTimes(phrases[index + 2]);
    const ownsTimes = headsTimes || (isBareTimes(phrase) && !(hasOneTime && isDiscAllDay(phrase)));
    return phrase.map((token, at) => {
      if (!isRider(token) || ["arrow", "reason", "prices"].includes(nameOf(token))) return token;
      const qualifies = phrase[at - 1]?.kind === "exception";
      if (!ownsTimes && !qualifies) return token;
      if (qualifies || token.kind === "aside" || token.condition === "charging")
        return reread(token, UNKNOWN);
      return reread(token, {
        kind: "duty",
        aspect: "other",
        terms: { conditions: [token.condition] },
      });
    });
  });
}

const isPlainBan = (rule: RuleContent) => rule.noParking && !rule.reservedFor;
const anyRule = (rules: RuleContent[]) => rules.length > 0;
const asksSomething = (rules: RuleContent[]) =>
  rules.some((rule) => rule.pricePerHourDkk !== 0 || rule.conditions?.length);
const costs = (rules: RuleContent[]) =>
  rules.some((rule) => statesFee(rule) && (rule.pricePerHourDkk !== 0 || rule.priceSteps?.length));
const leavesRoom = (rules: RuleContent[]) =>
  !rules.some((rule) => isPlainBan(rule) && holdsAlways(rule));

/** In "1 time, 3 timer for kunder", the condition chooses between the limits. */
const bindsEveryone = (rules: RuleContent[]) =>
  leavesRoom(rules) &&
  !rules.some((a) =>
    rules.some((b) => a.maxMinutes && a.maxMinutes < (b.maxMinutes ?? 0) && overlaps(a, b)),
  );

/** The rules beside which a rider makes sense. Without them, it hints at terms that were not read. */
const FITS: Partial<Record<RiderName, (rules: RuleContent[]) => boolean>> = {
  disc: (rules) => rules.some((rule) => rule.maxMinutes || rule.freeMinutes),
  drop_off: (rules) => rules.some(({ maxMinutes }) => maxMinutes && maxMinutes <= BRIEF_STOP),
  fine: asksSomething,
  towing: (rules) => rules.some((rule) => rule.noParking),
  // "Gratis parkering →" may point the way.
  arrow: (rules) => rules.every((rule) => rule.pricePerHourDkk !== 0),
  private: asksSomething,
  camera: anyRule,
  pay_code: costs,
  prices: costs,
  reason: (rules) => rules.some(isPlainBan),
  // Beside a limit, a ban "foran porten" holds for only a part of the ground.
  place: (rules) => anyRule(rules) && rules.every(isPlainBan),
  charging: (rules) => rules.some(({ reservedFor }) => reservedFor === "electric"),
  customers: bindsEveryone,
  marked_bays: leavesRoom,
  registration: bindsEveryone,
};

/** Conditions hold whenever one may park, so hours that have no rule get one to carry them. */
function withConditions(rules: RuleContent[], conditions: Condition[]): RuleContent[] {
  if (conditions.length === 0) return rules;
  const carriedAlways = rules.some((rule) => !rule.noParking && holdsAlways(rule));
  const carries = (rule: RuleContent) => !rule.noParking || (!carriedAlways && rule.reservedFor);
  const forAll = conditions.filter((condition) => condition !== "charging");
  const needsOwn = forAll.length > 0 && !rules.some((rule) => carries(rule) && holdsAlways(rule));
  const added = (rule: RuleContent) => ({
    ...rule,
    conditions: [...new Set([...(rule.conditions ?? []), ...conditions])],
  });
  return [
    ...rules.map((rule) => (carries(rule) ? added(rule) : rule)),
    ...(needsOwn ? [ruleContent({ conditions: forAll })] : []),
  ];
}

export function withRiders(rules: RuleContent[], riders: Rider[], doubts: Doubts): RuleContent[] {
  const named = [...new Set(riders.map(nameOf))];
  const conditions = CONDITIONS.filter((name) => named.includes(name) && FITS[name]!(rules));
  // A fine or a camera may be there for a condition alone.
  const whole = withConditions(rules, conditions);
  const names = named.filter((name) => FITS[name]?.(whole) ?? true);
  doubts.markUnread(riders.filter((rider) => !names.includes(nameOf(rider))));
  if (leavesRoom(rules.filter((rule) => !sparesVehicles(rule))))
    doubts.markUnread(riders.filter((rider) => rider.kind === "aside" && rider.standing));
  // Arrows that differ give each side of the pole its own rules.
  const arrows = riders.filter((rider) => nameOf(rider) === "arrow");
  if (new Set(arrows.map((arrow) => doubts.textOf([arrow]))).size > 1) doubts.markUnread(arrows);

  const withDisc = (rule: RuleContent) =>
    rule.freeMinutes && names.includes("disc") ? { ...rule, discRequired: true } : rule;
  return whole.map(withDisc);
}
