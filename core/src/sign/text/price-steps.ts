import { DAY_MINUTES } from "../../time/instant.ts";
import type { Duty } from "../duties.ts";
import { isRider } from "./riders.ts";
import { UNKNOWN, isBreak, isCharge, isDuty, isWaiver, reread } from "./token.ts";
import type { Token, TokenOf, WordMeaning } from "./token.ts";

type Price = TokenOf<"duty" | "amount">;

/** A part of the stay and what it costs. Empty terms mean that it is free. */
interface Step {
  after: number | null;
  until: number | null;
  terms: Duty;
  /** The price came with no "pr. time". */
  bareSum?: boolean;
  /** The index of the token after it. */
  end: number;
}

const isPrice = (token?: Token): token is Price =>
  token?.kind === "amount" || isDuty(token, "price");

/** A tariff goes on past line breaks and remarks. */
function pastBreak(tokens: Token[], at: number): number {
  while (tokens[at] && (isBreak(tokens[at]) || isRider(tokens[at]!))) at++;
  return at;
}

function step({ after, until }: TokenOf<"stage">, price: Price, end: number): Step {
  if (price.kind === "amount" && price.kroner === 0) return { after, until, terms: {}, end };
  return price.kind === "amount"
    ? { after, until, terms: { pricePerHourDkk: price.kroner }, bareSum: true, end }
    : { after, until, terms: price.terms, end };
}

/** "2 timer gratis", "1. time 10 kr", "10 kr for første time" or "derefter 20 kr/time". */
function stepAt(tokens: Token[], at: number): Step | null {
  const [first, second] = [tokens[at], tokens[at + 1]];
  if (first?.kind === "free_period")
    return { after: 0, until: first.minutes, terms: {}, end: at + 1 };
  if (first?.kind === "stage") {
    const priceAt = pastBreak(tokens, at + 1);
    // "Derefter betaling: 10 kr/time"
    const [named, figureAt] = [tokens[priceAt], pastBreak(tokens, priceAt + 1)];
    const isVague = named?.kind === "duty" && named.vague && isCharge(tokens[figureAt]);
    const end = (isVague ? figureAt : priceAt) + 1;
    const price = tokens[end - 1];
    return isPrice(price) ? step(first, price, end) : null;
  }
  const priceLeads = isPrice(first) && second?.kind === "stage" && !isPrice(tokens[at + 2]);
  return priceLeads ? step(second, first, at + 2) : null;
}

/** The "2 timer" of "2 timer, derefter betaling" is no limit. */
function discPeriodAt(tokens: Token[], at: number): Step | null {
  const [token, next] = [tokens[at]!, tokens[pastBreak(tokens, at + 1)]];
  const until = token.kind === "duty" && token.terms.maxMinutes;
  if (!until || next?.kind !== "stage" || next.until !== null) return null;
  return { after: 0, until, terms: {}, end: at + 1 };
}

/** Unknown unless the steps follow each other from the first minute, and the last has no end. */
function tariffOf(steps: Step[]): WordMeaning {
  const startOf = (index: number) => (index === 0 ? 0 : steps[index - 1]!.until);
  const sound = steps.every(({ after, until, bareSum }, index) => {
    const start = startOf(index);
    if (start === null || (after ?? start) !== start) return false;
    if (until === null) return index > 0 && (!bareSum || steps[index - 1]!.bareSum);
    // "Første 2 timer 20 kr" may be for each hour or for both.
    return until > start && until <= DAY_MINUTES && (!bareSum || until - start === 60);
  });
  if (!sound) return UNKNOWN;

  const freeSteps = steps.findIndex((each) => !isWaiver(each));
  const { until } = steps.at(-1)!;
  if (until !== null) {
    // "Første time gratis" says that the next is not.
    const terms = { priceUnknown: true, freeMinutes: until };
    return freeSteps === -1 ? { kind: "duty", aspect: "price", terms } : UNKNOWN;
  }
  if (freeSteps === -1) return UNKNOWN;
  const paid = steps.slice(freeSteps).map(({ terms }) => terms);
  const blocks = new Set(paid.flatMap(({ billingMinutes }) => billingMinutes ?? []));
  const unpriced = paid.length > 1 && paid.some((terms) => terms.pricePerHourDkk === undefined);
  if (blocks.size > 1 || unpriced) return UNKNOWN;
  const priceSteps = paid.slice(1).map(({ pricePerHourDkk }, index) => ({
    afterMinutes: startOf(freeSteps + index + 1)!,
    pricePerHourDkk: pricePerHourDkk!,
  }));
  const terms = {
    ...paid[0],
    ...(freeSteps > 0 && { freeMinutes: startOf(freeSteps)! }),
    ...(priceSteps.length > 0 && { priceSteps }),
    ...(blocks.size > 0 && { billingMinutes: [...blocks][0] }),
  };
  return { kind: "duty", aspect: "price", terms };
}

/** Makes one duty of a price that changes during the stay. A sum that is for no time is unknown. */
export function joinPriceSteps(tokens: Token[]): Token[] {
  const firstCharge = tokens.findIndex(isCharge);
  const joined: Token[] = [];
  for (let at = 0; at < tokens.length;) {
    const token = tokens[at]!;
    const discPeriod = discPeriodAt(tokens, at);
    const steps: Step[] = [];
    for (let next = discPeriod ?? stepAt(tokens, at); next;) {
      // "De næste 2 timer" count from the end of the step before.
      if (next.after === null && next.until) next.until += steps.at(-1)?.until ?? DAY_MINUTES;
      steps.push(next);
      next = next.until === null ? null : stepAt(tokens, pastBreak(tokens, next.end));
    }
    // "Betaling efter 2 timer" says that those are free.
    if (steps[0]?.after && steps[0].terms.priceUnknown)
      steps.unshift({ after: 0, until: steps[0].after, terms: {}, end: at });
    const end = steps.at(-1)?.end ?? at + 1;
    if (end === at + 1 && !discPeriod) {
      joined.push(
        token.kind === "stage" || token.kind === "amount" ? reread(token, UNKNOWN) : token,
      );
    } else {
      const tariff = discPeriod && firstCharge < at ? UNKNOWN : tariffOf(steps);
      if (discPeriod && tariff.kind === "duty") tariff.terms.discRequired = true;
      joined.push({ ...tariff, from: token.from, to: tokens[end - 1]!.to });
    }
    at = end;
  }
  return joined;
}
