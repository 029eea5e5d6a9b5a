// A rider is a condition or an aside. It speaks of the whole sign, wherever it stands.
import { CONDITIONS, type Condition, type RuleContent } from "../../model/catalogue.ts";
import { ruleContent } from "../../model/rules.ts";
import { statesFee } from "../../timeline/terms.ts";
import { holdsAlways, overlaps } from "../../when/index.ts";
import type { Doubts } from "./doubts.ts";
import { phrasesAndBreaks } from "./pairing.ts";
import { UNKNOWN, isAboutTime, reread, statesTerms } from "./token.ts";
import type { AsideTopic, Token, TokenOf } from "./token.ts";

type Rider = TokenOf<"condition" | "aside">;

const isRider = (token: Token): token is Rider =>
  token.kind === "condition" || token.kind === "aside";
const nameOf = (rider: Rider) => (rider.kind === "aside" ? rider.topic : rider.condition);

/** "P-skive påkrævet hele døgnet" gives the limit's own hours, if the sign has no others. */
const isDiscAllDay = ([first, ...times]: Token[]) =>
  first?.kind === "aside" &&
  first.topic === "disc" &&
  times.every((token) => token.kind === "hours" && token.roundTheClock);

const isBareTimes = (phrase: Token[] = []) => phrase.some(isAboutTime) && !phrase.some(statesTerms);

/** Takes out the riders, but for those that have times of their own or qualify an exception. */
export function takeRiders(tokens: Token[]) {
  const riders: Rider[] = [];
  const hasOneTime = tokens.filter(isAboutTime).length === 1;
  const rest = phrasesAndBreaks(tokens).flatMap((phrase, index, phrases) => {
    // Below the terms, times under a shop's name or a phone number may be its opening hours.
    const headsTimes =
      phrase.every((token) => token.kind === "aside" && token.topic === "small_print") &&
      isBareTimes(phrases[index + 2]) &&
      phrases.slice(0, index).flat().some(statesTerms);
    const ownsTimes = headsTimes || (isBareTimes(phrase) && !(hasOneTime && isDiscAllDay(phrase)));
    return phrase.flatMap((token, at): Token | Token[] => {
      if (!isRider(token)) return token;
      const qualifies = phrase[at - 1]?.kind === "exception";
      if (["arrow", "reason", "prices"].includes(nameOf(token)) || !(ownsTimes || qualifies)) {
        riders.push(token);
        return [];
      }
      if (qualifies || token.kind === "aside" || token.condition === "charging")
        return reread(token, UNKNOWN);
      return reread(token, {
        kind: "duty",
        aspect: "other",
        terms: { conditions: [token.condition] },
      });
    });
  });
  return { riders, rest };
}

const isPlainBan = (rule: RuleContent) => rule.noParking && !rule.reservedFor;
const anyRule = (rules: RuleContent[]) => rules.length > 0;
const leavesRoom = (rules: RuleContent[]) =>
  !rules.some((rule) => isPlainBan(rule) && holdsAlways(rule));

/** In "1 time, 3 timer for kunder", the condition chooses between the limits. */
const bindsEveryone = (rules: RuleContent[]) =>
  leavesRoom(rules) &&
  !rules.some((a) =>
    rules.some((b) => a.maxMinutes && a.maxMinutes < (b.maxMinutes ?? 0) && overlaps(a, b)),
  );

/** The rules beside which a rider makes sense. Without them, it hints at terms that were not read. */
const FITS: Partial<Record<AsideTopic | Condition, (rules: RuleContent[]) => boolean>> = {
  disc: (rules) => rules.some((rule) => rule.maxMinutes || rule.freeMinutes),
  drop_off: (rules) => rules.some((rule) => rule.maxMinutes),
  fine: anyRule,
  towing: (rules) => rules.some((rule) => rule.noParking),
  private: anyRule,
  camera: anyRule,
  pay_code: (rules) => rules.some(statesFee),
  prices: (rules) => rules.some(statesFee),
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
  const names = [...new Set(riders.map(nameOf))].filter((name) => FITS[name]?.(rules) ?? true);
  doubts.markUnread(riders.filter((rider) => !names.includes(nameOf(rider))));
  // Arrows that differ give each side of the pole its own rules.
  const arrows = riders.filter((rider) => nameOf(rider) === "arrow");
  if (new Set(arrows.map((arrow) => doubts.textOf([arrow]))).size > 1) doubts.markUnread(arrows);

  const withDisc = (rule: RuleContent) =>
    rule.freeMinutes && names.includes("disc") ? { ...rule, discRequired: true } : rule;
  return withConditions(
    rules.map(withDisc),
    CONDITIONS.filter((name) => names.includes(name)),
  );
}
