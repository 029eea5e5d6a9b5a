import { phrasesOf } from "./pairing.ts";
import { isAboutTime, isBreak, isCharge, isOnlyDays, type Token } from "./token.ts";

const isVague = (token: Token) => token.kind === "duty" && token.vague;

const saysTheSame = (a: Token, b?: Token) =>
  a.kind === "duty" &&
  b?.kind === "duty" &&
  a.aspect === b.aspect &&
  a.topic === b.topic &&
  JSON.stringify(a.terms) === JSON.stringify(b.terms);

/** "Betalingsparkering" above a price list, and "Betal i automaten" under it. */
function paymentNotices(tokens: Token[]): Token[] {
  const phrases = phrasesOf(tokens);
  const firstCharge = phrases.findIndex((phrase) => phrase.some(isCharge));
  const lastTimed = phrases.findLastIndex((phrase) => phrase.some(isAboutTime));
  const isNotice = (phrase: Token[], at: number) => {
    const [next = [], afterNext = []] = phrases.slice(at + 1, at + 3);
    const row = isOnlyDays(next) && afterNext[0]?.kind === "hours" ? afterNext : next;
    const heads = row.some((token) => isCharge(token) && !isVague(token));
    const awaited = phrases[at - 1]?.at(-1)?.kind === "other_times";
    return phrase.every(isVague) && !awaited && (heads || (at > firstCharge && at > lastTimed));
  };
  return phrases.filter(isNotice).flat();
}

/**
 * Drops a duty that only announces or repeats another: "Parkering forbudt / No parking 7-9". With
 * no times of its own, it would otherwise hold always.
 */
export function withoutRepeats(tokens: Token[]): Token[] {
  const dropped = new Set(paymentNotices(tokens));
  const words = tokens.filter((token) => !isBreak(token) && !dropped.has(token));
  words.forEach((word, at) => {
    if (saysTheSame(word, words[at + 1]) && !isAboutTime(words[at - 1])) dropped.add(word);
  });
  return tokens.filter((token) => !dropped.has(token));
}
