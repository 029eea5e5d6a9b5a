import { DAY_MINUTES } from "../../time/instant.ts";
import { timeLimit, type Duty } from "../duties.ts";
import { phrasesAndBreaks } from "./pairing.ts";
import { UNKNOWN, isAboutTime, isCharge, isDuty, isLineBreak, reread } from "./token.ts";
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

/** "3 timers gratis parkering" is a limit, unless a price follows. An unknown word may be one. */
function withoutPrice(tokens: Token[]): Token[] {
  const mayCost = tokens.some(
    (token) => token.kind === "unknown" || token.kind === "daily_max" || isCharge(token),
  );
  return tokens.map((token) => {
    if (token.kind === "free_period" && !mayCost) {
      return reread(token, { kind: "duty", aspect: "limit", terms: timeLimit(token.minutes) });
    }
    return token.kind !== "duty" && discountOf(token) ? reread(token, UNKNOWN) : token;
  });
}

const takes = ({ terms }: Charge, { freeMinutes }: Duty) =>
  freeMinutes
    ? !terms.freeMinutes && freeMinutes <= DAY_MINUTES
    : !terms.dailyMaxDkk && !terms.priceUnknown;

/** Between two sets of a price's times, a discount may be for one of them. */
function partsTimes(phrases: Token[][], at: number): boolean {
  const above = phrases.slice(Math.max(0, at - 2), at + 1).flat();
  return above.some(isAboutTime) && (phrases[at + 2]?.every(isAboutTime) ?? false);
}

/** Gives each free period and daily maximum to the price that it belongs to. */
export function applyDiscounts(words: Token[]): Token[] {
  const tokens = words.map((word) => ({ ...word }));
  const isPrice = (token: Token): token is Charge => isCharge(token) && !discountOf(token);
  const charges = tokens.filter(isPrice);
  if (charges.length === 0) return withoutPrice(tokens);
  const figures = charges.filter(({ vague }) => !vague);
  const prices = figures.length > 0 ? figures : charges;
  const caps = tokens.filter(({ kind }) => kind === "daily_max");
  let latest: Charge | undefined;

  function ownersOf(discount: Token, phrase: Token[], startsLine: boolean): Charge[] {
    if (phrase.some(isPrice)) return [latest!];
    const above = tokens.slice(0, tokens.indexOf(discount)).findLast(({ kind }) => kind === "duty");
    // Under "kun elbiler", it may be theirs alone.
    if (phrase.some(isAboutTime) || isDuty(above, "ban") || isDuty(above, "other")) return [];
    const amongRows = prices[0]!.from < discount.from && discount.from < prices.at(-1)!.from;
    const capsAll = startsLine && caps.length === 1 && discount === caps[0] && !amongRows;
    // In "betaling hverdage, 1 time gratis / lørdag 10 kr/t", the only figure is another row's.
    const isAnothers =
      isCharge(above) &&
      above !== prices[0] &&
      tokens.slice(tokens.indexOf(discount)).some(isAboutTime);
    if (prices.length === 1 && isAnothers) return [];
    if (prices.length === 1 || capsAll) return prices;
    return latest && (!startsLine || discount.kind === "daily_max") ? [latest] : [];
  }

  return phrasesAndBreaks(tokens).flatMap((phrase, at, phrases) => {
    latest = phrase.find(isPrice) ?? latest;
    return phrase.flatMap((token) => {
      const discount = discountOf(token);
      if (!discount) {
        if (isPrice(token)) latest = token;
        return token;
      }
      const owners = ownersOf(token, phrase, at === 0 || isLineBreak(phrases[at - 1]![0]));
      if (
        owners.length === 0 ||
        partsTimes(phrases, at) ||
        !owners.every((owner) => takes(owner, discount))
      )
        return reread(token, UNKNOWN);
      for (const owner of owners) owner.terms = { ...owner.terms, ...discount };
      return [];
    });
  });
}
