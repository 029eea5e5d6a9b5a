import { DAY_MINUTES } from "../../time/instant.ts";
import { timeLimit, type Duty } from "../duties.ts";
import { phraseAt, surroundingsOf } from "./phrases.ts";
import { UNKNOWN, has, isAboutTime, isCharge, isDuty, isLineBreak } from "./token.ts";
import { meansAlways, namesDays, reread } from "./token.ts";
import type { Token, TokenOf } from "./token.ts";

type Charge = TokenOf<"duty">;

/** What a word takes off a price that is stated elsewhere. */
function discountOf(token: Token): Duty | null {
  if (token.kind === "daily_max") return { dailyMaxDkk: token.kroner };
  if (token.kind === "free_period") return { freeMinutes: token.minutes };
  if (token.kind !== "duty") return null;
  const { priceUnknown, freeMinutes } = token.terms;
  return priceUnknown && freeMinutes ? { freeMinutes } : null;
}

/** "3 timers gratis parkering" is a limit, unless a longer stay is allowed, or may be paid for. */
function withoutPrice(tokens: Token[]): Token[] {
  const mayCost = tokens.some(
    (token) => token.kind === "unknown" || token.kind === "daily_max" || isCharge(token),
  );
  const allowsLonger = (minutes: number) =>
    tokens.some((token) => token.kind === "duty" && token.terms.maxMinutes! > minutes);
  return tokens.map((token) => {
    if (token.kind === "free_period" && !mayCost && !allowsLonger(token.minutes)) {
      return reread(token, { kind: "duty", aspect: "limit", terms: timeLimit(token.minutes) });
    }
    return token.kind !== "duty" && discountOf(token) ? reread(token, UNKNOWN) : token;
  });
}

const takes = ({ terms }: Charge, { freeMinutes }: Duty) =>
  freeMinutes
    ? !terms.freeMinutes && freeMinutes <= DAY_MINUTES
    : !terms.dailyMaxDkk && !terms.priceUnknown;

/** Days beside a discount, with no hours to make them a price's, may be the discount's. */
function hasOwnTimes(tokens: Token[], at: number): boolean {
  const { above, before, after } = surroundingsOf(tokens, at);
  const loose = above ? before.slice(before.findIndex((it) => !isAboutTime(it))) : before;
  const areDays = (times: Token[]) =>
    times.length > 0 && !has(times, "hours") && !meansAlways(times);
  return (
    phraseAt(tokens, at).some(isAboutTime) ||
    [loose, after].some((it) => areDays(it.filter(isAboutTime)))
  );
}

/** The prices that a discount is for. None if that is not clear. */
function ownersOf(tokens: Token[], at: number, prices: Charge[]): Charge[] {
  const discount = tokens[at]!;
  const phrase = phraseAt(tokens, at);
  const beside = prices.filter((price) => phrase.includes(price));
  if (beside.length > 0) return beside.length === 1 ? beside : [];
  const [earlier, later] = [tokens.slice(0, at), tokens.slice(at)];
  const above = earlier.findLast((token) => token.kind === "duty");
  // Under "kun elbiler", it may be theirs alone.
  if (hasOwnTimes(tokens, at) || isDuty(above, "ban") || isDuty(above, "other")) return [];
  // In "betaling hverdage, 1 time gratis / lørdag 10 kr/t", the only figure is another row's.
  if (prices.length <= 1)
    return isCharge(above) && above !== prices[0] && later.some(isAboutTime) ? [] : prices;

  const row = prices.filter((price) => price === above);
  if (!isLineBreak(tokens[tokens.indexOf(phrase[0]!) - 1]) && above) return row;
  if (discount.kind !== "daily_max") return [];
  const amongRows = prices[0]!.from < discount.from && discount.from < prices.at(-1)!.from;
  if (amongRows || tokens.some((it) => it.kind === "daily_max" && it !== discount)) return row;
  // It caps the rows of one day. Under rows for different days, it may be the last one's alone.
  const daysIn = (some: Token[]) =>
    some.filter(namesDays).map((it) => JSON.stringify({ ...it, from: 0, to: 0 }));
  const firstAt = tokens.indexOf(prices[0]!);
  const first = daysIn([...tokens.slice(0, firstAt), ...phraseAt(tokens, firstAt)]);
  return daysIn(tokens).every((days) => first.includes(days)) ? prices : [];
}

/** Gives each free period and daily maximum to its price. A remark about prices stays in its place. */
export function applyDiscounts(words: Token[]): Token[] {
  if (!words.some(discountOf)) return words;
  const tokens = words.map((word) => ({ ...word }));
  const charges = tokens.filter((token): token is Charge => isCharge(token) && !discountOf(token));
  if (charges.length === 0) return withoutPrice(tokens);
  const figures = charges.filter(({ vague }) => !vague);
  // With no figure, only a heading shows that time can be bought. A ticket may be free, and the
  // "afgift" under a free period may be the fine.
  const { from } = tokens.find(discountOf)!;
  const prices = figures.length > 0 ? figures : charges.filter((it) => !it.topic && it.from < from);
  // A price that has been given a free period must not be taken for one.
  return words.map(discountOf).map((discount, at) => {
    if (!discount) return tokens[at]!;
    const owners = ownersOf(tokens, at, prices);
    const isClear = owners.length > 0 && owners.every((owner) => takes(owner, discount));
    if (isClear) for (const owner of owners) owner.terms = { ...owner.terms, ...discount };
    return reread(tokens[at]!, isClear ? { kind: "aside", topic: "prices" } : UNKNOWN);
  });
}
