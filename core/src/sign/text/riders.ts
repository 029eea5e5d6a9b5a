// A rider is a condition or an aside. It speaks of the whole sign, wherever it stands.
import { CONDITIONS, type Condition, type RuleContent } from "../../model/catalogue.ts";
import { ruleContent } from "../../model/rules.ts";
import { statesFee } from "../../timeline/terms.ts";
import { holdsAlways, overlaps } from "../../when/index.ts";
import type { Doubts } from "./doubts.ts";
import { phraseAt, surroundingsOf } from "./phrases.ts";
import { BRIEF_STOP, has, isAboutTime, isDuty, isForOthers, isTerm } from "./token.ts";
import { namesDays, reread, sparesVehicles, takesInWeekdays } from "./token.ts";
import type { AsideTopic, Aspect, Token, TokenOf } from "./token.ts";

type Rider = TokenOf<"condition" | "aside">;
type Rules = RuleContent[];

interface Role {
  /** The duties that it tells more about. Their times pass it, whereas others' may be its own. */
  describes?: Aspect[];
  /** It is as good as the duty's name, so even the times in its own phrase are the duty's. */
  standsIn?: boolean;
  /** Nobody can be excepted from it. */
  asksNothing?: boolean;
  /** It may keep a relief for a few. */
  selects?: "around" | "below";
  /** The rules beside which it makes sense. Without them, it hints at terms that were not read. */
  needs?: (rules: Rules, words: Token[]) => boolean;
}

const isPlainBan = (rule: RuleContent) => rule.noParking && !rule.reservedFor;
const some = (test: (rule: RuleContent) => unknown) => (rules: Rules) => rules.some(test);
const anyRule = some(() => true);
const asksSomething = some((rule) => rule.pricePerHourDkk !== 0 || rule.conditions?.length);
const costs = some((it) => statesFee(it) && (it.pricePerHourDkk !== 0 || it.priceSteps?.length));
const leavesRoom = (rules: Rules) =>
  !rules.some((rule) => isPlainBan(rule) && !sparesVehicles(rule) && holdsAlways(rule));

/** In "1 time 8-18, 3 timer for kunder", the condition chooses between the limits. */
const bindsEveryone = (rules: Rules) =>
  leavesRoom(rules) &&
  !rules.some((a) =>
    rules.some((b) => a.maxMinutes && a.maxMinutes < (b.maxMinutes ?? 0) && overlaps(a, b)),
  );

const singlesOut = (word: Token) =>
  (word.kind === "aside" && word.topic === "other_vehicles") ||
  ("terms" in word &&
    (isForOthers(word) || sparesVehicles(word.terms) || word.terms.reservedFor || word.terms.note));

const ANY: Aspect[] = ["ban", "limit", "price", "other"];
const GROUND: Role = { describes: ANY, asksNothing: true, selects: "around", needs: asksSomething };

const ROLES: Record<AsideTopic | Condition, Role> = {
  disc: {
    describes: ["limit"],
    standsIn: true,
    needs: some((it) => it.maxMinutes || it.freeMinutes),
  },
  drop_off: {
    describes: ["limit"],
    standsIn: true,
    selects: "around",
    needs: some((rule) => (rule.maxMinutes ?? rule.freeMinutes ?? Infinity) <= BRIEF_STOP),
  },
  prices: { describes: ["price"], standsIn: true, asksNothing: true, needs: costs },
  tariff: {
    describes: ["price"],
    standsIn: true,
    needs: (_, words) =>
      words.filter((word) => isDuty(word, "price") && !("vague" in word)).length > 1,
  },
  paying: { asksNothing: true, selects: "around", needs: costs },
  app: { asksNothing: true, selects: "around", needs: costs },
  pay_code: { describes: ["price"], asksNothing: true, needs: costs },
  reason: { ...GROUND, describes: ["ban"], standsIn: true, needs: some(isPlainBan) },
  // "Torvedage 6-15" does not say which days those are.
  event: {
    ...GROUND,
    describes: ["ban"],
    standsIn: true,
    needs: (rules, words) =>
      !leavesRoom(rules) || (rules.some(isPlainBan) && words.some(namesDays)),
  },
  // Beside a limit, a ban "foran porten" holds for only a part of the ground.
  place: { ...GROUND, describes: ["ban"], needs: (all) => anyRule(all) && all.every(isPlainBan) },
  // "Gratis parkering →" may point the way.
  arrow: { ...GROUND, standsIn: true, needs: (all) => all.every((it) => it.pricePerHourDkk !== 0) },
  bay_count: GROUND,
  stretch: GROUND,
  whole_site: { describes: ANY, asksNothing: true },
  name: { selects: "below", needs: anyRule },
  other_vehicles: { selects: "below", needs: some((rule) => rule.maxMinutes || statesFee(rule)) },
  permit: { needs: some((it) => (it.reservedFor || it.note) && !sparesVehicles(it)) },
  trespass: { needs: some((rule) => rule.noParking || rule.conditions?.includes("customers")) },
  fine: { needs: asksSomething },
  towing: { needs: asksSomething },
  private: { needs: asksSomething },
  facing: { needs: anyRule },
  camera: { needs: anyRule },
  vehicle_size: { needs: anyRule },
  // Under "lastbiler forbudt", "gælder også varebiler" does set terms.
  no_exception: { needs: (rules, words) => asksSomething(rules) && !words.some(singlesOut) },
  otherwise_allowed: { describes: [], needs: anyRule },
  own_risk: {},
  small_print: { needs: anyRule },
  charging: {
    describes: ["limit", "ban"],
    selects: "around",
    needs: some(({ reservedFor }) => reservedFor === "electric"),
  },
  customers: { selects: "around", needs: bindsEveryone },
  marked_bays: { describes: ["limit", "price"], needs: leavesRoom },
  registration: { needs: bindsEveryone },
};

export const isRider = (token: Token): token is Rider =>
  token.kind === "condition" || token.kind === "aside";
const nameOf = (rider: Rider) => (rider.kind === "aside" ? rider.topic : rider.condition);
export const roleOf = (rider: Rider) => ROLES[nameOf(rider)];
export const selects = (token: Token) => isRider(token) && roleOf(token).selects === "around";

/** A condition with times of its own is a duty: "kun for kunder 8-18". */
export const withTimedConditions = (tokens: Token[]) =>
  tokens.map((token, at) => {
    if (token.kind !== "condition" || token.condition === "charging") return token;
    const phrase = phraseAt(tokens, at);
    if (!phrase.some(isAboutTime) || phrase.some(isTerm)) return token;
    return reread(token, {
      kind: "duty",
      aspect: "other",
      terms: { conditions: [token.condition] },
    });
  });

function passesTimes(rider: Rider, at: number, tokens: Token[]): boolean {
  const { describes = [], standsIn } = roleOf(rider);
  const phrase = phraseAt(tokens, at);
  if (has(phrase, "duty")) return describes.length > 0 || rider.kind === "condition";
  const { above, before, after, below } = surroundingsOf(tokens, at);
  // "P-forbud 8-16 / fejning torsdag" is no ban on Thursdays alone.
  const earlier = above ? [...phraseAt(tokens, at - before.length - 1), ...before] : before;
  const isSecond =
    selects(rider) && earlier.some((it) => isRider(it) && nameOf(it) === nameOf(rider));
  if ((isSecond || earlier.some(isAboutTime)) && after.some(isAboutTime)) return false;
  // "Husk P-skive søndag" may only stress that Sunday is no exception.
  const stresses =
    rider.kind === "aside" &&
    rider.topic === "disc" &&
    has(phrase, "days") &&
    !phrase.some(takesInWeekdays);
  const ownsNone = (standsIn && !stresses) || !phrase.some(isAboutTime);
  return ownsNone && describes.some((aspect) => isDuty(above ?? below, aspect));
}

/** Leaves only the riders that may have times of their own. */
export const withoutDescriptions = (tokens: Token[]) =>
  tokens.filter((token, at) => !isRider(token) || !passesTimes(token, at, tokens));

/** Conditions hold whenever one may park, so hours that have no rule get one to carry them. */
function withConditions(rules: Rules, conditions: Condition[]): Rules {
  if (conditions.length === 0) return rules;
  const carriedAlways = rules.some((rule) => !rule.noParking && holdsAlways(rule));
  const carries = (rule: RuleContent) => !rule.noParking || (!carriedAlways && rule.reservedFor);
  const forAll = conditions.filter((condition) => condition !== "charging");
  const needsOwn =
    forAll.length > 0 &&
    !rules.some(
      (rule) => carries(rule) && holdsAlways(rule) && (rule.noParking || !sparesVehicles(rule)),
    );
  const added = (rule: RuleContent) => ({
    ...rule,
    conditions: [...new Set([...(rule.conditions ?? []), ...conditions])],
  });
  return [
    ...rules.map((rule) => (carries(rule) ? added(rule) : rule)),
    ...(needsOwn ? [ruleContent({ conditions: forAll })] : []),
  ];
}

/** Arrows that differ give each side of the pole its own rules, unless they frame a single one. */
function partingArrows(words: Token[], { textOf }: Doubts): Token[] {
  const arrows = words.filter((word) => isRider(word) && nameOf(word) === "arrow");
  if (new Set(arrows.map((arrow) => textOf([arrow]))).size < 2) return [];
  const phrase = phraseAt(words, words.indexOf(arrows[0]!));
  const frame = arrows.length === 2 && arrows[0] === phrase[0] && arrows[1] === phrase.at(-1);
  return frame && phrase.filter(isTerm).length < 2 ? [] : arrows;
}

export function withRiders(rules: Rules, words: Token[], doubts: Doubts): Rules {
  const riders = words.filter(isRider);
  const named = riders.map(nameOf);
  const conditions = CONDITIONS.filter(
    (name) => named.includes(name) && ROLES[name].needs!(rules, words),
  );
  // A fine or a camera may be there for a condition alone.
  const whole = withConditions(rules, conditions);
  const fits = (rider: Rider) =>
    (roleOf(rider).needs?.(whole, words) ?? true) &&
    !(rider.kind === "aside" && rider.standing && leavesRoom(rules));
  doubts.markUnread([...riders.filter((rider) => !fits(rider)), ...partingArrows(words, doubts)]);
  return whole.map((rule) =>
    rule.freeMinutes && named.includes("disc") ? { ...rule, discRequired: true } : rule,
  );
}
